import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const preferences = sqliteTable(
  'preferences',
  {
    /** An account's id, or `device` for a value that all accounts share. */
    ownerId: text('owner_id').notNull(),
    key: text('key').notNull(),
    value: text('value', { mode: 'json' }),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.key] })],
);
