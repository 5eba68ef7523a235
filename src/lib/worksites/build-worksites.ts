import { compareEntries, compareText, createEntry, isCountedEntry } from './entries';
import { encodeKeyPart, readNormalizedId } from './identifiers';
import { splitByPosition } from './split-by-position';
import { summarizeWorksite } from './summarize-worksite';
import type { ReportedCount, TriageCategory, Worksite, WorksiteEntry, WorksiteForm } from './types';

/** Separates the ID from the form that tells two worksites with that ID apart. */
export const KEY_SEPARATOR = '~';

const categoryRanks: Record<TriageCategory, number> = { A: 0, B: 1, C: 2, D: 3, none: 4 };
/** An unknown count may hide a victim, so it ranks between 0 and 1. */
const UNKNOWN_COUNT_WEIGHT = 0.5;

function getCountWeight(count: ReportedCount | null): number {
  return count?.value ?? UNKNOWN_COUNT_WEIGHT;
}

function compareWorksites(first: Worksite, second: Worksite): number {
  if (first.isClosed !== second.isClosed) return first.isClosed ? 1 : -1;
  return (
    categoryRanks[first.rankCategory] - categoryRanks[second.rankCategory] ||
    getCountWeight(second.live) - getCountWeight(first.live) ||
    getCountWeight(second.missing) - getCountWeight(first.missing) ||
    compareText(first.key, second.key)
  );
}

function createKey(normalizedId: string, distinguishingEntry?: WorksiteEntry): string {
  const idPart = encodeKeyPart(normalizedId);
  if (!distinguishingEntry) return idPart;
  return `${idPart}${KEY_SEPARATOR}${encodeKeyPart(distinguishingEntry.form.id)}`;
}

/** The worksite that was triaged first keeps the plain key when a second one takes its ID. */
function summarizeId<Form extends WorksiteForm>(
  normalizedId: string,
  entries: WorksiteEntry<Form>[],
): (Worksite<Form> | null)[] {
  // Forms without an ID say nothing about each other, but their victims must still be counted.
  if (!normalizedId) {
    return entries.map((entry) =>
      summarizeWorksite({ key: createKey('', entry), normalizedId, hasSharedId: false }, [entry]),
    );
  }
  const groups = splitByPosition(entries.sort(compareEntries));
  return groups.map((group, groupIndex) => {
    const firstTriage =
      groupIndex > 0 ? group.find((entry) => isCountedEntry(entry, 'triage')) : undefined;
    const key = createKey(normalizedId, firstTriage);
    return summarizeWorksite({ key, normalizedId, hasSharedId: groups.length > 1 }, group);
  });
}

/** Derives the worksites of one incident's `forms`: open ones by priority, then closed ones. */
export function buildWorksites<Form extends WorksiteForm>(
  forms: readonly Form[],
): Worksite<Form>[] {
  const entriesById = new Map<string, WorksiteEntry<Form>[]>();
  for (const form of forms) {
    const entry = createEntry(form);
    if (!entry) continue;
    const normalizedId = readNormalizedId(form.values);
    const entries = entriesById.get(normalizedId);
    if (entries) entries.push(entry);
    else entriesById.set(normalizedId, [entry]);
  }
  return [...entriesById]
    .flatMap(([normalizedId, entries]) => summarizeId(normalizedId, entries))
    .filter((worksite) => worksite !== null)
    .sort(compareWorksites);
}
