import { ButtonLink } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { EmptyState } from '@manager/components/ui/empty-state';
import { type Column, Table } from '@manager/components/ui/table';
import {
  liveColumn,
  missingColumn,
  updatedColumn,
  WorksiteTitle,
} from '@manager/components/worksites/worksite-columns';
import { useTeam } from '@manager/hooks/use-team';
import { formatCount } from '@manager/lib/format';
import type { IncidentSnapshot, IncidentWorksite } from '@manager/lib/incident-snapshot';
import { selectPriorityWorksites } from '@manager/lib/worksite-lists';
import { formatWorksiteStatus } from '@manager/lib/worksite-text';
import { Building2, UserPlus } from 'lucide-react';
import { Link } from 'react-router';

import { UntriagedReportsNotice } from './untriaged-reports-notice';

const columns: Column<IncidentWorksite>[] = [
  {
    header: 'Worksite and team',
    renderCell: (worksite) => (
      <WorksiteTitle worksite={worksite} subtitle={formatWorksiteStatus(worksite)} />
    ),
  },
  liveColumn,
  missingColumn,
  updatedColumn,
];

interface PriorityCardProps {
  snapshot: IncidentSnapshot;
  /** Called with the worksite under the pointer or the keyboard focus, then with null. */
  onHighlight: (worksite: IncidentWorksite | null) => void;
}

export function PriorityCard({ snapshot, onHighlight }: PriorityCardProps) {
  const { worksites } = snapshot;
  const { buildPath, isAdmin, isPastIncident } = useTeam();
  const rows = selectPriorityWorksites(worksites);
  const allWorksitesLink = (
    <Link to={buildPath('/worksites')} className="text-link">
      All {formatCount(worksites.length)}
    </Link>
  );

  return (
    <Card
      title="Worksites by priority"
      isFlush
      accessory={worksites.length > 0 ? allWorksitesLink : null}
      className="overflow-hidden"
    >
      <UntriagedReportsNotice snapshot={snapshot} />
      {rows.length > 0 ? (
        <div className="max-h-[26rem] overflow-y-auto lg:max-h-none lg:flex-1 lg:basis-0">
          <Table
            label="Worksites by priority"
            columns={columns}
            rows={rows}
            getRowKey={({ key }) => key}
            onRowHighlight={onHighlight}
          />
        </div>
      ) : (
        <EmptyState
          icon={Building2}
          title={worksites.length > 0 ? 'No open worksites' : 'No worksites yet'}
          message="A worksite appears here, ranked by urgency, as soon as its triage form arrives from a phone."
          action={
            isAdmin && !isPastIncident && snapshot.lastReceivedAt === null ? (
              <ButtonLink icon={UserPlus} to="/members">
                Invite your team
              </ButtonLink>
            ) : null
          }
        />
      )}
    </Card>
  );
}
