import * as z from 'zod/mini';

import { toOffsetIsoString } from '@/lib/time';

import { arrowDirections, type MarkingContent, type MarkingKind, markingKinds } from './types';

/** A count as typed, below the earlier counts that are struck through. */
const victimCountSchema = z.object({ struckCounts: z.array(z.number()), text: z.string() });

/** It holds the fields of all four kinds, so that switching the kind loses nothing. */
export const markingEntrySchema = z.object({
  kind: z.enum(markingKinds),
  formId: z.nullable(z.string()),
  worksiteId: z.string(),
  teamIdLabel: z.string(),
  hazards: z.string(),
  arrow: z.nullable(z.enum(arrowDirections)),

  timeIn: z.string(),
  /** False while the team is inside; `timeOut` is then ignored. */
  hasExited: z.boolean(),
  timeOut: z.string(),
  liveCountText: z.string(),
  deadCountText: z.string(),
  complete: z.boolean(),
  searchedArea: z.string(),

  triageCategory: z.nullable(z.enum(['A', 'B', 'C', 'D'])),
  asrRows: z.array(
    z.object({ teamIdLabel: z.string(), asrLevel: z.number(), completedAt: z.string() }),
  ),

  liveVictims: victimCountSchema,
  deadVictims: victimCountSchema,

  letter: z.nullable(z.enum(['C', 'D'])),
  clearedAt: z.string(),
});

/** The state of the marking generator. */
export type MarkingEntry = z.infer<typeof markingEntrySchema>;
export type VictimCountEntry = z.infer<typeof victimCountSchema>;

/** Seconds are not painted, and could put a time out before a time in of the same minute. */
export function dropSeconds(offsetIsoString: string): string {
  return offsetIsoString.replace(/(T\d\d:\d\d):[\d.]+/, '$1:00');
}

/** Counts, the clearance letter and "searched completely" are for the person at the building. */
export function createBlankEntry(
  kind: MarkingKind,
  teamIdLabel: string,
  nowMs: number,
): MarkingEntry {
  const now = toOffsetIsoString(nowMs);
  return {
    kind,
    formId: null,
    worksiteId: '',
    teamIdLabel,
    hazards: '',
    arrow: null,
    timeIn: now,
    hasExited: true,
    timeOut: now,
    liveCountText: '',
    deadCountText: '',
    complete: false,
    searchedArea: '',
    triageCategory: null,
    asrRows: [],
    liveVictims: { struckCounts: [], text: '' },
    deadVictims: { struckCounts: [], text: '' },
    letter: null,
    clearedAt: now,
  };
}

function toVictimCountEntry(counts: number[]): VictimCountEntry {
  return { struckCounts: counts.slice(0, -1), text: String(counts.at(-1) ?? '') };
}

function readKindFields(marking: MarkingContent): Partial<MarkingEntry> {
  switch (marking.kind) {
    case 'search':
      return {
        teamIdLabel: marking.teamIdLabel,
        hazards: marking.hazards,
        timeIn: marking.timeIn,
        ...(marking.timeOut ? { timeOut: marking.timeOut } : { hasExited: false }),
        liveCountText: String(marking.liveCount ?? ''),
        deadCountText: String(marking.deadCount ?? ''),
        complete: marking.complete,
        searchedArea: marking.searchedArea,
      };
    case 'worksite':
      return {
        hazards: marking.hazards,
        triageCategory: marking.triageCategory === 'none' ? null : (marking.triageCategory ?? null),
        asrRows: marking.asrRows,
        arrow: marking.arrow ?? null,
      };
    case 'victim':
      return {
        liveVictims: toVictimCountEntry(marking.liveCounts),
        deadVictims: toVictimCountEntry(marking.deadCounts),
        arrow: marking.arrow ?? null,
      };
    case 'clearance':
      return {
        letter: marking.letter,
        teamIdLabel: marking.teamIdLabel,
        clearedAt: marking.clearedAt,
      };
  }
}

/** Opens a saved marking for editing. Its times keep their text, and so the site's UTC offset. */
export function loadMarking(
  blankEntry: MarkingEntry,
  marking: MarkingContent,
  formId: string | null,
): MarkingEntry {
  const worksiteId = marking.worksiteId ?? '';
  return { ...blankEntry, kind: marking.kind, formId, worksiteId, ...readKindFields(marking) };
}
