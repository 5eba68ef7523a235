import type { ColorToken } from '@theme/tokens';
import { View } from 'react-native';

import { Text } from './text';

interface StatTileProps {
  value: string;
  label: string;
  /** A second caption, such as the value's age. */
  detail?: string;
  color?: ColorToken;
}

/** A figure with its label. Put several in a `flex-row flex-wrap gap-2` view. */
export function StatTile({ value, label, detail, color }: StatTileProps) {
  return (
    <View accessible className="min-w-20 max-w-full grow rounded-card bg-inset px-3 py-2">
      <Text variant="title" color={color} isNumeric>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}
