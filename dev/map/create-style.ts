import type { ThemeName } from '@theme/tokens';
import { addProtocol, type StyleSpecification } from 'maplibre-gl';

import type { BaseMap } from '@/lib/map/base-maps';
import { emptyFeatureCollection, mapSourceIds } from '@/lib/map/layer-data';
import { clusterOptions, createBlankStyle, mapLayers } from '@/lib/map/layer-styles';

import { deviceStore } from '../device-state';
import { drawGeneratedTile, tileSize } from './generated-tile';
import { readStoredTilePacks } from './stored-tile-packs';

function isMapServerReachable(): boolean {
  const { isAirplaneMode, isMapServerDown } = deviceStore.getState();
  return !isAirplaneMode && !isMapServerDown;
}

/** Without its server a base map loads only from a tile pack, as on a phone with an empty cache. */
export function isBaseMapReachable(baseMap: BaseMap): boolean {
  return isMapServerReachable() || findTilePack(baseMap) !== undefined;
}

function findTilePack(baseMap: BaseMap) {
  return readStoredTilePacks().find((pack) => pack.isComplete && pack.baseMap === baseMap);
}

function addBaseMap(style: StyleSpecification, baseMap: BaseMap, themeName: ThemeName): void {
  const protocol = `generated-${baseMap}-${themeName}`;
  addProtocol(protocol, async ({ url }) => {
    const [zoom = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
    return { data: drawGeneratedTile({ zoom, x, y }, baseMap, themeName) };
  });
  const bounds = isMapServerReachable() ? undefined : findTilePack(baseMap)?.bounds;
  style.sources.baseMap = {
    type: 'raster',
    tiles: [`${protocol}://tiles/{z}/{x}/{y}`],
    tileSize,
    ...(bounds && { bounds: [bounds.west, bounds.south, bounds.east, bounds.north] }),
  };
  style.layers.push({
    id: 'baseMap',
    type: 'raster',
    source: 'baseMap',
    paint: { 'raster-fade-duration': 0 },
  });
}

/** Returns a generated base map under the app's own sources and layers. */
export function createStyle(baseMap: BaseMap | 'blank', themeName: ThemeName): StyleSpecification {
  const style = createBlankStyle(themeName);
  if (baseMap !== 'blank') addBaseMap(style, baseMap, themeName);
  for (const id of mapSourceIds) {
    const options = id === 'markers' ? clusterOptions : {};
    style.sources[id] = { type: 'geojson', data: emptyFeatureCollection, ...options };
  }
  style.layers.push(...mapLayers);
  return style;
}
