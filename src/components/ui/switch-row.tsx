import type { LucideIcon } from 'lucide-react-native';
import { Switch, View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';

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
  const colors = useThemeColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={mergeClasses('min-h-14 flex-row items-center gap-3 py-2', className)}
    >
      {icon ? <Icon as={icon} color="muted" /> : null}
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.successFill }}
          thumbColor={colors.onAccent}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </Pressable>
  );
}
