import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface ListRowProps {
  label: string;
  description?: string;
  /** The current value, at the end of the row. */
  value?: string;
  /** Shown after `value`, and under the label when the row is too narrow for both. */
  badge?: ReactNode;
  icon?: LucideIcon;
  /** Replaces the chevron of a pressable row. `null` shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const rowClass = 'min-h-14 flex-row items-center gap-3 py-3';

/** A row of a `ListGroup` or of a menu sheet. */
export function ListRow({
  label,
  description,
  value,
  badge,
  icon,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const defaultTrailing = onPress ? <Icon as={ChevronRight} size={18} color="muted" /> : null;
  const content = (
    <>
      {icon ? <Icon as={icon} color={isDestructive ? 'danger' : 'muted'} /> : null}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text className="font-medium" color={isDestructive ? 'danger' : 'foreground'}>
            {label}
          </Text>
          {description ? <Text variant="caption">{description}</Text> : null}
        </View>
        {value ? (
          <Text color="muted" className="max-w-full text-label">
            {value}
          </Text>
        ) : null}
        {badge}
      </View>
      {trailing === undefined ? defaultTrailing : trailing}
    </>
  );
  return onPress ? (
    <Pressable onPress={() => onPress()} className={rowClass}>
      {content}
    </Pressable>
  ) : (
    <View className={rowClass}>{content}</View>
  );
}

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card className="px-4 py-0">
      {Children.toArray(children).map((child, index) => (
        <View key={index} className={index > 0 ? 'border-t border-border' : undefined}>
          {child}
        </View>
      ))}
    </Card>
  );
}
