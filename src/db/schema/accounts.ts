import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CurrentMembership, IncidentSummary, TeamMember } from '@/api/generated/schema';

/** Everyone who has signed in on this phone. Tokens are in secure storage, not here. */
export const accounts = sqliteTable('accounts', {
  /** The server's user id, so the account survives a change of that server's address. */
  id: text('id').primaryKey(),
  serverUrl: text('server_url').notNull(),
  email: text('email').notNull(),
  displayName: text('display_name').notNull(),
  /** The last membership that the server returned. */
  membership: text('membership', { mode: 'json' }).$type<CurrentMembership>(),
  isSignedIn: integer('is_signed_in', { mode: 'boolean' }).notNull(),
});

/** What an account has read from a team that approved it. */
export const teams = sqliteTable(
  'teams',
  {
    accountId: text('account_id').notNull(),
    id: text('id').notNull(),
    name: text('name').notNull(),
    members: text('members', { mode: 'json' }).$type<TeamMember[]>().notNull().default([]),
    incidents: text('incidents', { mode: 'json' }).$type<IncidentSummary[]>().notNull().default([]),
    changeCursor: integer('change_cursor').notNull().default(0),
    databaseEpoch: text('database_epoch'),
    /** True from a change of `databaseEpoch` until what the server lacks is queued again. */
    isRecovering: integer('is_recovering', { mode: 'boolean' }).notNull().default(false),
    /** The `receivedAt` of the newest and of the oldest message read; there is no gap between. */
    newestMessageAt: text('newest_message_at'),
    oldestMessageAt: text('oldest_message_at'),
    hasOlderMessages: integer('has_older_messages', { mode: 'boolean' }).notNull().default(false),
    lastSyncedAt: text('last_synced_at'),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

export type Account = typeof accounts.$inferSelect;
export type Team = typeof teams.$inferSelect;
