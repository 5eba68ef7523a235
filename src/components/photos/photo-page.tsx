import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { PhotoReference } from '@/api/generated/schema';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useThemeColors } from '@/hooks/use-theme';

import { unavailableIcons, usePhotoSource } from './use-photo-source';
import { ZoomableView } from './zoomable-view';

interface PhotoPageProps {
  photo: PhotoReference;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onSwipe: (step: 1 | -1) => void;
}

/** One photo of the viewer at full size, or the reason why it cannot be shown. */
export function PhotoPage({ photo, label, ...zoomProps }: PhotoPageProps) {
  const { t } = useTranslation(['photos', 'common']);
  const colors = useThemeColors();
  const { uri, status, retry, reportUnreadable } = usePhotoSource(photo.id, 'full');
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const fitScale = Math.min(viewportSize.width / photo.width, viewportSize.height / photo.height);

  return (
    <View
      className="flex-1 justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewportSize({ width: layout.width, height: layout.height })
      }
    >
      {status === 'loading' ? (
        <ActivityIndicator size="large" aria-label={t('common:loading')} color={colors.onBanner} />
      ) : null}
      {status === 'ready' ? (
        <ZoomableView
          contentSize={{ width: photo.width * fitScale, height: photo.height * fitScale }}
          viewportSize={viewportSize}
          {...zoomProps}
        >
          <Image
            source={{ uri: uri ?? undefined }}
            accessible
            accessibilityLabel={label}
            allowDownscaling={false}
            cachePolicy="none"
            contentFit="contain"
            onError={reportUnreadable}
            style={{ flex: 1 }}
          />
        </ZoomableView>
      ) : null}
      {status === 'ready' || status === 'loading' ? null : (
        <EmptyState
          icon={unavailableIcons[status]}
          title={t(`unavailable.${status}.label`)}
          message={t(`unavailable.${status}.message`)}
        >
          {status === 'offline' ? <Button label={t('common:retry')} onPress={retry} /> : null}
        </EmptyState>
      )}
    </View>
  );
}
