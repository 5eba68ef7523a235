import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Fab } from '@/components/ui/fab';
import { Pressable } from '@/components/ui/pressable';
import { useCopyCoordinates } from '@/hooks/position/use-copy-coordinates';
import { useOwnPosition } from '@/hooks/position/use-position';
import { useLanguage } from '@/hooks/use-language';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { formatCoordinates } from '@/lib/coordinates/format-coordinates';
import { formatDistanceAndBearing } from '@/lib/coordinates/format-distance';
import { computeDistanceM } from '@/lib/coordinates/geodesic';
import { useSettingsStore } from '@/stores/settings-store';

import { Crosshair } from './crosshair';
import { floatingClass } from './map-button';
import { useMapCanvas } from './map-canvas-context';
import { MapText } from './map-text';

/** The points that the readout takes at the bottom of the map. */
export const READOUT_HEIGHT = 76;
const MINIMUM_SHOWN_DISTANCE_M = 10;

/** The crosshair, its coordinates, and a button that marks a waypoint under it. */
export function CoordinateReadout({ onMark }: { onMark: (coordinates: Coordinates) => void }) {
  const { t } = useTranslation(['map', 'position']);
  const language = useLanguage();
  const { center } = useMapCanvas().viewport;
  const ownPosition = useOwnPosition();
  const copyCoordinates = useCopyCoordinates();
  const coordinateFormat = useSettingsStore((state) => state.coordinateFormat);

  const text = formatCoordinates(center, coordinateFormat);
  const isAway = ownPosition && computeDistanceM(ownPosition, center) >= MINIMUM_SHOWN_DISTANCE_M;
  return (
    <>
      <Crosshair />
      <View pointerEvents="box-none" className="absolute bottom-4 end-22 start-4 items-start">
        <Pressable
          aria-label={t('copyCenter', { text })}
          onPress={() => copyCoordinates(text)}
          className={`min-h-15 max-w-full justify-center px-3 py-1.5 ${floatingClass}`}
        >
          <MapText variant="label" isNumeric>
            {text}
          </MapText>
          <MapText variant="caption">
            {isAway
              ? t('position:fromYou', {
                  distance: formatDistanceAndBearing(ownPosition, center, language),
                })
              : t('longPressHint')}
          </MapText>
        </Pressable>
      </View>
      <Fab icon={MapPinPlus} label={t('markAtCenter')} onPress={() => onMark(center)} />
    </>
  );
}
