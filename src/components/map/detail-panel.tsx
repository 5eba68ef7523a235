import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { useBackButton } from '@/hooks/use-back-button';
import { useThemeColors } from '@/hooks/use-theme';

const MAXIMUM_HEIGHT_FRACTION = 0.6;

interface DetailPanelProps {
  onClose: () => void;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** A bottom sheet without a backdrop, so that the map above it stays in use. */
export function DetailPanel({ onClose, onHeightChange, children }: DetailPanelProps) {
  const { t } = useTranslation('map');
  const colors = useThemeColors();
  const maximumHeight = useWindowDimensions().height * MAXIMUM_HEIGHT_FRACTION;
  useBackButton(onClose);

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      enablePanDownToClose
      maxDynamicContentSize={maximumHeight}
      handleComponent={null}
      backgroundStyle={{
        backgroundColor: colors.surface,
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
        borderRadius: 20,
        borderWidth: 1,
        borderColor: colors.border,
        boxShadow: `0 -2px 12px ${colors.scrim}33`,
      }}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={t('details')}
          className="gap-3 px-4 pb-4 pt-6"
          onLayout={(event) =>
            onHeightChange(Math.min(maximumHeight, event.nativeEvent.layout.height))
          }
        >
          {children}
          <Pressable
            aria-label={t('closeDetails')}
            onPress={() => onClose()}
            className="absolute top-0 h-12 w-24 items-center self-center pt-2"
          >
            <View className="h-1 w-10 rounded-full bg-outline" />
          </Pressable>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
