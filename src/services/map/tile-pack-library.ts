import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '@/adapters/app-adapters';
import {
  estimateTilePackByteCount,
  MAXIMUM_TILE_PACK_BYTE_COUNT,
  type TilePack,
  type TilePackArea,
  type TilePackDefinition,
} from '@/lib/map/tile-packs';

export interface TilePackState {
  loadState: 'loading' | 'ready' | 'failed';
  /** Newest first, with the pack that is downloading. */
  packs: TilePack[];
  download: { packId: string; fraction: number } | null;
}

export type DownloadOutcome = 'complete' | 'canceled' | 'failed' | 'tooLarge' | 'busy';

export interface TilePackLibrary {
  store: StoreApi<TilePackState>;
  loadPacks(): Promise<void>;
  /** Downloads one pack at a time, and goes on when the user leaves the screen. Never rejects. */
  createPack(name: string, area: TilePackArea): Promise<DownloadOutcome>;
  resumePack(pack: TilePack): Promise<DownloadOutcome>;
  /** Cancels the pack's download too. Rejects if the pack could not be removed. */
  deletePack(id: string): Promise<void>;
}

interface TilePackLibraryDependencies {
  adapters: Pick<AppAdapters, 'tilePacks' | 'ids'>;
}

export function createTilePackLibrary({ adapters }: TilePackLibraryDependencies): TilePackLibrary {
  const store = createStore<TilePackState>(() => ({
    loadState: 'loading',
    packs: [],
    download: null,
  }));
  let abortController = new AbortController();

  function setPacks(packs: TilePack[]): void {
    packs.sort((first, second) => second.createdAt.localeCompare(first.createdAt));
    store.setState({ packs });
  }

  function listOtherPacks(id: string): TilePack[] {
    return store.getState().packs.filter((pack) => pack.id !== id);
  }

  /** Reads the stored packs. An unfinished pack that the adapter lacks stays, to be resumed. */
  async function loadPacks(): Promise<void> {
    try {
      const storedPacks = await adapters.tilePacks.listPacks();
      const unstoredPacks = store
        .getState()
        .packs.filter((pack) => !pack.isComplete && !storedPacks.some(({ id }) => id === pack.id));
      setPacks([...storedPacks, ...unstoredPacks]);
      store.setState({ loadState: 'ready' });
    } catch {
      store.setState({ loadState: 'failed' });
    }
  }

  async function downloadPack(definition: TilePackDefinition): Promise<DownloadOutcome> {
    if (store.getState().download) return 'busy';
    abortController = new AbortController();
    const { signal } = abortController;
    const onProgress = (fraction: number) =>
      store.setState({ download: { packId: definition.id, fraction } });

    onProgress(0);
    setPacks([
      ...listOtherPacks(definition.id),
      { ...definition, isComplete: false, byteCount: 0 },
    ]);
    try {
      await adapters.tilePacks.downloadPack(definition, { onProgress, signal });
      return 'complete';
    } catch {
      return signal.aborted ? 'canceled' : 'failed';
    } finally {
      if (!signal.aborted) await loadPacks();
      store.setState({ download: null });
    }
  }

  return {
    store,
    loadPacks,

    async createPack(name, area) {
      if (estimateTilePackByteCount(area) > MAXIMUM_TILE_PACK_BYTE_COUNT) return 'tooLarge';
      const createdAt = new Date().toISOString();
      return downloadPack({ ...area, name, id: adapters.ids.createId(), createdAt });
    },

    resumePack: ({ isComplete, byteCount, ...definition }) => downloadPack(definition),

    async deletePack(id) {
      if (store.getState().download?.packId === id) abortController.abort();
      await adapters.tilePacks.deletePack(id);
      setPacks(listOtherPacks(id));
    },
  };
}
