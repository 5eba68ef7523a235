import type { SourceImage } from '@/adapters/images';
import type { PhotoReference } from '@/api/generated/schema';
import type { PhotoOwnerType } from '@/db/schema/photos';
import type { CoreServices } from '@/services/core-services';

export interface PhotoOwner {
  ownerType: PhotoOwnerType;
  ownerId: string;
}

export type PhotoImportResult =
  | { status: 'imported'; photo: PhotoReference }
  /** `unreadable`: the source is not an image. `notStored`: the file or its row was not written. */
  | { status: 'unreadable' | 'notStored' };

export interface PhotoImporter {
  /**
   * Compresses `image`, moves it into the app's documents and registers it for `owner`, so that it
   * survives the process. The caller then adds it to the owner's photo list. Never rejects.
   */
  importPhoto(owner: PhotoOwner, image: SourceImage): Promise<PhotoImportResult>;
}

export function createPhotoImporter({ adapters, repositories }: CoreServices): PhotoImporter {
  return {
    async importPhoto(owner, image) {
      const takenAt = image.takenAt ?? new Date().toISOString();
      const jpeg = await adapters.images.compressImage(image.uri).catch(() => null);
      if (!jpeg) return { status: 'unreadable' };

      const id = adapters.ids.createId();
      const localPath = `photos/${id}.jpg`;
      const { width, height } = jpeg;
      try {
        await adapters.files.importFile(jpeg.uri, localPath);
        const photo = repositories.photos.add({ ...owner, id, localPath, width, height, takenAt });
        return { status: 'imported', photo };
      } catch {
        adapters.files.deleteFile(localPath);
        return { status: 'notStored' };
      }
    },
  };
}
