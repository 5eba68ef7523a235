import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useCopyCoordinates } from '@/hooks/position/use-copy-coordinates';
import { useOwnPosition } from '@/hooks/position/use-position';
import { useLanguage } from '@/hooks/use-language';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { formatCoordinates } from '@/lib/coordinates/format-coordinates';
import { formatAccuracy, formatDistanceAndBearing } from '@/lib/coordinates/format-distance';
import { joinDetails } from '@/lib/text';
import { useSettingsStore } from '@/stores/settings-store';
import { useServices } from '@/stores/use-services';

interface PositionTextProps {
  position: Coordinates & { accuracyM?: number | null };
}

/** A stored position in the user's format, with buttons to copy it and to see it on the map. */
export function PositionText({ position }: PositionTextProps) {
  const { t } = useTranslation('position');
  const router = useRouter();
  const { map } = useServices().adapters;
  const language = useLanguage();
  const ownPosition = useOwnPosition();
  const copyCoordinates = useCopyCoordinates();
  const coordinateFormat = useSettingsStore((state) => state.coordinateFormat);

  const { lat, lon, accuracyM } = position;
  const text = formatCoordinates(position, coordinateFormat);
  const details = joinDetails(
    accuracyM ? t('gpsAccuracy', { accuracy: formatAccuracy(accuracyM, language) }) : null,
    ownPosition
      ? t('fromYou', { distance: formatDistanceAndBearing(ownPosition, position, language) })
      : null,
  );

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Text variant="strong" isNumeric selectable>
          {text}
        </Text>
        {details ? <Text variant="caption">{details}</Text> : null}
      </View>
      <IconButton
        icon={Copy}
        color="muted"
        label={t('copy')}
        onPress={() => copyCoordinates(text)}
      />
      {map.isAvailable() ? (
        <IconButton
          icon={MapIcon}
          color="accentText"
          label={t('showOnMap')}
          onPress={() => router.dismissTo({ pathname: '/map', params: { lat, lon } })}
        />
      ) : null}
    </View>
  );
}
