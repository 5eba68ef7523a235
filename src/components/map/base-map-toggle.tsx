import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { useBaseMap } from '@/hooks/map/use-base-map';
import { baseMaps } from '@/lib/map/base-maps';

import { floatingClass } from './map-button';
import { MapText } from './map-text';

export function BaseMapToggle() {
  const { t } = useTranslation('map');
  const [chosenBaseMap, setBaseMap] = useBaseMap();
  return (
    <View
      role="radiogroup"
      aria-label={t('baseMap')}
      className={`max-w-full flex-row flex-wrap ${floatingClass}`}
    >
      {baseMaps.map((baseMap) => {
        const isSelected = baseMap === chosenBaseMap;
        return (
          <Pressable
            key={baseMap}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setBaseMap(baseMap)}
            className="min-h-12 p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[9px] px-4 ${isSelected ? 'bg-selected' : 'bg-transparent'}`}
            >
              <MapText variant="label" color={isSelected ? 'onSelected' : 'muted'}>
                {t(`baseMaps.${baseMap}`)}
              </MapText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
