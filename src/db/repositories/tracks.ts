import { and, eq, ne, sql } from 'drizzle-orm';

import type { RepositoryContext } from '@/db/records/context';
import { trackDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import { selectTrackPoints } from '@/db/records/track-point-rows';
import { type Track, type TrackPoint, tracks } from '@/db/schema/tracks';
import { type Waypoint, waypoints } from '@/db/schema/waypoints';

export type TrackInput = RecordInput<typeof tracks, 'recording' | 'saved'>;
export type TrackAuthorFilter = 'own' | 'teammates';

export interface TrackRepository extends RecordRepository<Track, TrackInput> {
  /** Newest first, without a recording in progress. */
  listFinished(filter: TrackAuthorFilter, limit: number): Track[];
  countFinished(filter: TrackAuthorFilter): number;
  /** Empty for a track from another phone until `teamSync.fetchTrackPoints` has stored them. */
  listPoints(track: Track): TrackPoint[];
  /** The waypoints that the track's author made while recording it, oldest first. */
  listWaypointsDuring(track: Track): Waypoint[];
  /** Queues the new name too if the track has been queued before. */
  rename(id: string, name: string): void;
}

export function createTrackRepository(context: RepositoryContext): TrackRepository {
  const { database } = context;
  const records: RecordRepository<Track, TrackInput> = createRecordRepository(
    context,
    trackDefinition,
  );

  function matchFinished(filter: TrackAuthorFilter) {
    const compare = filter === 'own' ? eq : ne;
    return and(ne(tracks.state, 'recording'), compare(tracks.authorId, tracks.accountId));
  }

  return {
    ...records,
    listFinished: (filter, limit) => records.list({ where: matchFinished(filter), limit }),
    countFinished: (filter) => records.count(matchFinished(filter)),
    listPoints: (track) => selectTrackPoints(database, track),

    listWaypointsDuring({ accountId, authorId, startedAt, endedAt }) {
      // Instants differ in their offset and precision, so they cannot be compared as text.
      const createdDay = sql`julianday(${waypoints.createdAt})`;
      return database.orm
        .select()
        .from(waypoints)
        .where(
          and(
            eq(waypoints.accountId, accountId),
            eq(waypoints.authorId, authorId),
            sql`${createdDay} between julianday(${startedAt}) and julianday(${endedAt ?? new Date().toISOString()})`,
          ),
        )
        .orderBy(createdDay)
        .all();
    },

    rename: (id, name) =>
      database.runTransaction(() => {
        if (records.get(id)?.name === name) return;
        if (records.update(id, { name }).revision > 0) records.enqueue(id);
      }),
  };
}
