import { Page } from '@manager/components/layout/page';
import { Badge } from '@manager/components/ui/badge';
import { Card } from '@manager/components/ui/card';
import { DialogButton } from '@manager/components/ui/dialog-button';
import { type Column, Table } from '@manager/components/ui/table';
import { TitleCell } from '@manager/components/ui/title-cell';
import { useTeam } from '@manager/hooks/use-team';
import { formatDateTime } from '@manager/lib/format';
import { FlaskConical, Pencil, Plus, Radio } from 'lucide-react';

import type { IncidentSummary } from '@/api/generated/schema';

import { IncidentDialog } from './incident-dialog';

const editColumn: Column<IncidentSummary> = {
  header: 'Actions',
  isHeaderHidden: true,
  className: 'text-end',
  renderCell: (incident) => (
    <DialogButton
      variant="ghost"
      icon={Pencil}
      className="relative !px-3"
      renderDialog={(close) => <IncidentDialog incident={incident} onClose={close} />}
    >
      <span className="max-sm:sr-only">Edit</span>
    </DialogButton>
  ),
};

export function IncidentsPage() {
  const { incidents, membership, isAdmin, buildPath } = useTeam();
  const columns: Column<IncidentSummary>[] = [
    {
      header: 'Incident',
      renderCell: ({ id, name }) => <TitleCell title={name} to={buildPath('/', id)} />,
    },
    {
      header: 'State',
      renderCell: ({ id, isExercise }) => (
        <div className="flex flex-wrap gap-1.5">
          {id === membership.team.currentIncident.id ? (
            <Badge tone="success" icon={Radio}>
              Current
            </Badge>
          ) : (
            <Badge>Past</Badge>
          )}
          {isExercise ? (
            <Badge tone="warning" icon={FlaskConical}>
              Exercise
            </Badge>
          ) : null}
        </div>
      ),
    },
    {
      header: 'Started',
      className: 'max-sm:hidden',
      renderCell: ({ startedAt }) => formatDateTime(startedAt),
    },
  ];

  return (
    <Page
      title="Incidents"
      subtitle="Each deployment or exercise keeps its own records. Open one to read it."
      actions={
        isAdmin ? (
          <DialogButton
            variant="primary"
            icon={Plus}
            renderDialog={(close) => <IncidentDialog onClose={close} />}
          >
            Start next incident
          </DialogButton>
        ) : null
      }
    >
      <Card isFlush className="overflow-hidden">
        <Table
          label="Incidents"
          columns={isAdmin ? [...columns, editColumn] : columns}
          rows={incidents}
          getRowKey={({ id }) => id}
        />
      </Card>
    </Page>
  );
}
