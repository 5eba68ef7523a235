import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AnnotationStatus } from '@/api/generated/schema';

import { type QueueState, recordColumns } from './record-columns';

export const annotations = sqliteTable(
  'annotations',
  {
    ...recordColumns,
    state: text('state').$type<'local' | QueueState>().notNull(),
    targetRecordId: text('target_record_id').notNull(),
    status: text('status').$type<AnnotationStatus>().notNull(),
    note: text('note').notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('annotations_by_target').on(table.accountId, table.targetRecordId),
  ],
);

export type Annotation = typeof annotations.$inferSelect;
