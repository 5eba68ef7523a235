import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';

import type { MapViewHandle } from '@/adapters/map';
import { type Bounds, type Camera, fitCamera, type ViewSize, worldCamera } from '@/lib/map/camera';

/** A map reports its camera on every frame, and the readout needs far fewer. */
const CAMERA_UPDATE_INTERVAL_MS = 100;

interface MapCamera {
  /** Null until the view has a size. */
  camera: Camera | null;
  moveCamera: (camera: Camera) => void;
  handleInteraction: () => void;
  handleCameraChange: (camera: Camera) => void;
}

/** Keeps the camera on `fitBounds` until the user or `moveCamera` takes it elsewhere. */
export function useMapCamera(
  mapRef: RefObject<MapViewHandle | null>,
  fitBounds: Bounds | null | undefined,
  size: ViewSize | null,
): MapCamera {
  const [freeCamera, setFreeCamera] = useState<Camera | null>(null);
  const latestCamera = useRef<Camera | null>(null);
  const updateTimer = useRef<ReturnType<typeof setTimeout> | null>(null);

  // A caller may pass a new object with the same edges on every render.
  const { west = NaN, south = NaN, east = NaN, north = NaN } = fitBounds ?? {};
  const fittedCamera = useMemo(() => {
    if (!size) return null;
    return Number.isNaN(west) ? worldCamera : fitCamera({ west, south, east, north }, size);
  }, [west, south, east, north, size]);

  useEffect(() => {
    if (!freeCamera && fittedCamera) mapRef.current?.moveCamera(fittedCamera);
  }, [mapRef, freeCamera, fittedCamera]);

  return {
    camera: freeCamera ?? fittedCamera,

    moveCamera(camera) {
      latestCamera.current = camera;
      setFreeCamera(camera);
      mapRef.current?.moveCamera(camera);
    },

    handleInteraction: () =>
      setFreeCamera((camera) => camera ?? latestCamera.current ?? fittedCamera),

    handleCameraChange(camera) {
      latestCamera.current = camera;
      updateTimer.current ??= setTimeout(() => {
        updateTimer.current = null;
        setFreeCamera((previousCamera) => previousCamera && latestCamera.current);
      }, CAMERA_UPDATE_INTERVAL_MS);
    },
  };
}
