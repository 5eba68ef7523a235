import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type Bounds, fitCamera } from '@/lib/map/camera';
import {
  emptyFeatureCollection,
  type MapFeatureReference,
  type MapLayerData,
  type MapSourceId,
  mapSourceIds,
} from '@/lib/map/layer-data';

import { createMap, pressMap, queryPressableFeatures } from './create-map';
import { BaseMapControl, ZoomControls } from './map-controls';
import {
  CalloutLayer,
  type CalloutLayerProps,
  CoordinateReadout,
  GraticuleLayer,
} from './map-overlays';

export interface MapCanvasProps {
  layerData: MapLayerData;
  /** The camera follows these bounds until the user moves the map. */
  bounds: Bounds | null;
  calloutLayer?: Omit<CalloutLayerProps, 'map'>;
  onPress?: (references: MapFeatureReference[]) => void;
}

/** Added to each side of the fitted area, so that no marker lies under a control. */
const CONTROL_MARGIN = 20;

interface SourceDataProps {
  map: MapLibreMap;
  sourceId: MapSourceId;
  data: MapLayerData[MapSourceId];
}

function SourceData({ map, sourceId, data = emptyFeatureCollection }: SourceDataProps) {
  useEffect(() => {
    void map.getSource<GeoJSONSource>(sourceId)?.setData(data);
  }, [map, sourceId, data]);
  return null;
}

function useFittedCamera(map: MapLibreMap, bounds: Bounds | null): () => void {
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (!isFollowing || !bounds) return;
    const fitBounds = () => {
      const width = map.getContainer().clientWidth - 2 * CONTROL_MARGIN;
      const height = map.getContainer().clientHeight - 2 * CONTROL_MARGIN;
      // The container has no size between leaving the page and the map's removal.
      if (width > 0 && height > 0) map.jumpTo(fitCamera(bounds, { width, height }));
    };
    fitBounds();
    const subscriptions = [
      map.on('resize', fitBounds),
      map.on('movestart', (event) => event.originalEvent && setIsFollowing(false)),
      map.on('wheel', () => setIsFollowing(false)),
      map.on('click', () => setIsFollowing(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, bounds, isFollowing]);

  return () => setIsFollowing(true);
}

function MapContent({
  map,
  layerData,
  bounds,
  calloutLayer,
  onPress,
}: MapCanvasProps & { map: MapLibreMap }) {
  const followBounds = useFittedCamera(map, bounds);
  const isPressable = onPress !== undefined;
  const emitPress = useEffectEvent((references: MapFeatureReference[]) => onPress?.(references));

  useEffect(() => {
    if (!isPressable) {
      // Such a map illustrates a page, so the wheel and one finger scroll the page past it.
      map.cooperativeGestures.enable();
      return () => map.cooperativeGestures.disable();
    }
    const subscriptions = [
      map.on('click', ({ point }) => void pressMap(map, point).then(emitPress)),
      map.on('mousemove', ({ point }) => {
        const isOverFeature = queryPressableFeatures(map, point).length > 0;
        map.getCanvas().classList.toggle('cursor-pointer', isOverFeature);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, isPressable]);

  return (
    <>
      {mapSourceIds.map((sourceId) => (
        <SourceData key={sourceId} map={map} sourceId={sourceId} data={layerData[sourceId]} />
      ))}
      {calloutLayer ? <CalloutLayer map={map} {...calloutLayer} /> : null}
      <CoordinateReadout map={map} />
      <ZoomControls map={map} onFit={followBounds} />
    </>
  );
}

export function MapCanvas({
  mapboxToken,
  ...props
}: MapCanvasProps & { mapboxToken: string | null }) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current, mapboxToken);
    void newMap.once('style.load', () => setMap(newMap));
    return () => newMap.remove();
  }, [mapboxToken]);

  return (
    <>
      {map ? <GraticuleLayer map={map} /> : null}
      <div ref={containerRef} className="!absolute inset-0" />
      {map ? <MapContent map={map} {...props} /> : null}
      {map && mapboxToken ? <BaseMapControl map={map} /> : null}
    </>
  );
}
