import { createEntryContent, parseVictimCount } from './entry-content';
import { dropSeconds, type MarkingEntry, type VictimCountEntry } from './marking-entry';
import { isClearanceRefused, type MarkingSite } from './marking-site';
import { type MarkingContent, markingLimits } from './types';

export type MarkingErrorCode =
  | 'teamIdRequired'
  | 'worksiteIdRequired'
  | 'tooLong'
  | 'invalidCount'
  | 'remainderRequired'
  | 'timeOutBeforeTimeIn'
  | 'letterRequired'
  | 'clearanceRefused';

export type MarkingErrorPath = keyof MarkingEntry | `asrRows.${number}`;
export type MarkingErrors = Partial<Record<MarkingErrorPath, MarkingErrorCode>>;

type CheckResult = MarkingErrorCode | undefined;

function checkText(text: string, maxLength: number, blankCode?: MarkingErrorCode): CheckResult {
  const { length } = text.trim();
  if (length === 0) return blankCode;
  return length > maxLength ? 'tooLong' : undefined;
}

function checkTeamId(teamIdLabel: string): CheckResult {
  return checkText(teamIdLabel, markingLimits.teamIdLabel, 'teamIdRequired');
}

function checkCount(text: string): CheckResult {
  return text.trim() !== '' && parseVictimCount(text) === null ? 'invalidCount' : undefined;
}

function checkVictims({ struckCounts, text }: VictimCountEntry): CheckResult {
  return struckCounts.length > 0 && text.trim() === '' ? 'remainderRequired' : checkCount(text);
}

function checkExit(entry: MarkingEntry): MarkingErrors {
  const isExitBeforeEntry = Date.parse(entry.timeOut) < Date.parse(dropSeconds(entry.timeIn));
  return {
    timeOut: isExitBeforeEntry ? 'timeOutBeforeTimeIn' : undefined,
    liveCountText: checkCount(entry.liveCountText),
    deadCountText: checkCount(entry.deadCountText),
  };
}

function checkLetter({ letter }: MarkingEntry, site: MarkingSite): CheckResult {
  if (isClearanceRefused(site)) return 'clearanceRefused';
  return letter ? undefined : 'letterRequired';
}

function checkKindFields(entry: MarkingEntry, site: MarkingSite): MarkingErrors {
  const hazards = checkText(entry.hazards, markingLimits.hazards);
  switch (entry.kind) {
    case 'search':
      return {
        ...(entry.hasExited ? checkExit(entry) : {}),
        hazards,
        searchedArea: checkText(entry.searchedArea, markingLimits.searchedArea),
        teamIdLabel: checkTeamId(entry.teamIdLabel),
      };
    case 'worksite':
      return {
        worksiteId: checkText(entry.worksiteId, markingLimits.worksiteId, 'worksiteIdRequired'),
        hazards,
        ...Object.fromEntries(
          entry.asrRows.map((row, index) => [`asrRows.${index}`, checkTeamId(row.teamIdLabel)]),
        ),
      };
    case 'victim':
      return {
        liveVictims: checkVictims(entry.liveVictims),
        deadVictims: checkVictims(entry.deadVictims),
      };
    case 'clearance':
      return { letter: checkLetter(entry, site), teamIdLabel: checkTeamId(entry.teamIdLabel) };
  }
}

/** Returns the errors of the fields that the entry's kind uses; an empty object when it is valid. */
export function validateEntry(entry: MarkingEntry, site: MarkingSite): MarkingErrors {
  const results: MarkingErrors = {
    worksiteId: checkText(entry.worksiteId, markingLimits.worksiteId),
    ...checkKindFields(entry, site),
  };
  return Object.fromEntries(Object.entries(results).filter(([, code]) => code !== undefined));
}

/** Returns the content to save or share, or null while `entry` has errors. */
export function completeEntry(entry: MarkingEntry, site: MarkingSite): MarkingContent | null {
  if (Object.keys(validateEntry(entry, site)).length > 0) return null;
  const content = createEntryContent(entry, site);
  return content.kind === 'clearance' && content.letter === null ? null : content;
}
