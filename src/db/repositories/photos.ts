import { and, eq, lt, notExists, notInArray } from 'drizzle-orm';

import type { PhotoReference } from '@/api/generated/schema';
import { type RepositoryContext, requireSignedInScope } from '@/db/records/context';
import { recordDefinitions, toPhotoReference } from '@/db/records/definitions';
import { deletePhotoRows, matchPhoto } from '@/db/records/photo-rows';
import { type Photo, type PhotoOwnerType, photos } from '@/db/schema/photos';
import { DAY_MS } from '@/lib/time';

/** An editor may hold photos of a record that it has not saved yet. */
const ORPHAN_LIFETIME_MS = 7 * DAY_MS;

export interface PhotoInput extends Omit<PhotoReference, 'id'> {
  id?: string;
  ownerType: PhotoOwnerType;
  ownerId: string;
  localPath: string;
}

export interface PhotoRepository {
  get(id: string): Photo | null;
  /**
   * Registers a stored file and returns the entry for its owner's `photos`. The file is deleted
   * with its owner, or when a revision that no longer lists it is queued.
   */
  add(input: PhotoInput): PhotoReference;
  resetInterruptedUploads(): void;
  /** Deletes the account's old photos whose owner is neither stored nor in `keptOwnerIds`. */
  deleteOrphans(keptOwnerIds: string[]): void;
}

export function createPhotoRepository(context: RepositoryContext): PhotoRepository {
  const { database, files, ids, getScope } = context;
  const { orm } = database;

  function selectOwner(ownerType: PhotoOwnerType) {
    const { table } = recordDefinitions[ownerType];
    return orm
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.accountId, photos.accountId), eq(table.id, photos.ownerId)));
  }

  return {
    get: (id) =>
      orm
        .select()
        .from(photos)
        .where(matchPhoto({ accountId: getScope().accountId, id }))
        .get() ?? null,
    add(input) {
      const photo = { ...input, id: input.id ?? ids.createId() };
      orm
        .insert(photos)
        .values({
          ...photo,
          accountId: requireSignedInScope(context).accountId,
          byteCount: files.getByteCount(photo.localPath),
          state: 'local',
          addedAt: new Date().toISOString(),
        })
        .run();
      return toPhotoReference(photo);
    },
    resetInterruptedUploads() {
      orm.update(photos).set({ state: 'local' }).where(eq(photos.state, 'uploading')).run();
    },
    deleteOrphans: (keptOwnerIds) =>
      deletePhotoRows(
        context,
        and(
          eq(photos.accountId, getScope().accountId),
          lt(photos.addedAt, new Date(Date.now() - ORPHAN_LIFETIME_MS).toISOString()),
          notExists(selectOwner('form')),
          notExists(selectOwner('waypoint')),
          notInArray(photos.ownerId, keptOwnerIds),
        ),
      ),
  };
}
