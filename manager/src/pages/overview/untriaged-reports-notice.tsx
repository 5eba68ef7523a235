import { Dialog } from '@manager/components/ui/dialog';
import { DialogButton } from '@manager/components/ui/dialog-button';
import { AgeText } from '@manager/components/ui/time-text';
import { TitleCell } from '@manager/components/ui/title-cell';
import { useTeam } from '@manager/hooks/use-team';
import { formatQuantity } from '@manager/lib/format';
import type { IncidentSnapshot } from '@manager/lib/incident-snapshot';
import { listUntriagedReports, type UntriagedReport } from '@manager/lib/untriaged-reports';
import { useMemo } from 'react';

function ReportList({ reports }: { reports: UntriagedReport[] }) {
  const { buildPath } = useTeam();
  return (
    <>
      <p className="mb-3 text-muted">
        No worksite counts these people yet. Send a squad to triage each place, or mark a waypoint
        resolved.
      </p>
      <ul>
        {reports.map(({ title, source, receivedAt, path }, index) => (
          <li
            key={index}
            className="relative flex items-center justify-between gap-3 border-t py-2.5"
          >
            <TitleCell title={title} to={buildPath(path)} subtitle={source} />
            <p className="shrink-0 text-caption text-muted">
              Received <AgeText instant={receivedAt} />
            </p>
          </li>
        ))}
      </ul>
    </>
  );
}

export function UntriagedReportsNotice({ snapshot }: { snapshot: IncidentSnapshot }) {
  const reports = useMemo(() => listUntriagedReports(snapshot), [snapshot]);
  if (reports.length === 0) return null;
  return (
    <div className="mx-4 flex items-center justify-between rounded-lg bg-danger-soft ps-3 text-danger">
      <p className="py-1 text-caption">
        <strong>{formatQuantity(reports.length, 'victim report')} without a triage,</strong> not in
        the totals
      </p>
      <DialogButton
        variant="ghost"
        className="!text-danger"
        renderDialog={(close) => (
          <Dialog title="Victim reports without a triage" onClose={close}>
            <ReportList reports={reports} />
          </Dialog>
        )}
      >
        Review
      </DialogButton>
    </div>
  );
}
