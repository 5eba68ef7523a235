import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { outbox, type OutboxItem, uploadPriorities } from '@/db/schema/outbox';
import { photos } from '@/db/schema/photos';
import { trackPoints } from '@/db/schema/tracks';

import type { RepositoryContext } from './context';
import type { RecordDefinition, RecordTable, StoredRecord } from './definitions';
import { deletePhotoRows, matchPhoto } from './photo-rows';

export interface RecordKey {
  accountId: string;
  id: string;
}

export function matchRecord(table: RecordTable, { accountId, id }: RecordKey): SQL | undefined {
  return and(eq(table.accountId, accountId), eq(table.id, id));
}

export function matchOutboxItem({ accountId, id }: RecordKey): SQL | undefined {
  return and(eq(outbox.accountId, accountId), eq(outbox.recordId, id));
}

export function matchOwnedPhotos({ accountId, id }: RecordKey): SQL | undefined {
  return and(eq(photos.accountId, accountId), eq(photos.ownerId, id));
}

export function matchTrackPoints({ accountId, id }: RecordKey): SQL | undefined {
  return and(eq(trackPoints.accountId, accountId), eq(trackPoints.trackId, id));
}

export function findRecord<Row extends StoredRecord>(
  { database }: RepositoryContext,
  { table }: RecordDefinition<Row>,
  key: RecordKey,
): Row | null {
  const row = database.orm.select().from(table).where(matchRecord(table, key)).get();
  return (row as Row | undefined) ?? null;
}

export function findOutboxItem({ database }: RepositoryContext, key: RecordKey): OutboxItem | null {
  return database.orm.select().from(outbox).where(matchOutboxItem(key)).get() ?? null;
}

/**
 * Removes a record from the phone with its points, and its photos that match `photoCondition`.
 * The outbox is not touched.
 */
export function purgeRecord(
  context: RepositoryContext,
  { table }: RecordDefinition,
  record: RecordKey,
  photoCondition?: SQL,
): void {
  const { database } = context;
  database.orm.delete(table).where(matchRecord(table, record)).run();
  database.orm.delete(trackPoints).where(matchTrackPoints(record)).run();
  deletePhotoRows(context, and(matchOwnedPhotos(record), photoCondition));
}

function replaceOutboxItem(
  { database }: RepositoryContext,
  { recordType }: RecordDefinition,
  record: StoredRecord,
  mutation: Pick<OutboxItem, 'operation' | 'priority' | 'payload'>,
) {
  const { accountId, teamId, id: recordId } = record;
  const revision = record.revision + 1;
  database.orm.delete(outbox).where(matchOutboxItem(record)).run();
  database.orm
    .insert(outbox)
    .values({ accountId, teamId, recordType, recordId, revision, state: 'queued', ...mutation })
    .run();
}

/** Lists the photos of the new revision for sending, and deletes those that nothing refers to. */
function listPhotosForUpload(context: RepositoryContext, record: StoredRecord) {
  const { orm } = context.database;
  const listedIds = (record.photos ?? []).map(({ id }) => id);
  const correctionIds = (record.correction?.photos ?? []).map(({ id }) => id);
  const ownedPhotos = orm.select().from(photos).where(matchOwnedPhotos(record)).all();

  for (const photo of ownedPhotos) {
    const isListed = listedIds.includes(photo.id);
    // A photo that is newer than the last save belongs to an edit that has not been saved yet.
    const isInUnsavedEdit = correctionIds.includes(photo.id) || photo.addedAt > record.updatedAt;
    if (!isListed && !isInUnsavedEdit) {
      deletePhotoRows(context, matchPhoto(photo));
    } else if (!isListed || photo.state !== 'uploaded') {
      orm
        .update(photos)
        .set({ isListed, state: 'local', remotePath: null, attemptCount: 0, errorCode: null })
        .where(matchPhoto(photo))
        .run();
    }
  }
}

/** Makes the record's content its next revision. Call it inside a transaction. */
export function enqueueUpsert(
  context: RepositoryContext,
  definition: RecordDefinition,
  record: StoredRecord,
): void {
  const { table } = definition;
  replaceOutboxItem(context, definition, record, {
    operation: 'upsert',
    priority: definition.getPriority(record),
    payload: JSON.stringify(definition.buildPayload(record)),
  });
  if (record.photos) listPhotosForUpload(context, record);
  context.database.orm
    .update(table)
    .set({ state: 'queued', revision: record.revision + 1 })
    .where(matchRecord(table, record))
    .run();
}

export function enqueueDelete(
  context: RepositoryContext,
  definition: RecordDefinition,
  record: StoredRecord,
): void {
  replaceOutboxItem(context, definition, record, {
    operation: 'delete',
    priority: uploadPriorities.normal,
    payload: null,
  });
}

/** Shows an outbox item's state on its record, unless the record has been edited since. */
export function mirrorOutboxState(
  { database }: RepositoryContext,
  { table, uploadedState }: RecordDefinition,
  item: OutboxItem,
): void {
  const changes = {
    queued: { state: 'queued' },
    accepted: { state: 'queued' },
    failed: { state: 'failed' },
    uploaded: { state: uploadedState, uploadedAt: new Date().toISOString() },
  }[item.state];
  database.orm
    .update(table)
    .set(changes)
    .where(
      and(
        matchRecord(table, { accountId: item.accountId, id: item.recordId }),
        eq(table.revision, item.revision),
        inArray(table.state, ['queued', 'failed', uploadedState]),
      ),
    )
    .run();
}
