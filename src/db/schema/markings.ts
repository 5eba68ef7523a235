import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MarkingContent } from '@/lib/markings/types';

import { type QueueState, recordColumns } from './record-columns';

export type MarkingState = 'local' | QueueState;

export const markings = sqliteTable(
  'markings',
  {
    ...recordColumns,
    state: text('state').$type<MarkingState>().notNull(),
    formId: text('form_id'),
    fields: text('fields', { mode: 'json' }).$type<MarkingContent>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('markings_by_creation').on(table.accountId, table.createdAt),
    index('markings_by_state').on(table.accountId, table.state),
    index('markings_by_form').on(table.accountId, table.formId, table.createdAt),
  ],
);

export type Marking = typeof markings.$inferSelect;
