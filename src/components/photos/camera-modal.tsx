import { impactAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { CameraHandle } from '@/adapters/camera';
import type { PhotoReference } from '@/api/generated/schema';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Pressable } from '@/components/ui/pressable';
import type { PhotoImport } from '@/hooks/photos/use-photo-import';
import { useThemeColors } from '@/hooks/use-theme';
import { MAX_PHOTO_COUNT } from '@/lib/photos/photo-limits';
import { useServices } from '@/stores/use-services';

import { FullScreenModal } from './full-screen-modal';
import { PhotoProblemNotice } from './photo-problem-notice';
import { PhotoThumbnail } from './photo-thumbnail';

/** A phone without a usable back camera reports neither a start nor an error. */
const START_TIMEOUT_MS = 8000;

interface CameraModalProps {
  photos: PhotoReference[];
  photoImport: PhotoImport;
  onClose: () => void;
}

/** Stays open after a shot, since a structure is photographed from several sides. */
export function CameraModal({ photos, photoImport, onClose }: CameraModalProps) {
  const { t } = useTranslation(['photos', 'common']);
  const colors = useThemeColors();
  const { CameraPreview } = useServices().adapters.camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const isSaving = photoImport.pendingCount > 0;
  const lastPhoto = photos.at(-1);

  useEffect(() => {
    if (capabilities) return undefined;
    const timer = setTimeout(() => setHasFailed(true), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [capabilities]);

  // Unmounting the camera would abort a shot in progress, so closing waits for it.
  useEffect(() => {
    if (isCloseRequested && !isSaving) onClose();
  }, [isCloseRequested, isSaving, onClose]);

  function takePhoto() {
    const camera = cameraRef.current;
    if (!camera) return;
    void impactAsync();
    setHasFailed(false);
    void photoImport.importFromCamera(() => camera.capturePhoto());
  }

  return (
    <FullScreenModal
      title={t('camera.title')}
      subtitle={t('camera.savedCount', { number: photos.length, max: MAX_PHOTO_COUNT })}
      onClose={() => setIsCloseRequested(true)}
      actions={
        capabilities?.hasTorch ? (
          <IconButton
            icon={isTorchOn ? Flashlight : FlashlightOff}
            color={isTorchOn ? 'banner' : 'onBanner'}
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
            className={`me-3 rounded-full ${isTorchOn ? 'bg-on-banner-warning' : 'bg-banner-inset'}`}
          />
        ) : null
      }
      footer={
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <View className="w-16">
              {lastPhoto ? <PhotoThumbnail photoId={lastPhoto.id} /> : null}
            </View>
          </View>
          <Pressable
            aria-label={t('camera.shutter')}
            disabled={!capabilities || isSaving || photoImport.remainingCount === 0}
            onPress={takePhoto}
            className="size-21 rounded-full border-4 border-on-banner p-1"
          >
            <View className="flex-1 items-center justify-center rounded-full bg-on-banner">
              {isSaving ? <ActivityIndicator color={colors.banner} /> : null}
            </View>
          </Pressable>
          <View className="flex-1 items-end">
            <IconButton
              icon={Check}
              color="onAccent"
              label={t('common:done')}
              onPress={() => setIsCloseRequested(true)}
              className="size-16 bg-accent"
            />
          </View>
        </View>
      }
    >
      <CameraPreview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={(nextCapabilities) => {
          setCapabilities(nextCapabilities);
          setHasFailed(false);
        }}
        onError={() => setHasFailed(true)}
      />
      <View className="pointer-events-none flex-1 justify-end gap-2 px-4">
        {hasFailed ? (
          <Notice
            tone="danger"
            title={t('camera.failedTitle')}
            message={t('camera.failedMessage')}
          />
        ) : null}
        <PhotoProblemNotice problem={photoImport.problem} />
        {photos.length >= MAX_PHOTO_COUNT ? (
          <Notice tone="info" message={t('limitReached', { max: MAX_PHOTO_COUNT })} />
        ) : null}
      </View>
    </FullScreenModal>
  );
}
