import type { ImageSize } from '@/lib/photos/photo-limits';

export interface SourceImage {
  /** A temporary file. */
  uri: string;
  /** Null when the image does not say. */
  takenAt: string | null;
}

export interface CompressedImage extends ImageSize {
  /** A temporary JPEG file. */
  uri: string;
}

export interface ImagesAdapter {
  /** Opens the photo library. Returns no image when the user cancels; rejects when it is barred. */
  pickImages(maxCount: number): Promise<SourceImage[]>;
  /**
   * Returns an upright JPEG without metadata, within the limits of `lib/photos/photo-limits`.
   * Deletes the temporary file at `uri`. Rejects when it is not a readable image.
   */
  compressImage(uri: string): Promise<CompressedImage>;
}
