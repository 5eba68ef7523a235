import type { ColorToken } from '@theme/tokens';
import { View } from 'react-native';

import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

interface StatTileProps {
  value: string;
  label: string;
  /** A second caption, such as the value's age. */
  detail?: string;
  color?: ColorToken;
}

/** A figure with its label. Put several in a `flex-row flex-wrap gap-2` view. */
export function StatTile({ value, label, detail, color }: StatTileProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible className="min-w-14 max-w-full grow rounded-card bg-inset px-2.5 py-2">
      <Text variant={isLargeText ? 'heading' : 'title'} color={color} isNumeric>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}
