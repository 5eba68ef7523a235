import { parseNumber } from '@/lib/forms/parse-number';

import { dropSeconds, type MarkingEntry, type VictimCountEntry } from './marking-entry';
import { hasNoFurtherWorkLine, isClearanceRefused, type MarkingSite } from './marking-site';
import { markingLimits, type MarkingPreviewContent, type SearchMarking } from './types';

/** Returns null for blank text and for text that is not a count. */
export function parseVictimCount(text: string): number | null {
  const count = parseNumber(text, { isInteger: true });
  return count !== null && count >= 0 && count <= markingLimits.count ? count : null;
}

function listCounts({ struckCounts, text }: VictimCountEntry): number[] {
  const count = parseVictimCount(text);
  return count === null ? struckCounts : [...struckCounts, count];
}

/** Whether a victim is left to remove, and the marking has room for another line. */
export function canStrikeCount({ struckCounts, text }: VictimCountEntry): boolean {
  return (parseVictimCount(text) ?? 0) > 0 && struckCounts.length < markingLimits.countHistory - 1;
}

/** Strikes the current count through and writes the remainder, one less, below it. */
export function strikeCount(victims: VictimCountEntry): VictimCountEntry {
  const count = parseVictimCount(victims.text);
  if (count === null || !canStrikeCount(victims)) return victims;
  return { struckCounts: [...victims.struckCounts, count], text: String(count - 1) };
}

export function restoreStruckCount({ struckCounts }: VictimCountEntry): VictimCountEntry {
  return { struckCounts: struckCounts.slice(0, -1), text: String(struckCounts.at(-1) ?? '') };
}

function createSearchContent(entry: MarkingEntry): Omit<SearchMarking, 'worksiteId'> {
  const { hasExited } = entry;
  return {
    kind: 'search',
    teamIdLabel: entry.teamIdLabel.trim(),
    timeIn: dropSeconds(entry.timeIn),
    timeOut: hasExited ? dropSeconds(entry.timeOut) : null,
    // Not painted until the exit, but kept so that prefilled hazards are still there by then.
    hazards: entry.hazards.trim(),
    liveCount: hasExited ? parseVictimCount(entry.liveCountText) : null,
    deadCount: hasExited ? parseVictimCount(entry.deadCountText) : null,
    complete: hasExited && entry.complete,
    searchedArea: entry.searchedArea.trim(),
  };
}

/** Returns what `entry` paints. It is also the content to save, once `entry` has no errors. */
export function createEntryContent(entry: MarkingEntry, site: MarkingSite): MarkingPreviewContent {
  const worksiteId = entry.worksiteId.trim();
  switch (entry.kind) {
    case 'search':
      return { ...createSearchContent(entry), worksiteId: worksiteId || null };
    case 'worksite':
      return {
        kind: 'worksite',
        worksiteId,
        hazards: entry.hazards.trim(),
        triageCategory: entry.triageCategory,
        asrRows: entry.asrRows.map((row) => ({ ...row, teamIdLabel: row.teamIdLabel.trim() })),
        isNoFurtherWork: hasNoFurtherWorkLine(site),
        arrow: entry.arrow,
      };
    case 'victim':
      return {
        kind: 'victim',
        liveCounts: listCounts(entry.liveVictims),
        deadCounts: listCounts(entry.deadVictims),
        arrow: entry.arrow,
        worksiteId: worksiteId || null,
      };
    case 'clearance':
      return {
        kind: 'clearance',
        letter: isClearanceRefused(site) ? null : entry.letter,
        teamIdLabel: entry.teamIdLabel.trim(),
        clearedAt: entry.clearedAt,
        worksiteId: worksiteId || null,
      };
  }
}
