import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, toneStyles } from './tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { backgroundClass, color } = toneStyles[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-card px-2 py-[3px] ${backgroundClass}`}
    >
      {icon ? <Icon as={icon} size={13} color={color} /> : null}
      <Text variant="caption" color={color} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
