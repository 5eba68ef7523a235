import { useSnapshotQuery } from '@manager/api/snapshot';
import { ExportButton } from '@manager/components/export/export-button';
import { Page } from '@manager/components/layout/page';
import { QueryContent } from '@manager/components/ui/error-state';
import { Select } from '@manager/components/ui/fields';
import { AgeText } from '@manager/components/ui/time-text';
import { useTeam } from '@manager/hooks/use-team';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import type { IncidentSnapshot, IncidentWorksite } from '@manager/lib/incident-snapshot';
import { useMemo, useState } from 'react';

import { formatSiteTime } from '@/lib/time';
import { computeDayTotals, computeTotals, listWorksiteDays } from '@/lib/worksites/totals';

import { OverviewMap } from './overview-map';
import { PriorityCard } from './priority-card';
import { TotalTiles } from './total-tiles';

function OverviewContent({ snapshot, day }: { snapshot: IncidentSnapshot; day?: string }) {
  const [highlightedWorksite, setHighlightedWorksite] = useState<IncidentWorksite | null>(null);
  const totals = useMemo(
    () => (day ? computeDayTotals(snapshot.forms, day) : computeTotals(snapshot.worksites)),
    [snapshot, day],
  );
  return (
    <>
      <TotalTiles totals={totals} dayLabel={day && formatSiteTime(day).day} />
      <div className="grid flex-1 gap-4 lg:grid-cols-[minmax(0,1fr)_minmax(28rem,42%)]">
        <PriorityCard snapshot={snapshot} onHighlight={setHighlightedWorksite} />
        <OverviewMap snapshot={snapshot} highlightedWorksiteKey={highlightedWorksite?.key} />
      </div>
    </>
  );
}

export function OverviewPage() {
  const { membership, incident } = useTeam();
  const parameters = useUrlParameters();
  const snapshotQuery = useSnapshotQuery();
  const snapshot = snapshotQuery.data;
  const days = useMemo(() => listWorksiteDays(snapshot?.worksites ?? []), [snapshot]);
  const day = parameters.getOption('day', days);

  return (
    <Page
      title={membership.team.name}
      subtitle={
        <>
          {incident.name}
          {snapshot?.lastReceivedAt ? (
            <>
              {' · last record received '}
              <AgeText instant={snapshot.lastReceivedAt} />
            </>
          ) : null}
        </>
      }
      actions={
        <>
          <Select
            aria-label="Period of the totals"
            value={day ?? ''}
            options={[
              { value: '', label: 'Whole incident' },
              ...days.map((value) => ({ value, label: `Totals of ${formatSiteTime(value).day}` })),
            ]}
            onChange={(value) => parameters.update({ day: value })}
          />
          <ExportButton />
        </>
      }
    >
      <QueryContent query={snapshotQuery}>
        {(data) => <OverviewContent key={incident.id} snapshot={data} day={day} />}
      </QueryContent>
    </Page>
  );
}
