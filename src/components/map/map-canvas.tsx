import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { MapViewHandle, MapViewProps } from '@/adapters/map';
import { useBaseMap, useHasNetworkLink } from '@/hooks/map/use-base-map';
import { useMapCamera } from '@/hooks/map/use-map-camera';
import { useReceiver } from '@/hooks/position/use-position';
import { useThemeName } from '@/hooks/use-theme';
import {
  aimCamera,
  type Bounds,
  type Camera,
  computeViewport,
  fitCamera,
  type ViewSize,
} from '@/lib/map/camera';
import { buildOwnPositionData, type MapLayerData } from '@/lib/map/layer-data';
import { convertFixToPosition } from '@/services/position/position-state';
import { usePositionStore } from '@/stores/position-store';
import { useServices } from '@/stores/use-services';

import { MapCanvasContext, type MapCanvasHandle } from './map-canvas-context';

interface MapCanvasProps extends Pick<MapViewProps, 'onPress' | 'onLongPress'> {
  ref?: Ref<MapCanvasHandle>;
  /** Any subset of the sources. Memoize each one: a new identity is redrawn. */
  layerData: MapLayerData;
  /** The camera follows these bounds until the user moves it. Null shows the world. */
  fitBounds: Bounds | null;
  showsOwnPosition?: boolean;
  isInteractive?: boolean;
  bottomInset?: number;
  onCameraChange?: (camera: Camera) => void;
  /** Controls drawn over the map, which can call `useMapCanvas`. */
  children?: ReactNode;
}

/** A map that fills its parent. Check `adapters.map.isAvailable()` before rendering it. */
export function MapCanvas({
  ref,
  layerData,
  fitBounds,
  showsOwnPosition = false,
  isInteractive = true,
  bottomInset = 0,
  onCameraChange,
  children,
  ...pressListeners
}: MapCanvasProps) {
  const { MapView } = useServices().adapters.map;
  const themeName = useThemeName();
  const mapRef = useRef<MapViewHandle>(null);
  const [size, setSize] = useState<ViewSize | null>(null);
  const { camera, moveCamera, ...cameraListeners } = useMapCamera(mapRef, fitBounds, size);
  const { baseMap, reportFailure, reloadBaseMap } = useAvailableBaseMap();
  const ownPosition = useOwnPositionData(showsOwnPosition);

  const viewport = camera && size && computeViewport(camera, size);
  const handle: MapCanvasHandle = {
    viewport,
    showPoint(point, options = {}) {
      const zoom = Math.max(options.minimumZoom ?? 0, camera?.zoom ?? 0);
      moveCamera(aimCamera(point, zoom, options.bottomInset ?? 0));
    },
    showBounds: (bounds) => size && moveCamera(fitCamera(bounds, size)),
  };
  useImperativeHandle(ref, () => handle);

  const reportCamera = useEffectEvent((newCamera: Camera) => onCameraChange?.(newCamera));
  useEffect(() => {
    if (camera) reportCamera(camera);
  }, [camera]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    const isUnchanged = width === size?.width && height === size.height;
    if (width > 0 && height > 0 && !isUnchanged) setSize({ width, height });
  }

  return (
    <View testID="map-canvas" className="flex-1 bg-border" onLayout={handleLayout}>
      {camera && viewport ? (
        <MapCanvasContext
          value={{ ...handle, viewport, isBlank: baseMap === 'blank', reloadBaseMap }}
        >
          <MapView
            // A new map for each style: after a failed load, Mapbox does not restore the layers.
            key={`${baseMap}-${themeName}`}
            ref={mapRef}
            baseMap={baseMap}
            themeName={themeName}
            layerData={{ ...layerData, ...ownPosition }}
            initialCamera={camera}
            isInteractive={isInteractive}
            bottomInset={bottomInset}
            onInteraction={cameraListeners.handleInteraction}
            onCameraChange={cameraListeners.handleCameraChange}
            onBaseMapError={reportFailure}
            {...pressListeners}
          />
          {children ? (
            <View pointerEvents="box-none" className="absolute inset-0">
              {children}
            </View>
          ) : null}
        </MapCanvasContext>
      ) : null}
    </View>
  );
}

/** Falls back to the blank style after a failure, until something changes that may cure it. */
function useAvailableBaseMap() {
  const [chosenBaseMap] = useBaseMap();
  const attemptKey = [chosenBaseMap, useThemeName(), useHasNetworkLink()].join();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (failedAttemptKey !== null && failedAttemptKey !== attemptKey) setFailedAttemptKey(null);
  return {
    baseMap: failedAttemptKey === attemptKey ? ('blank' as const) : chosenBaseMap,
    reportFailure: () => setFailedAttemptKey(attemptKey),
    reloadBaseMap: () => setFailedAttemptKey(null),
  };
}

function useOwnPositionData(isShown: boolean): MapLayerData {
  useReceiver({ isEnabled: isShown });
  const lastFix = usePositionStore((state) => (isShown ? state.lastFix : null));
  const isStale = usePositionStore((state) => isShown && state.fix === null);
  return useMemo(
    () =>
      lastFix ? { ownPosition: buildOwnPositionData(convertFixToPosition(lastFix), isStale) } : {},
    [lastFix, isStale],
  );
}
