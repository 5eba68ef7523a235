import type { ColorToken } from '@theme/tokens';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';

import { mergeClasses } from './merge-classes';

/** Text follows the user's text size up to this factor. */
export const MAX_TEXT_SCALE = 2;

const variantClasses = {
  display: 'font-bold text-display',
  title: 'font-bold text-title',
  heading: 'font-bold text-heading',
  body: 'font-regular text-body',
  strong: 'font-semibold text-body',
  label: 'font-semibold text-label',
  caption: 'font-regular text-caption',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantClasses;
  /** Defaults to `foreground`, and to `muted` for a caption. */
  color?: ColorToken;
  /** Uses tabular figures, for counts, times and coordinates. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isNumeric,
  className,
  style,
  ...props
}: TextProps) {
  const colors = useThemeColors();
  const colorToken = color ?? (variant === 'caption' ? 'muted' : 'foreground');
  return (
    <NativeText
      className={mergeClasses(variantClasses[variant], className)}
      style={[{ color: colors[colorToken] }, isNumeric && { fontVariant: ['tabular-nums'] }, style]}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
    />
  );
}
