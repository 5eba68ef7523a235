import { integer, text } from 'drizzle-orm/sqlite-core';

/** The states that the upload queue sets. Each type adds the ones it has before it is queued. */
export type QueueState = 'queued' | 'uploaded' | 'failed';

/** The columns that every record type has. Its primary key is `(accountId, id)`. */
export const recordColumns = {
  /** The account whose data this is. Two accounts on one phone each hold their own copy. */
  accountId: text('account_id').notNull(),
  id: text('id').notNull(),
  /** Null for a record made before any team approved its author. */
  teamId: text('team_id'),
  /** Stamped by the server; null until the feed has returned the record. */
  incidentId: text('incident_id'),
  authorId: text('author_id').notNull(),
  /** Null once the author has deleted their account. */
  authorName: text('author_name'),
  /** Whether this installation created the record, which makes it the only writer. */
  isLocal: integer('is_local', { mode: 'boolean' }).notNull(),
  /** The last queued revision; 0 if the record was never queued. */
  revision: integer('revision').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  /** When the last revision and all its photos had arrived. */
  uploadedAt: text('uploaded_at'),
  /** When the record arrived, by the server's clock. */
  receivedAt: text('received_at'),
};

export type RecordColumnName = keyof typeof recordColumns;
