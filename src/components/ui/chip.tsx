import type { ColorToken } from '@theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import { Pressable } from './pressable';
import { Text } from './text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'tab';
  icon?: LucideIcon;
  /** The text and icon color while the chip is not selected. */
  color?: ColorToken;
  trailing?: ReactNode;
  accessibilityLabel?: string;
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  color = 'foreground',
  trailing,
  accessibilityLabel,
  className,
}: ChipProps) {
  const contentColor = isSelected ? 'onSelected' : color;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-[24px] border px-4 py-1',
        isSelected ? 'border-selected bg-selected' : 'border-outline/60 bg-surface',
        className,
      )}
    >
      {icon ? <Icon as={icon} size={16} color={contentColor} /> : null}
      <Text variant="label" color={contentColor} className="shrink">
        {label}
      </Text>
      {trailing}
    </Pressable>
  );
}
