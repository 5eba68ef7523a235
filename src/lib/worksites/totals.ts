import { buildWorksites } from './build-worksites';
import { createEntry, groupDuplicateVictims, isCountedEntry } from './entries';
import type { ReportedCount, Worksite, WorksiteEntry, WorksiteForm } from './types';

/** "17, and 1 site unknown" */
export interface ReportedTotal {
  value: number;
  unknownSiteCount: number;
}

/** "4, with 1 possible duplicate". `value` includes the possible duplicates. */
export interface ExtricationTotal {
  value: number;
  possibleDuplicateCount: number;
}

export interface WorksiteTotals {
  /** Over all worksites, closed ones included: a closed site never hides a reported victim. */
  live: ReportedTotal;
  missing: ReportedTotal;
  rescued: ExtricationTotal;
  recovered: ExtricationTotal;
  /** Extrications that are in neither total, because their condition is blank. */
  unknownConditionCount: number;
  openWorksiteCount: number;
  closedWorksiteCount: number;
  /** Buildings triaged as `none` where no work has started; in neither worksite count. */
  notWorksiteCount: number;
}

export type WorksiteGroup = 'open' | 'notWorksite' | 'closed';

export function getWorksiteGroup({ isClosed, rankCategory, status }: Worksite): WorksiteGroup {
  if (isClosed) return 'closed';
  return rankCategory === 'none' && status === 'notStarted' ? 'notWorksite' : 'open';
}

/** The calendar day at the site as `YYYY-MM-DD`, which is the same for readers in any time zone. */
function getSiteDay(entry: WorksiteEntry): string {
  return entry.time.slice(0, 10);
}

function sumCounts(counts: (ReportedCount | null)[]): ReportedTotal {
  return {
    value: counts.reduce((sum, count) => sum + (count?.value ?? 0), 0),
    unknownSiteCount: counts.filter((count) => count === null).length,
  };
}

function sumWorksites(
  worksites: readonly Worksite[],
  isInPeriod: (entry: WorksiteEntry) => boolean,
): WorksiteTotals {
  const extrications = worksites.flatMap(({ entries }) =>
    entries.filter((entry) => isCountedEntry(entry, 'extrication') && isInPeriod(entry)),
  );
  const possibleDuplicates = worksites
    .filter(({ flags }) => flags.includes('duplicateVictimNumber'))
    .flatMap(({ entries }) => groupDuplicateVictims(entries).flatMap((group) => group.slice(1)))
    .filter(isInPeriod);
  const sumExtrications = (condition: 'live' | 'deceased'): ExtricationTotal => {
    const hasCondition = ({ form }: WorksiteEntry) => form.values.condition === condition;
    return {
      value: extrications.filter(hasCondition).length,
      possibleDuplicateCount: possibleDuplicates.filter(hasCondition).length,
    };
  };

  const rescued = sumExtrications('live');
  const recovered = sumExtrications('deceased');
  const countGroup = (group: WorksiteGroup) =>
    worksites.filter((worksite) => getWorksiteGroup(worksite) === group).length;
  return {
    live: sumCounts(worksites.map(({ live }) => live)),
    missing: sumCounts(worksites.map(({ missing }) => missing)),
    rescued,
    recovered,
    unknownConditionCount: extrications.length - rescued.value - recovered.value,
    openWorksiteCount: countGroup('open'),
    closedWorksiteCount: countGroup('closed'),
    notWorksiteCount: countGroup('notWorksite'),
  };
}

/** The totals of an incident, from the result of `buildWorksites`. */
export function computeTotals(worksites: readonly Worksite[]): WorksiteTotals {
  return sumWorksites(worksites, () => true);
}

/**
 * The totals of one `day` (`YYYY-MM-DD` at the site): the extrications of that day, and live,
 * missing and worksite counts as they stood at its end.
 */
export function computeDayTotals(forms: readonly WorksiteForm[], day: string): WorksiteTotals {
  const formsUntilDay = forms.filter((form) => {
    const entry = createEntry(form);
    return entry !== null && getSiteDay(entry) <= day;
  });
  return sumWorksites(buildWorksites(formsUntilDay), (entry) => getSiteDay(entry) === day);
}

/** The days that `computeDayTotals` has forms for, newest first. */
export function listWorksiteDays(worksites: readonly Worksite[]): string[] {
  const countedEntries = worksites.flatMap(({ entries }) =>
    entries.filter((entry) => !entry.isExcluded),
  );
  return [...new Set(countedEntries.map(getSiteDay))].sort().reverse();
}
