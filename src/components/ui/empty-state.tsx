import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, toneStyles } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what happened and what to do next. */
  message: string;
  tone?: Tone;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'neutral', children }: EmptyStateProps) {
  const { backgroundClass, color } = toneStyles[tone];
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View
        className={`mb-2 size-20 items-center justify-center rounded-full ${tone === 'neutral' ? 'bg-border' : backgroundClass}`}
      >
        <Icon as={icon} size={34} color={color} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {children ? <View className="mt-3 min-w-52 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
