import { useEffect, useState } from 'react';

import type { MapAdapter, MapViewProps } from '@/adapters/map';

import { MapboxView } from './mapbox/mapbox-view';
import { hasAccessToken, initializeMapbox } from './mapbox/setup';

function InitializedMapView(props: MapViewProps) {
  const [isInitialized, setIsInitialized] = useState(false);
  useEffect(() => {
    if (hasAccessToken()) void initializeMapbox().then(() => setIsInitialized(true));
  }, []);
  return isInitialized ? <MapboxView {...props} /> : null;
}

export function createNativeMapAdapter(): MapAdapter {
  return { isAvailable: hasAccessToken, MapView: InitializedMapView };
}
