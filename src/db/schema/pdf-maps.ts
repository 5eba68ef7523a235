import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const pdfMaps = sqliteTable(
  'pdf_maps',
  {
    accountId: text('account_id').notNull(),
    id: text('id').notNull(),
    sourceUrl: text('source_url').notNull(),
    title: text('title').notNull(),
    byteCount: integer('byte_count').notNull(),
    /** Null until the viewer has shown the map. */
    pageCount: integer('page_count'),
    addedAt: text('added_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

export type PdfMap = typeof pdfMaps.$inferSelect;
