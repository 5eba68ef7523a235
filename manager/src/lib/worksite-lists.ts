import { searchWorksites } from '@/lib/worksites/search-worksites';
import { getWorksiteGroup } from '@/lib/worksites/totals';
import type { Worksite } from '@/lib/worksites/types';

import { hasLiveCount } from './worksite-text';

const MIN_PRIORITY_ROW_COUNT = 30;

export const worksiteSortKeys = ['priority', 'live', 'missing', 'updated'] as const;
export type WorksiteSortKey = (typeof worksiteSortKeys)[number];

/** An unknown count may hide a victim, so it sorts between 0 and 1. */
const UNKNOWN_COUNT_WEIGHT = 0.5;

const sortValueReaders: Record<WorksiteSortKey, (worksite: Worksite, rank: number) => number> = {
  priority: (_, rank) => rank,
  live: ({ live }) => live?.value ?? UNKNOWN_COUNT_WEIGHT,
  missing: ({ missing }) => missing?.value ?? UNKNOWN_COUNT_WEIGHT,
  updated: ({ lastReportedAt }) => Date.parse(lastReportedAt),
};

interface WorksiteFilters {
  search?: string;
  category?: string;
  status?: string;
  team?: string;
  hasLiveVictims?: boolean;
  isFlagged?: boolean;
}

/**
 * Returns the rows of the overview from ranked `worksites`: every one with someone alive, then the
 * next open ones. One that was closed with a live count comes first, since nobody is going there.
 */
export function selectPriorityWorksites<Site extends Worksite>(worksites: Site[]): Site[] {
  const closedSites = worksites.filter((worksite) => worksite.isClosed && hasLiveCount(worksite));
  const openSites = worksites
    .filter((worksite) => getWorksiteGroup(worksite) === 'open')
    .filter((worksite, rank) => rank < MIN_PRIORITY_ROW_COUNT || hasLiveCount(worksite));
  return [...closedSites, ...openSites];
}

export function filterWorksites<Site extends Worksite>(
  worksites: Site[],
  { search = '', category, status, team, hasLiveVictims, isFlagged }: WorksiteFilters,
): Site[] {
  return searchWorksites(worksites, search).filter(
    (worksite) =>
      // A site that awaits its re-triage is found under both its category and its rank.
      (!category || worksite.category === category || worksite.rankCategory === category) &&
      (!status || worksite.status === status) &&
      (!team || worksite.teamOnSite === team) &&
      (!hasLiveVictims || hasLiveCount(worksite)) &&
      (!isFlagged || worksite.flags.length > 0),
  );
}

/** Sorts ranked `worksites`. Those with equal values keep their rank order. */
export function sortWorksites<Site extends Worksite>(
  worksites: Site[],
  key: WorksiteSortKey,
  direction: 'ascending' | 'descending',
): Site[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return worksites
    .map((worksite, rank) => ({ worksite, value: sortValueReaders[key](worksite, rank) }))
    .sort((first, second) => sign * (first.value - second.value))
    .map(({ worksite }) => worksite);
}
