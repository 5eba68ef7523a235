import { createCssVariables } from '@theme/css-variables';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useWindowInsets } from '@/components/ui/window-insets';
import { ThemeContext } from '@/hooks/use-theme';

const darkThemeVariables = vars(createCssVariables('dark'));

interface FullScreenModalProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  /** Buttons at the end of the title row. */
  actions?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The dark frame of the camera and the photo viewer, in both themes. */
export function FullScreenModal({
  title,
  subtitle,
  onClose,
  actions,
  footer,
  children,
}: FullScreenModalProps) {
  const { t } = useTranslation();
  const insets = useWindowInsets();
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeContext value="dark">
          <View
            testID="full-screen-modal"
            className="flex-1 bg-scrim"
            style={[darkThemeVariables, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
          >
            <View className="min-h-15 flex-row items-center gap-1 px-1 py-1">
              <IconButton icon={X} color="onBanner" label={t('close')} onPress={onClose} />
              <View className="flex-1">
                <Text role="heading" variant="heading" color="onBanner">
                  {title}
                </Text>
                <Text variant="caption" color="onBannerMuted" aria-live="polite" isNumeric>
                  {subtitle}
                </Text>
              </View>
              {actions}
            </View>
            <View className="flex-1 overflow-hidden">{children}</View>
            <View className="gap-3 p-4">{footer}</View>
          </View>
        </ThemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
