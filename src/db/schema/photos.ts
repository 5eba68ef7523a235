import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { UploadErrorCode } from './outbox';

export type PhotoOwnerType = 'form' | 'waypoint';
export type PhotoState = 'local' | 'uploading' | 'uploaded' | 'failed';

/** The file and the upload state of each photo. Its owner lists which photos it shows. */
export const photos = sqliteTable(
  'photos',
  {
    accountId: text('account_id').notNull(),
    id: text('id').notNull(),
    ownerType: text('owner_type').$type<PhotoOwnerType>().notNull(),
    ownerId: text('owner_id').notNull(),
    /** A path of the files adapter. Null for a photo taken on another phone. */
    localPath: text('local_path'),
    /** Null until the server has the file. */
    remotePath: text('remote_path'),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    takenAt: text('taken_at').notNull(),
    byteCount: integer('byte_count').notNull().default(0),
    state: text('state').$type<PhotoState>().notNull(),
    /** Whether the owner's last queued revision lists this photo, so that it is to be sent. */
    isListed: integer('is_listed', { mode: 'boolean' }).notNull().default(false),
    attemptCount: integer('attempt_count').notNull().default(0),
    errorCode: text('error_code').$type<UploadErrorCode>(),
    addedAt: text('added_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('photos_by_owner').on(table.accountId, table.ownerId),
    index('photos_by_state').on(table.accountId, table.isListed, table.state),
  ],
);

export type Photo = typeof photos.$inferSelect;
