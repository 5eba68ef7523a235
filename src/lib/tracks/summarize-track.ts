import { formatDistance } from '@/lib/coordinates/format-distance';
import { joinDetails } from '@/lib/text';
import { formatDuration } from '@/lib/time';
import type { Language } from '@/translations/languages';

interface TrackInterval {
  startedAt: string;
  endedAt: string | null;
}

/** Returns 0 for a track that has not ended. */
export function computeTrackDurationMs({ startedAt, endedAt }: TrackInterval): number {
  return Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
}

/** Returns text such as `1.24 km · 38 min`. */
export function summarizeTrack(distanceM: number, durationMs: number, language: Language): string {
  return joinDetails(formatDistance(distanceM, language), formatDuration(durationMs));
}
