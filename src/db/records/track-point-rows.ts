import { and, getTableColumns, gte } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { type TrackPoint, trackPoints } from '@/db/schema/tracks';

import { matchTrackPoints, type RecordKey } from './record-rows';

const { accountId: _accountId, trackId: _trackId, ...pointColumns } = getTableColumns(trackPoints);

/** Returns a track's points from `firstSeq` on, in recording order. */
export function selectTrackPoints({ orm }: Database, track: RecordKey, firstSeq = 0): TrackPoint[] {
  return orm
    .select(pointColumns)
    .from(trackPoints)
    .where(and(matchTrackPoints(track), gte(trackPoints.seq, firstSeq)))
    .orderBy(trackPoints.seq)
    .all();
}
