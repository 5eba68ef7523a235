import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (child) =>
        child ? <View className="max-w-full grow">{child}</View> : null,
      )}
    </View>
  );
}
