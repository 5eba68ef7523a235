import type { Track } from '@/db/schema/tracks';
import { createNextPoint, emptyTrackProgress } from '@/lib/tracks/track-progress';
import type { CoreServices } from '@/services/core-services';

import { createWalkFixes } from '../../dev/samples/sample-track';

interface RecordTrackOptions {
  name?: string;
  pointCount: number;
  startedAtMs?: number;
}

/** Stores a finished walk through the recorder's own write path. */
export function recordTrack(
  { database, repositories }: CoreServices,
  {
    name = 'Sector B sweep',
    pointCount,
    startedAtMs = Date.UTC(2027, 0, 10, 8),
  }: RecordTrackOptions,
): Track {
  const fixes = createWalkFixes({ seed: 1, fixCount: pointCount, startedAtMs });
  const startedAt = new Date(startedAtMs).toISOString();
  const track = repositories.tracks.save({ name, startedAt, state: 'recording' });
  let recording = { track, progress: emptyTrackProgress };
  database.runTransaction(() => {
    for (const fix of fixes) {
      const point = createNextPoint(recording.progress.lastPoint, fix);
      if (point) recording = repositories.trackRecordings.appendPoint(recording, point);
    }
  });
  repositories.trackRecordings.finish(recording, fixes.at(-1)?.timestampMs ?? startedAtMs);
  return repositories.tracks.get(track.id) ?? track;
}
