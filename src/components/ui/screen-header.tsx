import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/use-go-back';

import { IconButton } from './icon-button';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

// The header never scrolls away, so its title grows less than the text below it.
const tabTitleVariants = { regular: 'title', large: 'heading' } as const;
const stackTitleVariants = { regular: 'heading', large: 'label' } as const;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header has a large title and no back button. */
  isTab?: boolean;
  /** Replaces the default of leaving the screen. */
  onBack?: () => void;
  /** Buttons at the end of the title row. */
  actions?: ReactNode;
  /** A row under the title, such as section chips. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isTab = false,
  onBack,
  actions,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const textSize = useIsLargeText() ? 'large' : 'regular';
  const titleVariants = isTab ? tabTitleVariants : stackTitleVariants;
  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: insets.top }}>
      <View className={`min-h-15 flex-row items-center py-1.5 pe-2 ${isTab ? 'ps-4' : 'ps-1'}`}>
        {isTab ? null : (
          <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack ?? goBack} />
        )}
        <View className="flex-1">
          <Text
            role="heading"
            variant={titleVariants[textSize]}
            className="font-bold"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
