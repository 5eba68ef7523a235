import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TrackLine } from '@/lib/tracks/track-points';

import { type QueueState, recordColumns } from './record-columns';

export type TrackState = 'recording' | 'saved' | QueueState;

export const tracks = sqliteTable(
  'tracks',
  {
    ...recordColumns,
    state: text('state').$type<TrackState>().notNull(),
    name: text('name').notNull(),
    startedAt: text('started_at').notNull(),
    endedAt: text('ended_at'),
    distanceM: real('distance_m').notNull().default(0),
    pointCount: integer('point_count').notNull().default(0),
    simplifiedLine: text('simplified_line', { mode: 'json' })
      .$type<TrackLine>()
      .notNull()
      .default([]),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('tracks_by_creation').on(table.accountId, table.createdAt),
    index('tracks_by_state').on(table.accountId, table.state),
  ],
);

/** The points of own tracks, and those of a teammate's track once it has been viewed. */
export const trackPoints = sqliteTable(
  'track_points',
  {
    accountId: text('account_id').notNull(),
    trackId: text('track_id').notNull(),
    seq: integer('seq').notNull(),
    segmentIndex: integer('segment_index').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    ele: real('ele'),
    time: text('time').notNull(),
    accuracyM: real('accuracy_m').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.trackId, table.seq] })],
);

export type Track = typeof tracks.$inferSelect;
export type TrackPoint = Omit<typeof trackPoints.$inferSelect, 'accountId' | 'trackId'>;
