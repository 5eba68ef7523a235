import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';

import { Text } from './text';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator size="large" color={colors.accentText} aria-label={t('loading')} />
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
