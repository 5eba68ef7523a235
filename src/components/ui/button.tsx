import type { ColorToken } from '@theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';

import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import { Pressable } from './pressable';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

const variantStyles = {
  primary: { className: 'min-h-[54px] border border-accent bg-accent', color: 'onAccent' },
  secondary: { className: 'min-h-[54px] border border-outline bg-surface', color: 'foreground' },
  danger: { className: 'min-h-[54px] border border-danger-fill bg-danger-fill', color: 'onAccent' },
  link: { className: 'min-h-12 px-2', color: 'accentText' },
  dangerLink: { className: 'min-h-12 px-2', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantStyles;
  /** Left out at large text, where the label needs the width. */
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const isLargeText = useIsLargeText();
  const colors = useThemeColors();
  const { className: variantClass, color } = variantStyles[variant];
  return (
    <Pressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      className={mergeClasses(
        'max-w-full flex-row items-center justify-center gap-2 rounded-card px-4 py-2',
        variantClass,
        className,
      )}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : null}
      {icon && !isLoading && !isLargeText ? <Icon as={icon} size={20} color={color} /> : null}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
