import { Notice } from '@manager/components/ui/notice';
import { StatTile, StatTiles } from '@manager/components/ui/stat-tile';
import { formatCount } from '@manager/lib/format';
import { useTranslation } from 'react-i18next';

import type { ExtricationTotal, ReportedTotal, WorksiteTotals } from '@/lib/worksites/totals';

interface TotalTilesProps {
  totals: WorksiteTotals;
  /** Set when the totals are those of one day, such as `13 APR`. */
  dayLabel?: string;
}

export function TotalTiles({ totals, dayLabel }: TotalTilesProps) {
  const { t } = useTranslation('worksites');
  const stateFootnote = dayLabel && `At the end of ${dayLabel}`;
  const describeReported = ({ value, unknownSiteCount: count }: ReportedTotal) => ({
    value: formatCount(value),
    qualifier: count > 0 ? t('totals.unknownSites', { count }) : undefined,
    footnote: stateFootnote,
  });
  const describeExtricated = ({ value, possibleDuplicateCount: count }: ExtricationTotal) => ({
    value: formatCount(value),
    qualifier: count > 0 ? t('totals.possibleDuplicates', { count }) : undefined,
    footnote: dayLabel && `On ${dayLabel}`,
  });
  const { live, missing, rescued, recovered, closedWorksiteCount, unknownConditionCount } = totals;

  return (
    <>
      <StatTiles>
        <StatTile
          label="Confirmed live, last reported"
          tone={live.value > 0 ? 'danger' : undefined}
          {...describeReported(live)}
        />
        <StatTile label={t('totals.missing')} {...describeReported(missing)} />
        <StatTile
          label={t('totals.rescued')}
          tone={rescued.value > 0 ? 'success' : undefined}
          {...describeExtricated(rescued)}
        />
        <StatTile label={t('totals.recovered')} {...describeExtricated(recovered)} />
        <StatTile
          label="Open worksites"
          value={formatCount(totals.openWorksiteCount)}
          qualifier={
            closedWorksiteCount > 0 ? `and ${formatCount(closedWorksiteCount)} closed` : undefined
          }
          footnote={stateFootnote}
        />
      </StatTiles>
      {unknownConditionCount > 0 ? (
        <Notice tone="warning">
          {t('totals.unknownCondition', { count: unknownConditionCount })}
        </Notice>
      ) : null}
    </>
  );
}
