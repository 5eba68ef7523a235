import { offlineManager } from '@rnmapbox/maps';

import type { TilePacksAdapter } from '@/adapters/tile-packs';
import type { TilePack, TilePackDefinition } from '@/lib/map/tile-packs';

import { downloadRegion, isRegionComplete } from './mapbox/download-region';
import { hasAccessToken, initializeMapbox, styleUrls } from './mapbox/setup';

/**
 * A pack is one Mapbox region for each style of its base map, so that it also opens offline after a
 * change of theme. The regions share their tiles.
 */
function planRegions({ id, baseMap }: TilePackDefinition): { name: string; styleURL: string }[] {
  const uniqueStyleUrls = [...new Set(Object.values(styleUrls[baseMap]))];
  return uniqueStyleUrls.map((styleURL, index) => ({ name: `${id}-${index}`, styleURL }));
}

async function listRegions() {
  await initializeMapbox();
  return (await offlineManager.getPacks()).map((region) => {
    const definition: TilePackDefinition = region.metadata.definition;
    return { region, definition };
  });
}

async function listPacks(): Promise<TilePack[]> {
  if (!hasAccessToken()) return [];
  const regions = await Promise.all(
    (await listRegions()).map(async ({ region, definition }) => ({
      definition,
      // The library keeps a region that failed before the store recorded it, without a status.
      status: await region.status().catch(() => null),
    })),
  );
  const definitionsById = new Map(regions.map(({ definition }) => [definition.id, definition]));
  return [...definitionsById.values()].map((definition) => {
    const statuses = regions.flatMap((region) =>
      region.definition.id === definition.id && region.status ? [region.status] : [],
    );
    return {
      ...definition,
      isComplete: statuses.filter(isRegionComplete).length === planRegions(definition).length,
      byteCount: Math.max(0, ...statuses.map((status) => status.completedResourceSize)),
    };
  });
}

export function createNativeTilePacksAdapter(): TilePacksAdapter {
  return {
    listPacks,

    async downloadPack(definition, { onProgress, signal }) {
      await initializeMapbox();
      for (const [index, region] of planRegions(definition).entries()) {
        // The first region brings the tiles; the others add only a style.
        const reportProgress = (fraction: number) => onProgress(index === 0 ? fraction : 1);
        await downloadRegion(region, definition, { onProgress: reportProgress, signal });
      }
    },

    async deletePack(id) {
      for (const { region, definition } of await listRegions()) {
        if (definition.id === id) await offlineManager.deletePack(region.name);
      }
    },
  };
}
