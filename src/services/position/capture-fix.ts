import type { StoreApi } from 'zustand/vanilla';

import type { LocationFix } from '@/adapters/location';

import type { PositionState } from './position-state';

const GOOD_ACCURACY_M = 20;
/** After this the user may have walked away from the point that they meant. */
export const REFINEMENT_TIMEOUT_MS = 20_000;

interface CaptureListeners {
  onFix: (fix: LocationFix) => void;
  onEnd: () => void;
}

/**
 * Reports the first current fix at once, so that a record can be saved without waiting. A first fix
 * is often coarse, so more accurate ones follow until one is good or the timeout passes. Returns a
 * function that cancels the capture without calling `onEnd`.
 */
export function captureFix(
  store: StoreApi<PositionState>,
  { onFix, onEnd }: CaptureListeners,
): () => void {
  let bestAccuracyM: number | null = null;
  let refinementTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelCapture(): void {
    clearTimeout(refinementTimer);
    unsubscribe();
  }

  function endCapture(): void {
    cancelCapture();
    onEnd();
  }

  function handleState({ fix }: PositionState): void {
    // The receiver stops in the background, where timers stop too: a later fix may be elsewhere.
    if (!fix) return bestAccuracyM === null ? undefined : endCapture();
    const accuracyM = fix.accuracyM ?? Infinity;
    if (bestAccuracyM !== null && accuracyM >= bestAccuracyM) return;
    bestAccuracyM = accuracyM;
    onFix(fix);
    if (accuracyM <= GOOD_ACCURACY_M) endCapture();
    else refinementTimer ??= setTimeout(endCapture, REFINEMENT_TIMEOUT_MS);
  }

  const unsubscribe = store.subscribe(handleState);
  handleState(store.getState());
  return cancelCapture;
}
