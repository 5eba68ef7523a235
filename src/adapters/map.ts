import type { ComponentType, Ref } from 'react';

import type { Coordinates } from '@/lib/coordinates/coordinates';
import type { BaseMap } from '@/lib/map/base-maps';
import type { Camera } from '@/lib/map/camera';
import type { MapFeatureReference, MapLayerData } from '@/lib/map/layer-data';

export interface MapViewHandle {
  /** Animates to `camera`, as soon as the map has loaded. */
  moveCamera(camera: Camera): void;
}

/** `baseMap`, `themeName`, `initialCamera` and `isInteractive` are read on mount only. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** `blank` is the bundled style, which needs no network. */
  baseMap: BaseMap | 'blank';
  themeName: 'light' | 'dark';
  layerData: MapLayerData;
  initialCamera: Camera;
  /** False turns gestures off, for a preview inside a scroll view. */
  isInteractive: boolean;
  /** Points at the bottom that other views cover. The attribution is drawn above them. */
  bottomInset: number;
  /** Receives the features under a tap. A tap on a cluster zooms in instead. */
  onPress?: (features: MapFeatureReference[]) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  /** Called when the user starts any gesture. */
  onInteraction: () => void;
  /** Called on every frame of a camera movement. */
  onCameraChange: (camera: Camera) => void;
  /** The style of `baseMap` is neither stored on the phone nor reachable. */
  onBaseMapError: () => void;
}

export interface MapAdapter {
  /** False in a build without a Mapbox token, where `MapView` must not be mounted. */
  isAvailable(): boolean;
  /** Fills its parent. The map stays north-up and flat. */
  MapView: ComponentType<MapViewProps>;
}
