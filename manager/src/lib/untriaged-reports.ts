import { readRows } from '@/lib/forms/answer-checks';
import { hasLiveVictims } from '@/lib/forms/live-victims';
import { getIcon } from '@/lib/icons/catalog';
import { getIconLabel } from '@/lib/icons/icon-text';
import { readText } from '@/lib/worksites/answers';
import { estimateDistanceM, SAME_WORKSITE_DISTANCE_M } from '@/lib/worksites/distance';
import { findWorksiteForValues } from '@/lib/worksites/find-worksite';
import worksiteText from '@/translations/en/worksites.json';

import type { IncidentSnapshot } from './incident-snapshot';
import { getWaypointTitle } from './record-text';
import { hasLiveCount } from './worksite-text';

export interface UntriagedReport {
  title: string;
  source: string;
  receivedAt: string;
  path: string;
}

/**
 * Lists, newest first, the victims that no worksite accounts for and so no total holds: a sector
 * assessment's row without a worksite, and a victim waypoint with no live count nearby.
 */
export function listUntriagedReports(snapshot: IncidentSnapshot): UntriagedReport[] {
  const { forms, waypoints, worksites, annotations } = snapshot;
  const livePositions = worksites.filter(hasLiveCount).flatMap(({ position }) => position ?? []);

  const rowReports = forms
    .filter(({ id }) => !annotations.has(id))
    .flatMap(({ id, values, receivedAt }) =>
      readRows(values.worksites)
        .filter((row) => hasLiveVictims({ worksites: [row] }))
        .filter((row) => !findWorksiteForValues(worksites, { sector: values.sector, ...row }))
        .map((row) => ({
          title: readText(row, 'worksiteId') ?? worksiteText.noId,
          source: 'Confirmed alive, in a sector assessment',
          receivedAt,
          path: `/forms/${id}`,
        })),
    );
  const waypointReports = waypoints
    .filter(({ id, iconId }) => getIcon(iconId).isLiveVictim && !annotations.has(id))
    .filter((waypoint) =>
      livePositions.every((site) => estimateDistanceM(site, waypoint) > SAME_WORKSITE_DISTANCE_M),
    )
    .map((waypoint) => ({
      title: getWaypointTitle(waypoint),
      source: `${getIconLabel(waypoint.iconId, 'en')} waypoint`,
      receivedAt: waypoint.receivedAt,
      path: `/waypoints/${waypoint.id}`,
    }));
  return [...rowReports, ...waypointReports].sort((first, second) =>
    second.receivedAt.localeCompare(first.receivedAt),
  );
}
