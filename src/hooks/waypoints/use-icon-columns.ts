import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/hooks/use-text-scale';

/** Fits the longest common word of a label at the default text size. */
const MIN_TILE_WIDTH = 80;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 8;

/** Returns how many icon tiles fit across the window, less `horizontalPadding` on each side. */
export function useIconColumns(horizontalPadding: number): number {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const columnCount = Math.floor((width - 2 * horizontalPadding) / (MIN_TILE_WIDTH * textScale));
  return Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, columnCount));
}
