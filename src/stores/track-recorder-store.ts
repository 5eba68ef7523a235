import { useStore } from 'zustand';

import type { TrackRecorderState } from '@/services/tracks/track-recorder';

import { useServices } from './use-services';

export function useTrackRecorderStore<Value>(
  selector: (state: TrackRecorderState) => Value,
): Value {
  return useStore(useServices().trackRecorder.store, selector);
}
