import { lazy, Suspense } from 'react';

import type { MapAdapter, MapViewProps } from '@/adapters/map';

import { deviceStore } from '../device-state';

// MapLibre is large and needs a browser, so it loads only when a map is shown.
const MapLibreView = lazy(async () => ({
  default: (await import('../map/maplibre-view')).MapLibreView,
}));

function LazyMapView(props: MapViewProps) {
  return (
    <Suspense>
      <MapLibreView {...props} />
    </Suspense>
  );
}

/** Draws the app's layers with MapLibre over a generated town, with no network request. */
export function createFakeMapAdapter(): MapAdapter {
  return { isAvailable: () => deviceStore.getState().hasMapboxToken, MapView: LazyMapView };
}
