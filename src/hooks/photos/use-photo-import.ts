import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useLayoutEffect, useRef, useState } from 'react';

import type { SourceImage } from '@/adapters/images';
import type { PhotoReference } from '@/api/generated/schema';
import { MAX_PHOTO_COUNT } from '@/lib/photos/photo-limits';
import type { PhotoOwner } from '@/services/photos/photo-importer';
import { useServices } from '@/stores/use-services';

export type PhotoProblem =
  'cameraDenied' | 'libraryDenied' | 'captureFailed' | 'unreadable' | 'notStored' | 'tooMany';

export interface PhotoImport {
  /** Photos that are being taken or compressed, and are not in the list yet. */
  pendingCount: number;
  /** How many more photos the owner can hold. */
  remainingCount: number;
  problem: PhotoProblem | null;
  /** Returns whether the camera may be opened. */
  requestCamera(): Promise<boolean>;
  importFromCamera(capturePhoto: () => Promise<string>): Promise<void>;
  importFromLibrary(): Promise<void>;
}

/** Imports photos for `owner`, and reports the list to `onChange` as soon as each one is stored. */
export function usePhotoImport(
  owner: PhotoOwner,
  photos: PhotoReference[],
  onChange: (photos: PhotoReference[]) => void,
): PhotoImport {
  const { adapters, photoImporter } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const remainingCount = Math.max(0, MAX_PHOTO_COUNT - photos.length - pendingCount);

  // An import outlives the render that started it, and even the screen.
  const latestRef = useRef({ photos, onChange });
  useLayoutEffect(() => {
    latestRef.current.onChange = onChange;
  }, [onChange]);
  // Apart from `onChange`, so that a render with the old list cannot drop a photo just added.
  useLayoutEffect(() => {
    latestRef.current.photos = photos;
  }, [photos]);

  function reportProblem(nextProblem: PhotoProblem) {
    void notificationAsync(NotificationFeedbackType.Error);
    setProblem(nextProblem);
  }

  async function importImage(image: SourceImage) {
    const result = await photoImporter.importPhoto(owner, image);
    setPendingCount((count) => count - 1);
    if (result.status !== 'imported') return reportProblem(result.status);
    latestRef.current.photos = [...latestRef.current.photos, result.photo];
    latestRef.current.onChange(latestRef.current.photos);
  }

  async function requestCamera() {
    const isGranted = await adapters.camera.requestPermission().catch(() => false);
    setProblem(isGranted ? null : 'cameraDenied');
    return isGranted;
  }

  async function importFromCamera(capturePhoto: () => Promise<string>) {
    setProblem(null);
    setPendingCount((count) => count + 1);
    const uri = await capturePhoto().catch(() => null);
    if (uri !== null) return importImage({ uri, takenAt: null });
    setPendingCount((count) => count - 1);
    reportProblem('captureFailed');
  }

  async function importFromLibrary() {
    const images = await adapters.images.pickImages(remainingCount).catch(() => null);
    if (!images) return setProblem('libraryDenied');
    // Older Android pickers ignore the selection limit.
    const acceptedImages = images.slice(0, remainingCount);
    setProblem(images.length > remainingCount ? 'tooMany' : null);
    setPendingCount((count) => count + acceptedImages.length);
    // One at a time: ten decoded images would not fit in a small phone's memory.
    for (const image of acceptedImages) await importImage(image);
  }

  return {
    pendingCount,
    remainingCount,
    problem,
    requestCamera,
    importFromCamera,
    importFromLibrary,
  };
}
