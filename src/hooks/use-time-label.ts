import { formatTime, type Instant } from '@/lib/time';

import { useDayLabel } from './use-day-label';

/** Returns a function that names an instant: "Today 14:32" or "13 APR 14:32". */
export function useTimeLabel(): (instant: Instant) => string {
  const getDayLabel = useDayLabel();
  return (instant) => `${getDayLabel(instant)} ${formatTime(instant)}`;
}
