import { useEffect, useEffectEvent, useState } from 'react';

import type { LocationFix } from '@/adapters/location';
import { captureFix } from '@/services/position/capture-fix';
import { useServices } from '@/stores/use-services';

import { useReceiver } from './use-position';

interface FixCapture {
  isCapturing: boolean;
  startCapture: () => void;
  cancelCapture: () => void;
}

/** Calls `onFix` with the first current fix, and with more accurate ones that follow it closely. */
export function useFixCapture(
  startsOnMount: boolean,
  onFix: (fix: LocationFix) => void,
): FixCapture {
  const { store } = useServices().positionTracker;
  const [isCapturing, setIsCapturing] = useState(startsOnMount);
  const handleFix = useEffectEvent(onFix);
  useReceiver({ isEnabled: isCapturing, mayPrompt: true });

  useEffect(() => {
    if (!isCapturing) return undefined;
    return captureFix(store, {
      onFix: (fix) => handleFix(fix),
      onEnd: () => setIsCapturing(false),
    });
  }, [store, isCapturing]);

  return {
    isCapturing,
    startCapture: () => setIsCapturing(true),
    cancelCapture: () => setIsCapturing(false),
  };
}
