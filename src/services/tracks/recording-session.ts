import type { Recording, TrackRecordingRepository } from '@/db/repositories/track-recordings';
import type { TrackLine } from '@/lib/tracks/track-points';
import {
  createNextPoint,
  isStaleFix,
  type RecordedPoint,
  type TrackFix,
} from '@/lib/tracks/track-progress';

/** What the screens show of the recording in progress. */
export interface ActiveRecording {
  trackId: string;
  name: string;
  startedAt: string;
  distanceM: number;
  pointCount: number;
  line: TrackLine;
  /** When the last point arrived, by the phone's clock; the start or recovery before that. */
  lastActivityAtMs: number;
  /** An earlier process started this recording and was killed. */
  isRecovered: boolean;
  /** The database refused points, which are held in memory until it accepts them. */
  hasUnsavedPoints: boolean;
}

/** Turns the fixes of one recording, from its start or recovery to its end, into stored points. */
export interface RecordingSession {
  accountId: string;
  getSnapshot(): ActiveRecording;
  /** Returns whether any fix became a point. Never throws. */
  addFixes(fixes: TrackFix[]): boolean;
  /** Returns the saved track's id, or null if it had no point. If it throws, the session goes on. */
  finish(endedAtMs: number): string | null;
}

export function createRecordingSession(
  repository: TrackRecordingRepository,
  initialRecording: Recording,
  { isRecovered }: { isRecovered: boolean },
): RecordingSession {
  const startedAtMs = Date.parse(initialRecording.track.startedAt);
  const unsavedPoints: RecordedPoint[] = [];
  let recording = initialRecording;
  let previousFix: TrackFix | null = null;
  let lastActivityAtMs = Date.now();

  function acceptFix(fix: TrackFix): boolean {
    const isStale = isStaleFix(fix, previousFix, startedAtMs);
    previousFix = fix;
    const lastPoint = unsavedPoints.at(-1) ?? recording.progress.lastPoint;
    const point = isStale ? null : createNextPoint(lastPoint, fix);
    if (point) unsavedPoints.push(point);
    return point !== null;
  }

  function savePoints(): void {
    for (let point = unsavedPoints[0]; point; point = unsavedPoints[0]) {
      recording = repository.appendPoint(recording, point);
      unsavedPoints.shift();
    }
  }

  return {
    accountId: initialRecording.track.accountId,

    getSnapshot() {
      const { id: trackId, name, startedAt } = recording.track;
      const { distanceM, pointCount, line } = recording.progress;
      const status = { lastActivityAtMs, isRecovered, hasUnsavedPoints: unsavedPoints.length > 0 };
      return { trackId, name, startedAt, distanceM, pointCount, line, ...status };
    },

    addFixes(fixes) {
      if (fixes.filter(acceptFix).length === 0) return false;
      lastActivityAtMs = Date.now();
      try {
        savePoints();
      } catch {
        // Storage is full. The snapshot reports it, and the next point brings another attempt.
      }
      return true;
    },

    finish(endedAtMs) {
      savePoints();
      return repository.finish(recording, endedAtMs) ? recording.track.id : null;
    },
  };
}
