import type { MapAdapter } from '@/adapters/map';

import { deviceStore } from '../device-state';
import { MapLibreView } from '../map/maplibre-view';

/** Draws the app's layers with MapLibre over a generated town, with no network request. */
export function createFakeMapAdapter(): MapAdapter {
  return { isAvailable: () => deviceStore.getState().hasMapboxToken, MapView: MapLibreView };
}
