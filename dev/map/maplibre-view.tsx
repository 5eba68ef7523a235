import type { FeatureCollection } from 'geojson';
import { type GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { MapViewProps } from '@/adapters/map';
import { type Camera, MAXIMUM_ZOOM } from '@/lib/map/camera';
import { emptyFeatureCollection, type MapSourceId, mapSourceIds } from '@/lib/map/layer-data';

import { createStyle, isBaseMapReachable } from './create-style';
import { listenForPresses } from './listen-for-presses';
import { loadSymbols } from './load-symbols';

/** The element of a loaded dev map. Playwright queries what is drawn through `map`. */
export type MapElement = HTMLDivElement & { map?: MapLibreMap };

function convertCamera({ center, zoom }: Camera) {
  return { center: { lat: center.lat, lng: center.lon }, zoom };
}

export function MapLibreView({ ref, ...props }: MapViewProps) {
  const elementRef = useRef<MapElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => mapRef.current?.easeTo({ ...convertCamera(camera), duration: 300 }),
  }));

  useEffect(() => {
    const element = elementRef.current;
    const { baseMap, themeName, initialCamera, isInteractive, onBaseMapError } = getProps();
    if (baseMap !== 'blank' && !isBaseMapReachable(baseMap)) return onBaseMapError();
    if (!element) return undefined;

    const map = new MapLibreMap({
      container: element,
      style: createStyle(baseMap, themeName),
      ...convertCamera(initialCamera),
      maxZoom: MAXIMUM_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      interactive: isInteractive,
      attributionControl: false,
      fadeDuration: 0,
    });
    mapRef.current = map;
    map.touchZoomRotate.disableRotation();
    map.getCanvas().style.position = 'absolute';
    map.on('move', () => {
      const { lat, lng } = map.getCenter().wrap();
      getProps().onCameraChange({ center: { lat, lon: lng }, zoom: map.getZoom() });
    });
    map.on('style.load', () => {
      listenForPresses(map, {
        onInteraction: () => getProps().onInteraction(),
        onPress: (features) => getProps().onPress?.(features),
        onLongPress: (coordinates) => getProps().onLongPress?.(coordinates),
      });
      element.map = map;
      setLoadedMap(map);
    });
    return () => map.remove();
  }, []);

  return (
    <div
      ref={elementRef}
      data-testid="map"
      data-base-map={props.baseMap}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'hidden',
        touchAction: 'none',
        pointerEvents: props.isInteractive ? 'auto' : 'none',
      }}
    >
      {loadedMap
        ? mapSourceIds.map((id) => (
            <SourceData
              key={id}
              map={loadedMap}
              id={id}
              data={props.layerData[id] ?? emptyFeatureCollection}
            />
          ))
        : null}
    </div>
  );
}

interface SourceDataProps {
  map: MapLibreMap;
  id: MapSourceId;
  data: FeatureCollection;
}

/** Renders a hidden element until the map has the data, which Playwright waits out. */
function SourceData({ map, id, data }: SourceDataProps) {
  const [drawnData, setDrawnData] = useState(emptyFeatureCollection);
  useEffect(() => {
    let isCurrent = true;
    void loadSymbols(map, data).then(() => {
      if (!isCurrent) return;
      map.getSource<GeoJSONSource>(id)?.setData(data);
      setDrawnData(data);
    });
    return () => {
      isCurrent = false;
    };
  }, [map, id, data]);
  return data === drawnData ? null : <span hidden data-pending-source={id} />;
}
