import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { StatTile } from '@/components/ui/stat-tile';
import { useLanguage } from '@/hooks/use-language';
import { formatDistance } from '@/lib/coordinates/format-distance';
import { formatDuration } from '@/lib/time';

interface TrackStatsProps {
  distanceM: number;
  durationMs: number;
  pointCount: number;
}

export function TrackStats({ distanceM, durationMs, pointCount }: TrackStatsProps) {
  const { t } = useTranslation('tracks');
  const language = useLanguage();
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <StatTile value={formatDistance(distanceM, language)} label={t('stats.distance')} />
        <StatTile value={formatDuration(durationMs)} label={t('stats.duration')} />
        <StatTile value={pointCount.toLocaleString(language)} label={t('stats.points')} />
      </View>
    </Card>
  );
}
