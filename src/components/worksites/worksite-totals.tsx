import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { computeTotals, type ExtricationTotal, type ReportedTotal } from '@/lib/worksites/totals';
import type { Worksite } from '@/lib/worksites/types';

export function WorksiteTotals({ worksites }: { worksites: Worksite[] }) {
  const { t } = useTranslation('worksites');
  const isLargeText = useIsLargeText();
  const totals = useMemo(() => computeTotals(worksites), [worksites]);

  const describeUnknown = ({ unknownSiteCount: count }: ReportedTotal) =>
    count > 0 ? t('totals.unknownSites', { count }) : undefined;
  const describeDuplicates = ({ possibleDuplicateCount: count }: ExtricationTotal) =>
    count > 0 ? t('totals.possibleDuplicates', { count }) : undefined;
  const tiles = [
    { name: 'live', detail: describeUnknown(totals.live), color: 'danger' },
    { name: 'missing', detail: describeUnknown(totals.missing), color: 'foreground' },
    { name: 'rescued', detail: describeDuplicates(totals.rescued), color: 'success' },
    { name: 'recovered', detail: describeDuplicates(totals.recovered), color: 'foreground' },
  ] as const;

  return (
    <Card role="group" aria-label={t('totals.title')} className="gap-2 p-2">
      <View className="flex-row flex-wrap gap-2">
        {tiles.map(({ name, detail, color }) => (
          <View key={name} className={`grow flex-row ${isLargeText ? 'basis-full' : 'basis-32'}`}>
            <StatTile
              value={String(totals[name].value)}
              label={t(`totals.${name}`)}
              detail={detail}
              color={totals[name].value > 0 ? color : undefined}
            />
          </View>
        ))}
      </View>
      {totals.unknownConditionCount > 0 ? (
        <Text variant="caption" className="px-1">
          {t('totals.unknownCondition', { count: totals.unknownConditionCount })}
        </Text>
      ) : null}
    </Card>
  );
}
