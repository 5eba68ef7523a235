import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoReference } from '@/api/generated/schema';
import { Pressable } from '@/components/ui/pressable';

import { LoadingThumbnail, PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';

// Just under a third, so that rounding never pushes the third photo onto the next row.
const cellClass = 'w-[33.3%] max-w-40 p-1';

interface PhotoGalleryProps {
  photos: PhotoReference[];
  /** Photos that are still being imported. */
  pendingCount?: number;
  onRemove?: (photoId: string) => void;
}

/** Thumbnails that open the viewer. They wrap, so that a missing photo is never out of sight. */
export function PhotoGallery({ photos, pendingCount = 0, onRemove }: PhotoGalleryProps) {
  const { t } = useTranslation('photos');
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photos.length + pendingCount === 0) return null;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          aria-label={t('photoNumber', { number: index + 1, total: photos.length })}
          onPress={() => setViewedIndex(index)}
          className={cellClass}
        >
          <PhotoThumbnail photoId={photo.id} />
        </Pressable>
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View key={index} className={cellClass}>
          <LoadingThumbnail />
        </View>
      ))}
      {viewedIndex === null ? null : (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onRemove={onRemove}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
