import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

interface ValueButtonProps {
  /** Names the value for screen readers. */
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  isExpanded: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens the picker of its value. */
export function ValueButton({
  label,
  text,
  placeholder,
  icon,
  isExpanded,
  isInvalid,
  onPress,
}: ValueButtonProps) {
  return (
    <Pressable
      aria-label={`${label}: ${text ?? placeholder}`}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-13 shrink grow flex-row items-center justify-between gap-2 rounded-card border border-outline bg-surface px-3 py-2',
        isExpanded && 'border-accent-text',
        isInvalid && 'border-danger bg-danger-soft/40',
      )}
    >
      <Text color={text ? 'foreground' : 'muted'} className="shrink">
        {text ?? placeholder}
      </Text>
      <Icon as={icon} size={18} color="muted" />
    </Pressable>
  );
}
