import type { Coordinates } from '@/lib/coordinates/coordinates';
import { computeDistanceM } from '@/lib/coordinates/geodesic';
import { byteSymbols } from '@/lib/text';
import type { Language } from '@/translations/languages';

import type { BaseMap } from './base-maps';
import { type Bounds, isWithinBounds, projectLatitude } from './camera';

export interface TilePackArea {
  baseMap: BaseMap;
  bounds: Bounds;
}

export interface TilePackDefinition extends TilePackArea {
  id: string;
  name: string;
  createdAt: string;
}

export interface TilePack extends TilePackDefinition {
  isComplete: boolean;
  byteCount: number;
}

/** Mapbox's vector tiles end at zoom level 16, and the map enlarges them beyond it. */
export const tilePackZoomRange = { minZoom: 0, maxZoom: 16 };
export const MAXIMUM_TILE_PACK_BYTE_COUNT = 500_000_000;
export const MAXIMUM_TILE_PACK_NAME_LENGTH = 60;

// Assumed averages for a built-up area. The base covers the style, its fonts, and the low zoom
// levels, which Mapbox delivers in batches that are far wider than the area.
const sizeModels: Record<BaseMap, { baseByteCount: number; tileByteCount: number }> = {
  street: { baseByteCount: 25_000_000, tileByteCount: 25_000 },
  satellite: { baseByteCount: 45_000_000, tileByteCount: 120_000 },
};

function countTiles({ west, south, east, north }: Bounds, zoom: number): number {
  const getIndex = (fraction: number) => Math.floor(fraction * 2 ** zoom);
  const columnCount = getIndex((east + 180) / 360) - getIndex((west + 180) / 360) + 1;
  const rowCount = getIndex(projectLatitude(south)) - getIndex(projectLatitude(north)) + 1;
  return columnCount * rowCount;
}

export function estimateTilePackByteCount({ baseMap, bounds }: TilePackArea): number {
  const { baseByteCount, tileByteCount } = sizeModels[baseMap];
  let tileCount = 0;
  for (let zoom = tilePackZoomRange.minZoom; zoom <= tilePackZoomRange.maxZoom; zoom++) {
    tileCount += countTiles(bounds, zoom);
  }
  return baseByteCount + tileCount * tileByteCount;
}

/** Returns `≈ 30 MB`, rounded up to 5 MB since it is a rough figure, or `> 500 MB` past the limit. */
export function formatEstimate(byteCount: number, language: Language): string {
  const unit = `M${byteSymbols[language]}`;
  if (byteCount > MAXIMUM_TILE_PACK_BYTE_COUNT) {
    return `> ${MAXIMUM_TILE_PACK_BYTE_COUNT / 1e6} ${unit}`;
  }
  return `≈ ${Math.ceil(byteCount / 5e6) * 5} ${unit}`;
}

/** Returns the width and height of an area, such as `1.2 × 2.4 km`. */
export function formatAreaSize({ west, south, east, north }: Bounds, language: Language): string {
  const lat = (south + north) / 2;
  // One degree at a time, since the geodesic across a wide box leaves its parallel.
  const widthM = computeDistanceM({ lat, lon: 0 }, { lat, lon: 1 }) * (east - west);
  const heightM = computeDistanceM({ lat: south, lon: 0 }, { lat: north, lon: 0 });
  const kilometers = new Intl.NumberFormat(language, { maximumSignificantDigits: 2 });
  return `${kilometers.format(widthM / 1000)} × ${kilometers.format(heightM / 1000)} km`;
}

export function isCoveredByTilePack(
  packs: readonly TilePack[],
  baseMap: BaseMap,
  point: Coordinates,
): boolean {
  return packs.some(
    (pack) => pack.isComplete && pack.baseMap === baseMap && isWithinBounds(point, pack.bounds),
  );
}
