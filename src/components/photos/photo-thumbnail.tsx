import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme';

import { unavailableIcons, usePhotoSource } from './use-photo-source';

export const THUMBNAIL_SIZE = 88;

interface PhotoThumbnailProps {
  photoId: string;
  size?: number;
}

export function LoadingThumbnail({ size = THUMBNAIL_SIZE }: { size?: number }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View
      className="items-center justify-center rounded-card bg-inset"
      style={{ width: size, height: size }}
    >
      <ActivityIndicator aria-label={t('loading')} color={colors.muted} />
    </View>
  );
}

export function PhotoThumbnail({ photoId, size = THUMBNAIL_SIZE }: PhotoThumbnailProps) {
  const { t } = useTranslation('photos');
  const { uri, status, reportUnreadable } = usePhotoSource(photoId, 'thumbnail');

  if (status === 'loading') return <LoadingThumbnail size={size} />;
  if (status === 'ready') {
    return (
      <View aria-hidden className="overflow-hidden rounded-card bg-inset">
        <Image
          source={{ uri: uri ?? undefined }}
          recyclingKey={photoId}
          cachePolicy="memory"
          alt=""
          onError={reportUnreadable}
          style={{ width: size, height: size }}
        />
      </View>
    );
  }

  const color = status === 'missing' ? 'danger' : 'muted';
  return (
    <View
      className={`items-center justify-center gap-1 overflow-hidden rounded-card p-1 ${status === 'missing' ? 'bg-danger-soft' : 'bg-inset'}`}
      style={{ width: size, height: size }}
    >
      <Icon as={unavailableIcons[status]} color={color} />
      {size < THUMBNAIL_SIZE ? null : (
        <Text variant="caption" color={color} maxFontSizeMultiplier={1} className="text-center">
          {t(`unavailable.${status}.label`)}
        </Text>
      )}
    </View>
  );
}
