import { templateIds } from '@/lib/forms/template-registry';

import { readCount, readPosition, readText } from './answers';
import type { WorksiteEntry, WorksiteForm, WorksiteFormKind } from './types';

export const worksiteTemplateIds = {
  triage: templateIds.triage,
  report: templateIds.report,
  extrication: templateIds.extrication,
} as const satisfies Record<WorksiteFormKind, string>;

const timeKeys: Record<WorksiteFormKind, string> = {
  triage: 'assessedAt',
  report: 'reportedAt',
  extrication: 'extricatedAt',
};

/** The order in which the work is done, which also orders forms that carry the same time. */
const kindOrder: readonly WorksiteFormKind[] = ['triage', 'extrication', 'report'];

/** Returns null for a draft, and for a template that describes no single worksite. */
export function createEntry<Form extends WorksiteForm>(form: Form): WorksiteEntry<Form> | null {
  const kind = kindOrder.find((candidate) => worksiteTemplateIds[candidate] === form.templateId);
  if (!kind || form.state === 'draft') return null;

  const ownTime = readText(form.values, timeKeys[kind]) ?? '';
  const ownTimeMs = Date.parse(ownTime);
  const hasOwnTime = !Number.isNaN(ownTimeMs);
  return {
    form,
    kind,
    time: hasOwnTime ? ownTime : form.createdAt,
    timeMs: hasOwnTime ? ownTimeMs : Date.parse(form.createdAt),
    position: readPosition(form.values),
    isExcluded: form.annotationStatus === 'duplicate' || form.annotationStatus === 'void',
    isFarFromWorksite: false,
    hasDuplicateVictimNumber: false,
  };
}

export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** A total order, so that the result never depends on the order in which forms arrived. */
export function compareEntries(first: WorksiteEntry, second: WorksiteEntry): number {
  return (
    first.timeMs - second.timeMs ||
    kindOrder.indexOf(first.kind) - kindOrder.indexOf(second.kind) ||
    (readCount(first.form.values, 'reportNumber') ?? 0) -
      (readCount(second.form.values, 'reportNumber') ?? 0) ||
    Date.parse(first.form.createdAt) - Date.parse(second.form.createdAt) ||
    compareText(first.form.id, second.form.id)
  );
}

export function isCountedEntry(entry: WorksiteEntry, kind: WorksiteFormKind): boolean {
  return entry.kind === kind && !entry.isExcluded;
}

/** Returns each group of two or more counted extrications with one victim number, oldest first. */
export function groupDuplicateVictims<Entry extends WorksiteEntry>(
  entries: readonly Entry[],
): Entry[][] {
  const entriesByVictimNumber = new Map<number, Entry[]>();
  for (const entry of entries) {
    if (!isCountedEntry(entry, 'extrication')) continue;
    const victimNumber = readCount(entry.form.values, 'victimNumber');
    if (victimNumber === null) continue;
    const group = entriesByVictimNumber.get(victimNumber);
    if (group) group.push(entry);
    else entriesByVictimNumber.set(victimNumber, [entry]);
  }
  return [...entriesByVictimNumber.values()].filter((group) => group.length > 1);
}
