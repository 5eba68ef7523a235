export const MAX_PHOTO_COUNT = 10;
const MAX_PHOTO_SIDE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

/** Returns the size at which an upright image is stored. A small image is never enlarged. */
export function computeStoredSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
