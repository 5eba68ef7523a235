import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { LineIcon } from './line-icon';
import { mergeClasses } from './merge-classes';
import { Pressable } from './pressable';
import { Text } from './text';
import { type Tone, toneStyles } from './tones';

const toneIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Notice({ tone, title, message, icon, action, className }: NoticeProps) {
  const { backgroundClass, color } = toneStyles[tone];
  return (
    <View
      aria-live="polite"
      className={mergeClasses('flex-row gap-2.5 rounded-card p-3', backgroundClass, className)}
    >
      <LineIcon as={icon ?? toneIcons[tone]} size={20} color={color} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text color={color} className="text-label">
            {message}
          </Text>
        ) : null}
        {action ? (
          <Pressable
            onPress={() => action.onPress()}
            className="-mb-3 -mt-1 min-h-12 max-w-full justify-center self-start py-3"
          >
            <Text variant="label" color={color} className="underline">
              {action.label}
            </Text>
          </Pressable>
        ) : null}
      </View>
    </View>
  );
}
