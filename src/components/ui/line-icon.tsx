import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/hooks/use-text-scale';

import { Icon } from './icon';
import { MAX_TEXT_SCALE } from './text';

const LABEL_LINE_HEIGHT = 20;

/** An icon centered on the first line of the `label`-sized text beside it, at any text size. */
export function LineIcon(props: ComponentProps<typeof Icon>) {
  const textScale = Math.min(useTextScale(), MAX_TEXT_SCALE);
  return (
    <View className="justify-center" style={{ height: LABEL_LINE_HEIGHT * textScale }}>
      <Icon {...props} />
    </View>
  );
}
