import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoReference } from '@/api/generated/schema';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { formatInstant } from '@/lib/time';

import { FullScreenModal } from './full-screen-modal';
import { PhotoPage } from './photo-page';

const controlClass = 'h-14 w-auto flex-1 bg-banner-inset';

interface PhotoViewerProps {
  photos: PhotoReference[];
  initialIndex: number;
  /** Absent when the photos are read-only. */
  onRemove?: (photoId: string) => void;
  onClose: () => void;
}

/** Every gesture also has a button, since a glove cannot pinch. */
export function PhotoViewer({ photos, initialIndex, onRemove, onClose }: PhotoViewerProps) {
  const { t } = useTranslation(['photos', 'common']);
  const language = useLanguage();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;

  const title = t('photoNumber', { number: index + 1, total: photos.length });

  function stepPhoto(step: number) {
    setRequestedIndex(Math.max(0, index + step));
    setIsZoomed(false);
    setIsConfirming(false);
  }

  function removePhoto(photoId: string) {
    onRemove?.(photoId);
    if (photos.length === 1) onClose();
    else stepPhoto(0);
  }

  const confirmation = (
    <Card className="gap-3 p-4">
      <View role="alert">
        <Text variant="heading">{t('viewer.removeTitle')}</Text>
        <Text color="muted">{t('viewer.removeMessage')}</Text>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={() => setIsConfirming(false)}
        />
        <Button variant="danger" label={t('viewer.remove')} onPress={() => removePhoto(photo.id)} />
      </ButtonRow>
    </Card>
  );
  const controls = (
    <View className="flex-row gap-2">
      <IconButton
        icon={ChevronLeft}
        color="onBanner"
        label={t('viewer.previous')}
        isDisabled={index === 0}
        onPress={() => stepPhoto(-1)}
        className={controlClass}
      />
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        color="onBanner"
        label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
        className={controlClass}
      />
      <IconButton
        icon={ChevronRight}
        color="onBanner"
        label={t('viewer.next')}
        isDisabled={index === photos.length - 1}
        onPress={() => stepPhoto(1)}
        className={controlClass}
      />
    </View>
  );

  return (
    <FullScreenModal
      title={title}
      subtitle={formatInstant(photo.takenAt, language)}
      onClose={onClose}
      actions={
        onRemove ? (
          <IconButton
            icon={Trash}
            color="onBanner"
            label={t('viewer.removePhoto')}
            onPress={() => setIsConfirming(true)}
          />
        ) : null
      }
      footer={isConfirming ? confirmation : controls}
    >
      <PhotoPage
        key={photo.id}
        photo={photo}
        label={title}
        isZoomed={isZoomed}
        onZoomChange={setIsZoomed}
        onSwipe={stepPhoto}
      />
    </FullScreenModal>
  );
}
