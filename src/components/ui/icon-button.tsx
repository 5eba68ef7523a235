import type { ColorToken } from '@theme/tokens';
import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import { Pressable } from './pressable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses('size-12 items-center justify-center rounded-card', className)}
    >
      <Icon as={icon} size={24} color={color} />
    </Pressable>
  );
}
