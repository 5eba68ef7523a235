import { index, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PhotoReference } from '@/api/generated/schema';

import { type QueueState, recordColumns } from './record-columns';

export type WaypointState = 'local' | QueueState;

export const waypoints = sqliteTable(
  'waypoints',
  {
    ...recordColumns,
    state: text('state').$type<WaypointState>().notNull(),
    iconId: text('icon_id').notNull(),
    name: text('name').notNull(),
    note: text('note').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    accuracyM: real('accuracy_m'),
    photos: text('photos', { mode: 'json' }).$type<PhotoReference[]>().notNull().default([]),
    searchText: text('search_text').notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('waypoints_by_creation').on(table.accountId, table.createdAt),
    index('waypoints_by_state').on(table.accountId, table.state),
  ],
);

export type Waypoint = typeof waypoints.$inferSelect;
