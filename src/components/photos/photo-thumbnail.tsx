import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/use-theme';

import { unavailableIcons, usePhotoSource } from './use-photo-source';

const tileClass =
  'aspect-square w-full items-center justify-center gap-1 overflow-hidden rounded-card';

export function LoadingThumbnail() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className={`${tileClass} bg-inset`}>
      <ActivityIndicator aria-label={t('loading')} color={colors.muted} />
    </View>
  );
}

/** A square that is as wide as its parent: the photo, or why it cannot be shown. */
export function PhotoThumbnail({ photoId }: { photoId: string }) {
  const { t } = useTranslation('photos');
  const { uri, status, reportUnreadable } = usePhotoSource(photoId, 'thumbnail');

  if (status === 'loading') return <LoadingThumbnail />;
  if (status === 'ready') {
    return (
      <View aria-hidden className={`${tileClass} bg-inset`}>
        <Image
          source={{ uri: uri ?? undefined }}
          recyclingKey={photoId}
          cachePolicy="memory"
          alt=""
          onError={reportUnreadable}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  const color = status === 'missing' ? 'danger' : 'muted';
  return (
    <View className={`${tileClass} p-1 ${status === 'missing' ? 'bg-danger-soft' : 'bg-inset'}`}>
      <Icon as={unavailableIcons[status]} color={color} />
      {/* The tile cannot grow; the viewer gives the same words at the user's text size. */}
      <Text
        variant="caption"
        color={color}
        allowFontScaling={false}
        className="text-center"
        style={{ fontSize: 13, lineHeight: 16 }}
      >
        {t(`unavailable.${status}.label`)}
      </Text>
    </View>
  );
}
