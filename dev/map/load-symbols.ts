import { symbolImages } from '@assets/symbols';
import { Asset } from 'expo-asset';
import type { FeatureCollection } from 'geojson';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { SYMBOL_PIXEL_RATIO } from '@/lib/icons/map-symbols';
import { clusterSymbols } from '@/lib/map/cluster-symbols';

async function loadSymbol(name: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = Asset.fromModule(symbolImages[name] ?? NaN).uri;
  await image.decode();
  return image;
}

/** Adds the bundled images that `data` names, which must happen before the map draws it. */
export async function loadSymbols(map: MapLibreMap, data: FeatureCollection): Promise<void> {
  const names = new Set<string>(
    data.features.flatMap(({ properties }) => properties?.symbolId ?? []),
  );
  if (data.features.length > 1 && names.size > 0) {
    for (const { name } of clusterSymbols) names.add(name);
  }
  const missingNames = [...names].filter((name) => !map.hasImage(name));
  await Promise.all(
    missingNames.map(async (name) => {
      const image = await loadSymbol(name);
      // The map has no style once it is removed.
      if (map.style && !map.hasImage(name))
        map.addImage(name, image, { pixelRatio: SYMBOL_PIXEL_RATIO });
    }),
  );
}
