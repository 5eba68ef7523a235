import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBackButton } from '@/hooks/use-back-button';
import { useThemeColors } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';
import { useWindowInsets } from './window-insets';

const TOP_MARGIN = 16;
const fullHeightSnapPoints = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Fills the screen and leaves scrolling and padding to the children, for a long list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A modal bottom sheet. Its children render in a portal at the root: they have the services, theme
 * and translations, but no context of the screen. Keep an input's state inside the children.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const colors = useThemeColors();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[props.style, { backgroundColor: colors.scrim }]}
      opacity={0.55}
      accessible={false}
    />
  );
}

function OpenSheet({ onClose, title, isFullHeight = false, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const insets = useWindowInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useBackButton(onClose);

  // The library also reports the end of the closing animation that follows an unmount. By then
  // `onClose` could close the next sheet.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className={isFullHeight ? 'flex-1' : undefined}
      style={{ paddingBottom: Math.max(keyboardHeight, insets.bottom) }}
    >
      <View className="flex-row items-center pe-2 ps-4">
        <Text
          role="heading"
          variant={isFullHeight && !isLargeText ? 'title' : 'heading'}
          className="flex-1 py-2"
        >
          {title}
        </Text>
        <IconButton icon={X} label={t('close')} onPress={onClose} />
      </View>
      <View className={isFullHeight ? 'flex-1' : 'gap-3 px-4 pb-4 pt-1'}>{children}</View>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      topInset={insets.top + TOP_MARGIN}
      snapPoints={isFullHeight ? fullHeightSnapPoints : undefined}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={!isFullHeight}
      backdropComponent={Backdrop}
      backgroundStyle={{
        backgroundColor: colors.surface,
        borderRadius: 20,
        borderWidth: 1,
        borderColor: colors.border,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.outline, width: 40 }}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
