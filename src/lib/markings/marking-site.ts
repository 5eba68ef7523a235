import { readCategory, readCount, readOptions, readText } from '@/lib/worksites/answers';
import { findWorksiteForValues, findWorksiteOfForm } from '@/lib/worksites/find-worksite';
import { normalizeWorksiteId } from '@/lib/worksites/identifiers';
import type { TriageCategory, Worksite, WorksiteEntry, WorksiteForm } from '@/lib/worksites/types';

import { formatHazardWords } from './hazard-words';
import type { MarkingEntry } from './marking-entry';
import { type AsrRow, type MarkingContent, markingLimits } from './types';

const TRIAGE_ASR_LEVEL = 2;
const asrLevelPattern = /^asr([1-5])$/;

/** What the forms say about the building that a marking is for. */
export interface MarkingSite {
  /** The worksite of the marking's form, and every other one that its ID could name. */
  worksites: Worksite[];
  /** The structure form that the marking is saved to. As a draft it is in no worksite. */
  form: WorksiteForm | null;
}

/** A marking holds no sector, so a plain number matches that number in every sector. */
function hasWorksiteId({ normalizedId, sector }: Worksite, worksiteId: string): boolean {
  return normalizedId !== '' && normalizeWorksiteId(worksiteId, sector) === normalizedId;
}

export function findMarkingSite(
  worksites: readonly Worksite[],
  form: WorksiteForm | null,
  worksiteId: string,
): MarkingSite {
  const formWorksite = form
    ? (findWorksiteOfForm(worksites, form.id) ?? findWorksiteForValues(worksites, form.values))
    : undefined;
  if (formWorksite && hasWorksiteId(formWorksite, worksiteId)) {
    return { worksites: [formWorksite], form };
  }
  const namedWorksites = worksites.filter((worksite) => hasWorksiteId(worksite, worksiteId));
  return { worksites: formWorksite ? [formWorksite, ...namedWorksites] : namedWorksites, form };
}

/**
 * Whether a saved marking is shown on the page of `worksite`: by its form, or else by an ID that
 * names no other worksite. A marking shown at the wrong building would mislead the next team.
 */
export function isMarkingOfWorksite(
  worksites: readonly Worksite[],
  worksite: Worksite,
  { formId, worksiteId }: { formId: string | null; worksiteId: string },
): boolean {
  if (worksite.entries.some(({ form }) => form.id === formId)) return true;
  if (!hasWorksiteId(worksite, worksiteId)) return false;
  if (formId && findWorksiteOfForm(worksites, formId)) return false;
  return worksites.filter((candidate) => hasWorksiteId(candidate, worksiteId)).length === 1;
}

/** A finished form is already part of its worksite, where later reports replace its counts. */
function readDraftCount({ form }: MarkingSite, key: string): number {
  return form?.state === 'draft' ? (readCount(form.values, key) ?? 0) : 0;
}

export function hasReportedLiveVictims(site: MarkingSite): boolean {
  return (
    site.worksites.some(({ live }) => (live?.value ?? 0) > 0) ||
    readDraftCount(site, 'confirmedLiveCount') > 0
  );
}

export function isClearanceRefused(site: MarkingSite): boolean {
  return (
    hasReportedLiveVictims(site) ||
    site.worksites.some(({ missing }) => (missing?.value ?? 0) > 0) ||
    readDraftCount(site, 'missingCount') > 0
  );
}

/** The line needs a report that no further work is required, and no reported live victim. */
export function hasNoFurtherWorkLine(site: MarkingSite): boolean {
  const { worksites } = site;
  const isClosed = worksites.length > 0 && worksites.every((worksite) => worksite.isClosed);
  return isClosed && !hasReportedLiveVictims(site);
}

function createAsrRow({ values }: WorksiteForm, asrLevel: number, completedAt: string): AsrRow {
  return { teamIdLabel: readText(values, 'teamIdLabel') ?? '', asrLevel, completedAt };
}

function listCompletionRows({ form, kind, time }: WorksiteEntry): AsrRow[] {
  if (kind !== 'report' || form.values.isAssignmentComplete !== true) return [];
  const level = asrLevelPattern.exec(readText(form.values, 'asrLevel') ?? '')?.[1];
  return level ? [createAsrRow(form, Number(level), time)] : [];
}

/** A row for the latest triage and for each completed assignment; the newest, if too many. */
function listAsrRows({ entries, latestTriage }: Worksite): AsrRow[] {
  return entries
    .filter((entry) => !entry.isExcluded)
    .flatMap((entry) =>
      entry.form.id === latestTriage?.id
        ? [createAsrRow(entry.form, TRIAGE_ASR_LEVEL, entry.time)]
        : listCompletionRows(entry),
    )
    .slice(-markingLimits.asrRows);
}

function toPaintedCategory(category: TriageCategory | null): MarkingEntry['triageCategory'] {
  return category === 'none' ? null : category;
}

/** Fills `entry` from the site. It never fills a victim count or the clearance letter. */
export function prefillEntry(entry: MarkingEntry, { worksites, form }: MarkingSite): MarkingEntry {
  const [worksite] = worksites;
  const draftValues = form && (form.state === 'draft' || !worksite) ? form.values : {};
  const hazardTypes = [...readOptions(draftValues, 'hazards'), ...(worksite?.hazards.types ?? [])];
  const assessedAt = readText(draftValues, 'assessedAt');
  const draftRows = form && assessedAt ? [createAsrRow(form, TRIAGE_ASR_LEVEL, assessedAt)] : [];
  return {
    ...entry,
    formId: form?.id ?? null,
    worksiteId: readText(draftValues, 'worksiteId') ?? worksite?.worksiteId ?? '',
    hazards: formatHazardWords([...new Set(hazardTypes)]),
    triageCategory: toPaintedCategory(readCategory(draftValues) ?? worksite?.category ?? null),
    asrRows: worksite ? listAsrRows(worksite) : draftRows,
  };
}

/**
 * Moves `entry` from `previousSite` to the form of `site`. What the user entered stays; what is blank
 * or came from the previous building is filled again.
 */
export function attachEntry(
  entry: MarkingEntry,
  previousSite: MarkingSite,
  site: MarkingSite,
): MarkingEntry {
  const previousPrefill = prefillEntry(entry, previousSite);
  const prefill = prefillEntry(entry, site);

  function selectValue<Key extends keyof MarkingEntry>(key: Key, isBlank: boolean) {
    const isPrefilled = JSON.stringify(entry[key]) === JSON.stringify(previousPrefill[key]);
    return isBlank || isPrefilled ? prefill[key] : entry[key];
  }

  return {
    ...prefill,
    worksiteId: prefill.worksiteId || entry.worksiteId,
    hazards: selectValue('hazards', entry.hazards === ''),
    triageCategory: selectValue('triageCategory', entry.triageCategory === null),
    asrRows: selectValue('asrRows', entry.asrRows.length === 0),
  };
}

/** Whether `marking` tells the next team that nobody is left to rescue. */
export function isClosingMarking(marking: MarkingContent): boolean {
  return marking.kind === 'clearance' || (marking.kind === 'worksite' && marking.isNoFurtherWork);
}

/** Whether a saved closing marking could no longer be made, because victims are reported again. */
export function isMarkingOutdated(marking: MarkingContent, site: MarkingSite): boolean {
  if (marking.kind === 'clearance') return isClearanceRefused(site);
  return isClosingMarking(marking) && hasReportedLiveVictims(site);
}
