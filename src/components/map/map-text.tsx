import type { ComponentProps } from 'react';

import { Text } from '@/components/ui/text';

const MAX_MAP_TEXT_SCALE = 1.4;

/** Text that floats over the map. It grows less than other text, to keep the map in view. */
export function MapText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE} {...props} />;
}
