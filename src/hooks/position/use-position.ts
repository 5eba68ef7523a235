import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Position } from '@/lib/coordinates/coordinates';
import { usePositionStore } from '@/stores/position-store';
import { useServices } from '@/stores/use-services';

interface ReceiverOptions {
  isEnabled?: boolean;
  /** Shows the permission prompt if the user has not answered it yet. */
  mayPrompt?: boolean;
}

/** Runs the receiver while the screen is focused. Read the result with `usePositionStore`. */
export function useReceiver({ isEnabled = true, mayPrompt = false }: ReceiverOptions = {}): void {
  const { positionTracker } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      if (mayPrompt) void positionTracker.requestPermission();
      return positionTracker.acquireReceiver();
    }, [positionTracker, isEnabled, mayPrompt]),
  );
}

/** Returns the current position in steps of 5 m, for distances and bearings. Never prompts. */
export function useOwnPosition(): Position | null {
  useReceiver();
  return usePositionStore((state) => state.steadyPosition);
}
