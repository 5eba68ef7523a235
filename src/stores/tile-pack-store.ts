import { useStore } from 'zustand';

import type { TilePackState } from '@/services/map/tile-pack-library';

import { useServices } from './use-services';

export function useTilePackStore<Slice>(selector: (state: TilePackState) => Slice): Slice {
  return useStore(useServices().tilePackLibrary.store, selector);
}
