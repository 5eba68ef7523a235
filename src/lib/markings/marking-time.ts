import type { MarkingContent } from './types';

/** The latest time that `marking` paints, or `savedAt` for a kind that paints no time of day. */
export function getMarkingTime(marking: MarkingContent, savedAt: string): string {
  if (marking.kind === 'search') return marking.timeOut ?? marking.timeIn;
  return marking.kind === 'clearance' ? marking.clearedAt : savedAt;
}
