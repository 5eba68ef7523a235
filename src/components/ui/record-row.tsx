import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/hooks/use-text-scale';

import { Text } from './text';

const MIN_TEXT_WIDTH = 144;

interface RecordRowProps {
  /** An `IconTile`, a `CategoryBadge` or a waypoint icon. */
  leading: ReactNode;
  title: string;
  /** Caption lines under the title. Empty ones are skipped. */
  details?: (string | null | undefined)[];
  /** A `StatusBadge`, which moves under the text when the row is too narrow for both. */
  trailing?: ReactNode;
}

/** The content of a record's card in a list. */
export function RecordRow({ leading, title, details = [], trailing }: RecordRowProps) {
  const textScale = useTextScale();
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * textScale }}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {details.filter(Boolean).map((detail, index) => (
            <Text key={index} variant="caption" numberOfLines={3}>
              {detail}
            </Text>
          ))}
        </View>
        {trailing}
      </View>
    </View>
  );
}
