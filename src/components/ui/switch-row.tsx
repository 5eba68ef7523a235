import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import { Pressable } from './pressable';
import { Text } from './text';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  className?: string;
}

/** A labelled switch. The whole row is the touch target, so that a glove can hit it. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  className,
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={mergeClasses('min-h-14 flex-row items-center gap-3 py-3', className)}
    >
      {icon ? <Icon as={icon} color="muted" /> : null}
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View
        className={`h-8 w-13 justify-center rounded-full px-[3px] ${value ? 'items-end bg-success-fill' : 'items-start bg-outline'}`}
      >
        <View className="size-[26px] items-center justify-center rounded-full bg-on-accent">
          {value ? <Icon as={Check} size={16} color="successFill" /> : null}
        </View>
      </View>
    </Pressable>
  );
}
