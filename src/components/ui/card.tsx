import { View, type ViewProps } from 'react-native';

import { mergeClasses } from './merge-classes';
import { Pressable } from './pressable';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({ onPress, className, ...props }: CardProps) {
  const cardClass = mergeClasses('rounded-card border border-border bg-surface p-3', className);
  return onPress ? (
    <Pressable onPress={() => onPress()} className={cardClass} {...props} />
  ) : (
    <View className={cardClass} {...props} />
  );
}
