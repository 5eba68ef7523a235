import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';

import type { TilePackDownloadOptions } from '@/adapters/tile-packs';
import { type TilePackDefinition, tilePackZoomRange } from '@/lib/map/tile-packs';

/** The library sends no event for a region whose tiles are all stored already. */
export const STATUS_POLL_INTERVAL_MS = 15_000;

interface RegionStatus {
  state: number | string;
  completedResourceCount: number;
  requiredResourceCount: number;
}

/** A region that has not counted its resources yet reports 0 of 0 as complete. */
export function isRegionComplete({ state, requiredResourceCount }: RegionStatus): boolean {
  return state === OfflinePackDownloadState.Complete && requiredResourceCount > 0;
}

/** Downloads one style and its tiles as the Mapbox offline region `name`, or resumes it. */
export async function downloadRegion(
  { name, styleURL }: { name: string; styleURL: string },
  definition: TilePackDefinition,
  { onProgress, signal }: TilePackDownloadOptions,
): Promise<void> {
  const { west, south, east, north } = definition.bounds;
  const storedRegion = await offlineManager.getPack(name);
  let pollInterval: ReturnType<typeof setInterval> | undefined;

  const completion = new Promise<void>((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error(`Download of region ${name} was aborted`));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);

    function handleStatus(_region: unknown, status: RegionStatus): void {
      if (isRegionComplete(status)) resolve();
      else onProgress(status.completedResourceCount / (status.requiredResourceCount || Infinity));
    }

    function handleError(_region: unknown, { message }: { message: string }): void {
      reject(new Error(`Download of region ${name} failed: ${message}`));
    }

    async function pollStatus(): Promise<void> {
      const status = await (await offlineManager.getPack(name))?.status();
      if (status && isRegionComplete(status)) resolve();
    }

    async function startTransfer(): Promise<void> {
      if (storedRegion) {
        await offlineManager.subscribe(name, handleStatus, handleError);
        return storedRegion.resume();
      }
      const bounds: [number[], number[]] = [
        [east, north],
        [west, south],
      ];
      const options = { name, styleURL, bounds, ...tilePackZoomRange, metadata: { definition } };
      return offlineManager.createPack(options, handleStatus, handleError);
    }

    pollInterval = setInterval(() => pollStatus().catch(reject), STATUS_POLL_INTERVAL_MS);
    startTransfer().catch(reject);
  });

  try {
    await completion;
  } finally {
    clearInterval(pollInterval);
    offlineManager.unsubscribe(name);
  }
}
