import type { TilePacksAdapter } from '@/adapters/tile-packs';
import { estimateTilePackByteCount } from '@/lib/map/tile-packs';

import { deviceStore } from '../device-state';
import { readStoredTilePacks, writeStoredTilePack } from '../map/stored-tile-packs';

const STEP_COUNT = 10;
const stepDurationMs = { wifi: 200, cellular: 10_000 };

/** Records which areas the dev map may draw in airplane mode. It is slow on `cellular`. */
export function createFakeTilePacksAdapter(): TilePacksAdapter {
  return {
    listPacks: async () => readStoredTilePacks(),
    deletePack: async (id) => writeStoredTilePack(id, null),

    async downloadPack(definition, { onProgress, signal }) {
      for (let step = 1; step <= STEP_COUNT; step++) {
        const { isAirplaneMode, isStorageFull, networkType } = deviceStore.getState();
        if (isAirplaneMode || isStorageFull) throw new Error('Simulated tile download failure');
        const fraction = step / STEP_COUNT;
        const byteCount = Math.round(estimateTilePackByteCount(definition) * fraction);
        writeStoredTilePack(definition.id, {
          ...definition,
          byteCount,
          isComplete: fraction === 1,
        });
        onProgress(fraction);
        await waitUnlessAborted(stepDurationMs[networkType], signal);
      }
    },
  };
}

function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, durationMs);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}
