import { useSnapshotQuery } from '@manager/api/snapshot';
import { Page } from '@manager/components/layout/page';
import { EmptyState } from '@manager/components/ui/empty-state';
import { QueryContent } from '@manager/components/ui/error-state';
import { StatTile, StatTiles } from '@manager/components/ui/stat-tile';
import {
  type IncidentSnapshot,
  type IncidentWorksite,
  isAtWorksite,
} from '@manager/lib/incident-snapshot';
import { hasLiveCount } from '@manager/lib/worksite-text';
import { Building2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { joinDetails } from '@/lib/text';
import { formatInstant } from '@/lib/time';
import { findWorksiteByKey } from '@/lib/worksites/find-worksite';
import type { ReportedCount } from '@/lib/worksites/types';
import worksiteText from '@/translations/en/worksites.json';

// What the page of a worksite and its print view share.

export const worksitesParent = { label: 'Worksites', path: '/worksites' };

export interface WorksiteViewProps {
  worksite: IncidentWorksite;
  markings: IncidentSnapshot['markings'];
}

/** Renders the worksite that the URL names, or says why it cannot. */
export function WorksiteLoader({
  children,
}: {
  children: (props: WorksiteViewProps) => ReactNode;
}) {
  const { worksiteKey = '' } = useParams();
  const snapshotQuery = useSnapshotQuery();
  const snapshot = snapshotQuery.data;
  const worksite = snapshot && findWorksiteByKey(snapshot.worksites, worksiteKey);

  if (!worksite) {
    const { title, message } = worksiteText.notFound;
    return (
      <Page title="Worksite" parent={worksitesParent}>
        <QueryContent query={snapshotQuery}>
          {() => <EmptyState icon={Building2} title={title} message={message} />}
        </QueryContent>
      </Page>
    );
  }
  const markings = snapshot.markings.filter((marking) => isAtWorksite(marking, worksite, snapshot));
  return children({ worksite, markings });
}

function describeCount(count: ReportedCount | null) {
  if (count === null) return { value: '?', footnote: worksiteText.counts.notReported };
  const origin = joinDetails(
    worksiteText.formKinds[count.formKind],
    worksiteText.sources[count.source].toLowerCase(),
  );
  return { value: String(count.value), footnote: `${formatInstant(count.time, 'en')}\n${origin}` };
}

export function WorksiteCounts({ worksite }: { worksite: IncidentWorksite }) {
  const { live, missing, deceased, rescuedCount, recoveredCount } = worksite;
  const extricationFootnote = 'Not subtracted from the reports';
  return (
    <StatTiles>
      <StatTile
        label={worksiteText.totals.live}
        tone={hasLiveCount(worksite) ? 'danger' : undefined}
        {...describeCount(live)}
      />
      <StatTile label={worksiteText.totals.missing} {...describeCount(missing)} />
      <StatTile label="Reported deceased" {...describeCount(deceased)} />
      <StatTile
        label={worksiteText.totals.rescued}
        tone={rescuedCount > 0 ? 'success' : undefined}
        value={String(rescuedCount)}
        footnote={rescuedCount > 0 && extricationFootnote}
      />
      <StatTile
        label={worksiteText.totals.recovered}
        value={String(recoveredCount)}
        footnote={recoveredCount > 0 && extricationFootnote}
      />
    </StatTiles>
  );
}
