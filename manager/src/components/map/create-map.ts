import 'maplibre-gl/dist/maplibre-gl.css';

import { createMapStyle } from '@manager/lib/map-style';
import {
  AttributionControl,
  type GeoJSONSource,
  Map as MapLibreMap,
  type Point,
  ScaleControl,
  setWorkerUrl,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-csp-worker.js?url';

import { SYMBOL_PIXEL_RATIO, SYMBOL_SIZE_PT } from '@/lib/icons/map-symbols';
import { worldCamera } from '@/lib/map/camera';
import type { MapFeatureReference } from '@/lib/map/layer-data';
import { pressableLayerIds } from '@/lib/map/layer-styles';
import { PRESS_RADIUS, resolvePress } from '@/lib/map/resolve-press';

// MapLibre's default worker is a blob: URL, which the content security policy forbids.
setWorkerUrl(workerUrl);

const SYMBOL_RETRY_DELAY_MS = 3000;
const symbolDirectory = '../../../../assets/symbols';
const symbolUrls = import.meta.glob<string>('../../../../assets/symbols/*.png', {
  eager: true,
  query: '?url',
  import: 'default',
});

function createTransparentSymbol(): ImageData {
  const size = SYMBOL_SIZE_PT * SYMBOL_PIXEL_RATIO;
  return new ImageData(size, size);
}

/** Loads each symbol when a marker first needs it. A failure is retried, or the marker is unseen. */
function loadSymbolsOnDemand(map: MapLibreMap): void {
  let isRemoved = false;

  async function loadSymbol(name: string, url: string) {
    try {
      const { data } = await map.loadImage(url);
      if (isRemoved) return;
      // Unlike replacing the image, this patches the drawn tiles without laying them out again.
      map.updateImage(name, data);
      map.triggerRepaint();
    } catch {
      if (!isRemoved) setTimeout(() => void loadSymbol(name, url), SYMBOL_RETRY_DELAY_MS);
    }
  }

  map.on('remove', () => (isRemoved = true));
  map.on('styleimagemissing', ({ id: name }) => {
    const url = symbolUrls[`${symbolDirectory}/${name}.png`];
    if (!url) return;
    // MapLibre logs a warning unless this handler adds an image synchronously.
    map.addImage(name, createTransparentSymbol(), { pixelRatio: SYMBOL_PIXEL_RATIO });
    void loadSymbol(name, url);
  });
}

/** Throws when the browser has no WebGL. */
export function createMap(container: HTMLElement, mapboxToken: string | null): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: createMapStyle(mapboxToken),
    center: worldCamera.center,
    zoom: worldCamera.zoom,
    maxZoom: 20,
    fadeDuration: 0,
    // North stays up, which the graticule relies on.
    dragRotate: false,
    maxPitch: 0,
    attributionControl: false,
    // Mapbox checks a token's URL restriction against the referrer.
    transformRequest: (url) => ({ url, referrerPolicy: 'strict-origin' }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  if (mapboxToken) map.addControl(new AttributionControl({ compact: false }));
  map.addControl(new ScaleControl({ unit: 'metric' }), 'bottom-left');
  loadSymbolsOnDemand(map);
  return map;
}

export function queryPressableFeatures(map: MapLibreMap, { x, y }: Point) {
  return map.queryRenderedFeatures(
    [
      [x - PRESS_RADIUS, y - PRESS_RADIUS],
      [x + PRESS_RADIUS, y + PRESS_RADIUS],
    ],
    { layers: pressableLayerIds },
  );
}

/** Returns the records at `point`. A cluster there is zoomed into, and gives none. */
export async function pressMap(map: MapLibreMap, point: Point): Promise<MapFeatureReference[]> {
  const target = resolvePress(queryPressableFeatures(map, point));
  if (target.type === 'features') return target.references;
  const zoom = await map
    .getSource<GeoJSONSource>('markers')
    ?.getClusterExpansionZoom(target.feature.properties?.cluster_id);
  map.easeTo({ center: map.unproject(point), zoom });
  return [];
}
