import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocationFix } from '@/adapters/location';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { formatLatitude, formatLongitude } from '@/lib/coordinates/format-coordinates';
import { formatAccuracy } from '@/lib/coordinates/format-distance';
import { formatAge, SECOND_MS } from '@/lib/time';
import { POOR_ACCURACY_M, type PositionStatus } from '@/services/position/position-state';

const qualityStyles = {
  good: { tone: 'success', icon: LocateFixed },
  poor: { tone: 'warning', icon: TriangleAlert },
  approximate: { tone: 'warning', icon: CircleDashed },
  old: { tone: 'warning', icon: Clock },
} as const;

interface FixCardProps {
  fix: LocationFix;
  status: PositionStatus;
}

function rateFix({ fix, status }: FixCardProps): keyof typeof qualityStyles {
  if (status === 'approximate') return 'approximate';
  if (status !== 'fix') return 'old';
  return (fix.accuracyM ?? Infinity) > POOR_ACCURACY_M ? 'poor' : 'good';
}

/** A fix in figures large enough to read over the radio at arm's length. */
export function FixCard({ fix, status }: FixCardProps) {
  const { t } = useTranslation('position');
  const language = useLanguage();
  const nowMs = useNow(SECOND_MS);
  // At large text sizes the display size would push the hemisphere onto a line of its own.
  const figureVariant = useIsLargeText() ? 'heading' : 'display';
  const quality = rateFix({ fix, status });
  const axes = [
    { label: t('panel.latitude'), text: formatLatitude(fix.lat, 'decimal') },
    { label: t('panel.longitude'), text: formatLongitude(fix.lon, 'decimal') },
  ];

  return (
    <Card className="gap-3 p-4">
      <View className="items-start">
        <Badge label={t(`panel.qualities.${quality}`)} {...qualityStyles[quality]} />
      </View>
      <View className="gap-2">
        {axes.map(({ label, text }) => (
          <View key={label} accessible>
            <Text variant="caption">{label}</Text>
            <Text
              variant={figureVariant}
              color={status === 'fix' ? 'foreground' : 'muted'}
              isNumeric
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          label={t('panel.accuracy')}
          value={fix.accuracyM === null ? '?' : formatAccuracy(fix.accuracyM, language)}
          color={quality === 'poor' || quality === 'approximate' ? 'warning' : undefined}
        />
        <StatTile
          label={t('panel.altitude')}
          value={fix.altitudeM === null ? '?' : `${Math.round(fix.altitudeM)} m`}
        />
        <StatTile
          label={t('panel.fixAge')}
          value={formatAge(nowMs - fix.timestampMs, language)}
          color={quality === 'old' ? 'warning' : undefined}
        />
      </View>
    </Card>
  );
}
