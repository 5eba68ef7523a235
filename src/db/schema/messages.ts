import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './record-columns';

export type MessageState = 'local' | 'queued' | 'sent' | 'failed';

export const messages = sqliteTable(
  'messages',
  {
    ...recordColumns,
    state: text('state').$type<MessageState>().notNull(),
    text: text('text').notNull(),
    /** By the author's clock, which may be wrong. `receivedAt` gives the order. */
    sentAt: text('sent_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('messages_by_arrival').on(table.accountId, table.receivedAt),
    index('messages_by_state').on(table.accountId, table.state),
  ],
);

export type Message = typeof messages.$inferSelect;
