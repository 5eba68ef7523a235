import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PhotoReference } from '@/api/generated/schema';
import type { FormValues } from '@/lib/forms/template';

import { type QueueState, recordColumns } from './record-columns';

export type FormState = 'draft' | 'complete' | QueueState;

export interface FormCorrection {
  values: FormValues;
  photos: PhotoReference[];
}

export const forms = sqliteTable(
  'forms',
  {
    ...recordColumns,
    state: text('state').$type<FormState>().notNull(),
    templateId: text('template_id').notNull(),
    templateVersion: integer('template_version').notNull(),
    values: text('values', { mode: 'json' }).$type<FormValues>().notNull(),
    lat: real('lat'),
    lon: real('lon'),
    address: text('address'),
    photos: text('photos', { mode: 'json' }).$type<PhotoReference[]>().notNull().default([]),
    searchText: text('search_text').notNull().default(''),
    /** An unfinished correction of a finished form. It stays on the phone. */
    correction: text('correction', { mode: 'json' }).$type<FormCorrection>(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('forms_by_update').on(table.accountId, table.updatedAt),
    // With the incident, the index alone answers the counts of the list's tabs.
    index('forms_by_state').on(table.accountId, table.state, table.updatedAt, table.incidentId),
  ],
);

export type FormRecord = typeof forms.$inferSelect;
