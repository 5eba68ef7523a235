import { symbolImages } from '@assets/symbols';
import { Camera, Images, type MapState, MapView, type ShapeSource } from '@rnmapbox/maps';
import type { Feature, Point, Position } from 'geojson';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/adapters/map';
import { type Coordinates, wrapLongitude } from '@/lib/coordinates/coordinates';
import { type Camera as MapCamera, MAXIMUM_ZOOM } from '@/lib/map/camera';
import { emptyFeatureCollection, mapSourceIds } from '@/lib/map/layer-data';
import { createBlankStyle, pressableLayerIds } from '@/lib/map/layer-styles';
import { PRESS_RADIUS, resolvePress } from '@/lib/map/resolve-press';

import { MapSource } from './map-source';
import { styleUrls } from './setup';

/** Markers are drawn only on a loaded style, so a style that hangs must not hold them back. */
export const STYLE_TIMEOUT_MS = 8000;
const CAMERA_ANIMATION_MS = 400;
const LOGO_WIDTH = 96;

type PressEvent = Feature<Point, { screenPointX: number; screenPointY: number }>;

function convertPosition([lon = 0, lat = 0]: Position): Coordinates {
  return { lat, lon: wrapLongitude(lon) };
}

function createCameraStop({ center, zoom }: MapCamera) {
  return { centerCoordinate: [center.lon, center.lat], zoomLevel: zoom };
}

/** Must be mounted only after `initializeMapbox`. */
export function MapboxView({ ref, baseMap, layerData, bottomInset, ...props }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);
  const markerSourceRef = useRef<ShapeSource>(null);
  const [initialStop] = useState(() => createCameraStop(props.initialCamera));
  const [targetCamera, setTargetCamera] = useState<MapCamera | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isAwaitingStyle = !isLoaded && baseMap !== 'blank';
  const reportBaseMapError = useEffectEvent(props.onBaseMapError);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => setTargetCamera({ ...camera }) }), []);

  useEffect(() => {
    if (!isLoaded || !targetCamera) return;
    cameraRef.current?.setCamera({
      ...createCameraStop(targetCamera),
      animationMode: 'easeTo',
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, [isLoaded, targetCamera]);

  useEffect(() => {
    if (!isAwaitingStyle) return undefined;
    const timer = setTimeout(() => reportBaseMapError(), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingStyle]);

  // The same event reports each missing tile of a loaded style, which is no reason to replace it.
  function handleLoadingError() {
    if (isAwaitingStyle) props.onBaseMapError();
  }

  // Before the style loads, the map reports its default camera and not ours.
  function handleCameraChange({ properties }: MapState) {
    if (!isLoaded) return;
    props.onCameraChange({ center: convertPosition(properties.center), zoom: properties.zoom });
  }

  async function handlePress({ geometry, properties }: PressEvent) {
    const { screenPointX: x, screenPointY: y } = properties;
    const result = await mapRef.current?.queryRenderedFeaturesInRect(
      [y - PRESS_RADIUS, x - PRESS_RADIUS, y + PRESS_RADIUS, x + PRESS_RADIUS],
      [],
      pressableLayerIds,
    );
    const target = resolvePress(result?.features ?? []);
    if (target.type === 'features') return props.onPress?.(target.references);
    const zoom = await markerSourceRef.current?.getClusterExpansionZoom(target.feature);
    if (zoom) setTargetCamera({ center: convertPosition(geometry.coordinates), zoom });
  }

  return (
    <View
      className="flex-1"
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
      onTouchStart={props.onInteraction}
    >
      <MapView
        ref={mapRef}
        style={{ flex: 1 }}
        {...(baseMap === 'blank'
          ? { styleJSON: JSON.stringify(createBlankStyle(props.themeName)) }
          : { styleURL: styleUrls[baseMap][props.themeName] })}
        projection="mercator"
        // A SurfaceView ignores the clipping and opacity of the sheets and cards that hold a map.
        surfaceView={false}
        requestDisallowInterceptTouchEvent
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ bottom: bottomInset + 8, left: 8 }}
        attributionPosition={{ bottom: bottomInset + 8, left: LOGO_WIDTH }}
        onDidFinishLoadingStyle={() => setIsLoaded(true)}
        onDidFinishLoadingMap={() => setIsLoaded(true)}
        onMapLoadingError={handleLoadingError}
        onCameraChanged={handleCameraChange}
        // A query fails while the layers are being added. The tap then does nothing.
        onPress={(event) => handlePress(event).catch(() => undefined)}
        onLongPress={({ geometry }) => props.onLongPress?.(convertPosition(geometry.coordinates))}
      >
        <Camera ref={cameraRef} defaultSettings={initialStop} maxZoomLevel={MAXIMUM_ZOOM} />
        <Images images={symbolImages} />
        {mapSourceIds.map((id) => (
          <MapSource
            key={id}
            ref={id === 'markers' ? markerSourceRef : undefined}
            id={id}
            shape={layerData[id] ?? emptyFeatureCollection}
          />
        ))}
      </MapView>
    </View>
  );
}
