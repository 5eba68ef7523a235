import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { CompressedImage, ImagesAdapter, SourceImage } from '@/adapters/images';
import { readExifTime } from '@/lib/photos/exif-time';
import { computeStoredSize, PHOTO_JPEG_QUALITY } from '@/lib/photos/photo-limits';

/** The system picker runs outside the app, so it needs no permission on either platform. */
async function pickImages(maxCount: number): Promise<SourceImage[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    exif: true,
  });
  return (assets ?? []).map(({ uri, exif }) => ({ uri, takenAt: readExifTime(exif) }));
}

/** The camera and the picker each leave a full-size copy, which would crowd out new records. */
function deleteSourceFile(uri: string): void {
  // Any other scheme names the user's own original.
  if (!uri.startsWith('file:')) return;
  try {
    new File(uri).delete();
  } catch {
    // The file is in a temporary directory, which the OS empties.
  }
}

async function compressImage(uri: string): Promise<CompressedImage> {
  const context = ImageManipulator.manipulate(uri);
  const renderedImages: ImageRef[] = [];
  try {
    // Both platforms apply the EXIF orientation while loading, so this size is the upright one.
    let image = await context.renderAsync();
    renderedImages.push(image);
    const storedSize = computeStoredSize(image);
    if (storedSize.width !== image.width || storedSize.height !== image.height) {
      image = await context.resize(storedSize).renderAsync();
      renderedImages.push(image);
    }
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    deleteSourceFile(uri);
    return jpeg;
  } finally {
    // A decoded 12-megapixel image holds 48 MB that the JavaScript collector does not see.
    for (const image of renderedImages) image.release();
    context.release();
  }
}

export function createNativeImagesAdapter(): ImagesAdapter {
  return { pickImages, compressImage };
}
