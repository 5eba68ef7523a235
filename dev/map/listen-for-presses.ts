import type { GeoJSONSource, Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { MapViewProps } from '@/adapters/map';
import { pressableLayerIds } from '@/lib/map/layer-styles';
import { PRESS_RADIUS, resolvePress } from '@/lib/map/resolve-press';

const LONG_PRESS_MS = 500;

type PressListeners = Pick<MapViewProps, 'onPress' | 'onLongPress' | 'onInteraction'>;

/** Gives MapLibre the tap and long-press gestures of the phone's map. */
export function listenForPresses(map: MapLibreMap, listeners: PressListeners): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function cancelLongPress(): void {
    clearTimeout(longPressTimer);
  }

  function handlePressStart({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    listeners.onInteraction();
    cancelLongPress();
    wasLongPress = false;
    longPressTimer = setTimeout(() => {
      wasLongPress = true;
      listeners.onLongPress?.({ lat: lngLat.lat, lon: lngLat.wrap().lng });
    }, LONG_PRESS_MS);
  }

  async function handleClick({ point, lngLat }: MapMouseEvent): Promise<void> {
    if (wasLongPress) return;
    const features = map.queryRenderedFeatures(
      [
        [point.x - PRESS_RADIUS, point.y - PRESS_RADIUS],
        [point.x + PRESS_RADIUS, point.y + PRESS_RADIUS],
      ],
      { layers: pressableLayerIds },
    );
    const target = resolvePress(features);
    if (target.type === 'features') return listeners.onPress?.(target.references);
    const source = map.getSource<GeoJSONSource>('markers');
    const zoom = await source?.getClusterExpansionZoom(target.feature.properties?.cluster_id);
    map.easeTo({ center: lngLat, zoom });
  }

  map.on('mousedown', handlePressStart);
  map.on('touchstart', handlePressStart);
  map.on('wheel', listeners.onInteraction);
  map.on('click', handleClick);
  for (const eventType of [
    'mouseup',
    'touchend',
    'touchcancel',
    'dragstart',
    'zoomstart',
    'remove',
  ]) {
    map.on(eventType, cancelLongPress);
  }
}
