import { useStore } from 'zustand';

import type { PositionState } from '@/services/position/position-state';

import { useServices } from './use-services';

export function usePositionStore<Slice>(selector: (state: PositionState) => Slice): Slice {
  return useStore(useServices().positionTracker.store, selector);
}
