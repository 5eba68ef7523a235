import { CategoryBadge } from '@manager/components/records/category-badge';
import { StatusBadges } from '@manager/components/records/record-status';
import type { Column } from '@manager/components/ui/table';
import { AgeText } from '@manager/components/ui/time-text';
import { TitleCell } from '@manager/components/ui/title-cell';
import { useTeam } from '@manager/hooks/use-team';
import type { IncidentWorksite } from '@manager/lib/incident-snapshot';
import { listWorksiteWarnings } from '@manager/lib/record-warnings';
import { getWorksiteTitle } from '@manager/lib/worksite-text';

import type { ReportedCount } from '@/lib/worksites/types';

import { HazardLine } from './hazards';

interface WorksiteTitleProps {
  worksite: IncidentWorksite;
  subtitle: string;
}

export function WorksiteTitle({ worksite, subtitle }: WorksiteTitleProps) {
  const { buildPath } = useTeam();
  return (
    <TitleCell
      symbol={<CategoryBadge category={worksite.category} />}
      title={getWorksiteTitle(worksite)}
      to={buildPath(`/worksites/${worksite.key}`)}
      subtitle={subtitle}
    >
      <HazardLine hazards={worksite.hazards} />
      <StatusBadges warnings={listWorksiteWarnings(worksite)} />
    </TitleCell>
  );
}

function CountText({ count, isUrgent }: { count: ReportedCount | null; isUrgent?: boolean }) {
  if (count === null) return 'Unknown';
  return isUrgent && count.value > 0 ? (
    <span className="font-bold text-heading text-danger">{count.value}</span>
  ) : (
    count.value
  );
}

export const liveColumn: Column<IncidentWorksite, 'live'> = {
  header: 'Live',
  sort: { key: 'live', direction: 'descending' },
  renderCell: ({ live }) => <CountText count={live} isUrgent />,
};

export const missingColumn: Column<IncidentWorksite, 'missing'> = {
  header: 'Missing',
  sort: { key: 'missing', direction: 'descending' },
  renderCell: ({ missing }) => <CountText count={missing} />,
};

export const updatedColumn: Column<IncidentWorksite, 'updated'> = {
  header: 'Updated',
  sort: { key: 'updated', direction: 'descending' },
  className: 'text-muted max-sm:hidden',
  renderCell: ({ lastReportedAt }) => <AgeText instant={lastReportedAt} suffix="" />,
};
