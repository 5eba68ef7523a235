import type { ColorToken } from '@theme/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './text';

const categoryStyles = {
  A: { className: 'bg-triage-a', color: 'onAccent', glyph: 'A' },
  B: { className: 'bg-triage-b', color: 'banner', glyph: 'B' },
  C: { className: 'bg-triage-c', color: 'banner', glyph: 'C' },
  D: { className: 'border border-outline bg-triage-d', color: 'onAccent', glyph: 'D' },
  none: { className: 'bg-inset', color: 'muted', glyph: '–' },
  unknown: { className: 'bg-inset', color: 'muted', glyph: '?' },
} satisfies Record<string, { className: string; color: ColorToken; glyph: string }>;

interface CategoryBadgeProps {
  /** `null` or `undefined` while no triage has set it. */
  category: 'A' | 'B' | 'C' | 'D' | 'none' | null | undefined;
  size?: number;
}

/** A triage category: its color, always with its letter. */
export function CategoryBadge({ category, size = 44 }: CategoryBadgeProps) {
  const { t } = useTranslation();
  const categoryKey = category ?? 'unknown';
  const { className, color, glyph } = categoryStyles[categoryKey];
  return (
    <View
      role="img"
      accessible
      aria-label={t(`category.${categoryKey}`)}
      className={`items-center justify-center ${className}`}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Text
        variant="heading"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size / 2, lineHeight: size * 0.64 }}
      >
        {glyph}
      </Text>
    </View>
  );
}
