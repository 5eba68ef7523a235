import { useSegments } from 'expo-router';
import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from './use-is-large-text';

export type ScreenScrollView = KeyboardAwareScrollViewRef;

// Leaves room for a field's error line between the caret and the footer.
const CARET_MARGIN = 48;
// At large text, a taller footer would leave no room for a field above the keyboard.
const MAX_STICKY_FOOTER_HEIGHT = 150;

interface ScreenProps {
  /** A `ScreenHeader`. */
  header?: ReactNode;
  /** The main actions, pinned to the bottom and kept above the keyboard. */
  footer?: ReactNode;
  /** Scrolls and pads the children. Turn it off for a list or a map, which fills the screen. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScreenScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const segments: string[] = useSegments();
  // Read once: the segments follow the focused route, and this screen stays mounted under it.
  const [isAboveTabBar] = useState(segments.includes('(tabs)'));
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const isFooterSticky = !isLargeText || footerHeight - bottomInset <= MAX_STICKY_FOOTER_HEIGHT;

  return (
    <View className="flex-1 bg-background">
      {header}
      <View className="flex-1" style={{ marginBottom: footer ? 0 : bottomInset }}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={(isFooterSticky ? footerHeight : 0) + CARET_MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, gap: 12, padding: 16 }}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: bottomInset }}>
          <View
            className="gap-2 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
