import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { ApiErrorCode } from '@/api/api-error';
import type { RecordType } from '@/api/generated/schema';

/** `accepted`: the server has the record and some photos are left. `uploaded`: nothing is left. */
export type OutboxState = 'queued' | 'failed' | 'accepted' | 'uploaded';

export type UploadErrorCode = ApiErrorCode | 'file_missing';

/** The sending order. The second sender takes `bulk`. */
export const uploadPriorities = { urgent: 0, normal: 1, bulk: 2 } as const;

/**
 * One row for each record that was ever queued: a snapshot of its last queued revision. An uploaded
 * row is kept, so that it can be sent again to a server that was restored from a backup.
 */
export const outbox = sqliteTable(
  'outbox',
  {
    /** Never reused: a new revision replaces the row, so an old response matches nothing. */
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    accountId: text('account_id').notNull(),
    /** Null until a team approves the account. */
    teamId: text('team_id'),
    recordType: text('record_type').$type<RecordType>().notNull(),
    recordId: text('record_id').notNull(),
    revision: integer('revision').notNull(),
    operation: text('operation').$type<'upsert' | 'delete'>().notNull(),
    priority: integer('priority').notNull(),
    state: text('state').$type<OutboxState>().notNull(),
    attemptCount: integer('attempt_count').notNull().default(0),
    errorCode: text('error_code').$type<UploadErrorCode>(),
    /** Set when the server's database was replaced, until its feed shows this revision. */
    isUnconfirmed: integer('is_unconfirmed', { mode: 'boolean' }).notNull().default(false),
    /** JSON text; null for a delete. A track's points never change and are added when it is sent. */
    payload: text('payload'),
  },
  (table) => [
    uniqueIndex('outbox_by_record').on(table.accountId, table.recordId),
    index('outbox_by_state').on(table.accountId, table.state, table.priority),
  ],
);

export type OutboxItem = typeof outbox.$inferSelect;
