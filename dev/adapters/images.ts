import type { CompressedImage, ImagesAdapter, SourceImage } from '@/adapters/images';
import { computeStoredSize, PHOTO_JPEG_QUALITY } from '@/lib/photos/photo-limits';

import { deviceStore } from '../device-state';

/** The browser's file chooser stands in for the photo library. */
function pickImages(maxCount: number): Promise<SourceImage[]> {
  if (deviceStore.getState().photoLibraryPermission === 'denied') {
    return Promise.reject(new Error('photoLibraryPermission is denied'));
  }
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          uri: URL.createObjectURL(file),
          takenAt: null,
        })),
      );
    input.click();
  });
}

async function compressImage(uri: string): Promise<CompressedImage> {
  const source = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(source, { imageOrientation: 'from-image' });
  const { width, height } = computeStoredSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export function createFakeImagesAdapter(): ImagesAdapter {
  return { pickImages, compressImage };
}
