import { useTextScale } from '@/hooks/use-text-scale';

const MAX_REGULAR_TEXT_SCALE = 1.3;

/** True when the user's text size needs a screen's stacked or shortened layout. */
export function useIsLargeText(): boolean {
  return useTextScale() > MAX_REGULAR_TEXT_SCALE;
}
