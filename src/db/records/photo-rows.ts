import { and, eq, type SQL } from 'drizzle-orm';

import { type Photo, photos } from '@/db/schema/photos';

import type { RepositoryContext } from './context';

const photoSizes = ['thumbnail', 'full'] as const;

export type PhotoSize = (typeof photoSizes)[number];

export function matchPhoto({ accountId, id }: Pick<Photo, 'accountId' | 'id'>): SQL | undefined {
  return and(eq(photos.accountId, accountId), eq(photos.id, id));
}

/** Where a photo that was taken on another phone is kept once it has been viewed. */
export function getDownloadedPhotoPath(photo: Photo, size: PhotoSize): string {
  return `team-photos/${photo.accountId}/${photo.id}-${size}.jpg`;
}

/** Deletes the matching rows, and their files once the transaction has committed. */
export function deletePhotoRows(
  { database, files }: RepositoryContext,
  condition: SQL | undefined,
): void {
  for (const photo of database.orm.delete(photos).where(condition).returning().all()) {
    const paths = photo.localPath
      ? [photo.localPath]
      : photoSizes.map((size) => getDownloadedPhotoPath(photo, size));
    database.runAfterCommit(() => paths.forEach((path) => files.deleteFile(path)));
  }
}
