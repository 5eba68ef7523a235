import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { useLanguage } from '@/hooks/use-language';
import { formatDistance } from '@/lib/coordinates/format-distance';
import { formatDuration } from '@/lib/time';

interface TrackStatsProps {
  distanceM: number;
  durationMs: number;
  pointCount: number;
}

/** One line of figures even at 320 points, which leaves the height to the map. */
export function TrackStats({ distanceM, durationMs, pointCount }: TrackStatsProps) {
  const { t } = useTranslation('tracks');
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const figures = [
    { label: t('stats.distance'), value: formatDistance(distanceM, language) },
    { label: t('stats.duration'), value: formatDuration(durationMs) },
    { label: t('stats.points'), value: pointCount.toLocaleString(language) },
  ];
  return (
    <Card className="flex-row flex-wrap gap-x-4 gap-y-2 px-4">
      {figures.map(({ label, value }) => (
        <View key={label} accessible className="max-w-full grow">
          <Text variant={isLargeText || isNarrowWindow ? 'heading' : 'title'} isNumeric>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Card>
  );
}
