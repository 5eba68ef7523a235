import { eq } from 'drizzle-orm';

import type { RepositoryContext } from '@/db/records/context';
import { trackDefinition } from '@/db/records/definitions';
import { findRecord, matchRecord, purgeRecord } from '@/db/records/record-rows';
import { selectTrackPoints } from '@/db/records/track-point-rows';
import { type Track, trackPoints, tracks } from '@/db/schema/tracks';
import { simplifyLine } from '@/lib/tracks/simplify-line';
import {
  addPoint,
  createContinuationName,
  emptyTrackProgress,
  MAX_TRACK_POINT_COUNT,
  type RecordedPoint,
  type TrackProgress,
} from '@/lib/tracks/track-progress';

/**
 * Every point is written as it arrives, the track's totals only this often: a write to `tracks`
 * makes every open list and map read all tracks again.
 */
const CHECKPOINT_POINT_COUNT = 100;

export interface Recording {
  track: Track;
  progress: TrackProgress;
}

/**
 * The track in progress, of which a phone has at most one. These methods name the track's account
 * themselves, so they also work while the signed-in account changes.
 */
export interface TrackRecordingRepository {
  /** Restores a recording from its last checkpoint and the points that followed. */
  findUnfinished(): Recording | null;
  /** A full track is saved, and the returned recording is then that of its continuation. */
  appendPoint(recording: Recording, point: RecordedPoint): Recording;
  /** Marks the track saved. Returns false if it had no point and was deleted instead. */
  finish(recording: Recording, endedAtMs: number): boolean;
}

export function createTrackRecordingRepository(
  context: RepositoryContext,
): TrackRecordingRepository {
  const { database } = context;

  function writeTotals({ track, progress }: Recording, changes: Partial<Track> = {}): Recording {
    const totals = {
      distanceM: progress.distanceM,
      pointCount: progress.pointCount,
      simplifiedLine: simplifyLine(progress.line),
      updatedAt: new Date().toISOString(),
      ...changes,
    };
    database.orm.update(tracks).set(totals).where(matchRecord(tracks, track)).run();
    return {
      track: { ...track, ...totals },
      progress: { ...progress, line: totals.simplifiedLine },
    };
  }

  function storePoint({ track, progress }: Recording, point: RecordedPoint): Recording {
    const key = { accountId: track.accountId, trackId: track.id, seq: progress.pointCount };
    database.orm
      .insert(trackPoints)
      .values({ ...point, ...key })
      .run();
    const recording = { track, progress: addPoint(progress, point) };
    const isCheckpoint = recording.progress.pointCount % CHECKPOINT_POINT_COUNT === 0;
    return isCheckpoint ? writeTotals(recording) : recording;
  }

  function finishRecording(recording: Recording, endedAtMs: number): boolean {
    const { track, progress } = recording;
    if (progress.pointCount === 0) {
      purgeRecord(context, trackDefinition, track);
      return false;
    }
    // The phone's clock may have been set back since the start.
    const endedAt = new Date(Math.max(endedAtMs, Date.parse(track.startedAt))).toISOString();
    writeTotals(recording, { state: 'saved', endedAt });
    return true;
  }

  /** The continuation begins with the full track's last point, so that their lines meet. */
  function startContinuation(recording: Recording, lastPoint: RecordedPoint): Recording {
    const now = new Date().toISOString();
    const track = {
      // Read again, because a team may have approved the account since the start.
      ...(findRecord(context, trackDefinition, recording.track) ?? recording.track),
      id: context.ids.createId(),
      name: createContinuationName(recording.track.name),
      distanceM: 0,
      pointCount: 0,
      simplifiedLine: [],
      startedAt: now,
      createdAt: now,
      updatedAt: now,
    };
    finishRecording(recording, Date.parse(now));
    database.orm.insert(tracks).values(track).run();
    return storePoint({ track, progress: emptyTrackProgress }, lastPoint);
  }

  return {
    findUnfinished() {
      const track = database.orm.select().from(tracks).where(eq(tracks.state, 'recording')).get();
      if (!track) return null;
      const { distanceM, pointCount, simplifiedLine: line } = track;
      const points = selectTrackPoints(database, track, pointCount - 1);
      const lastPoint = points.find(({ seq }) => seq === pointCount - 1) ?? null;
      const laterPoints = points.filter(({ seq }) => seq >= pointCount);
      const checkpoint: TrackProgress = { distanceM, pointCount, line, lastPoint };
      return { track, progress: laterPoints.reduce(addPoint, checkpoint) };
    },

    appendPoint: (recording, point) =>
      database.runTransaction(() => {
        const { pointCount, lastPoint } = recording.progress;
        const isFull = pointCount >= MAX_TRACK_POINT_COUNT && lastPoint !== null;
        return storePoint(isFull ? startContinuation(recording, lastPoint) : recording, point);
      }),

    finish: (recording, endedAtMs) =>
      database.runTransaction(() => finishRecording(recording, endedAtMs)),
  };
}
