import { createContext, use } from 'react';

import type { Coordinates } from '@/lib/coordinates/coordinates';
import type { Bounds, Viewport } from '@/lib/map/camera';

export interface MapCanvasHandle {
  /** Null until the canvas has a size. */
  viewport: Viewport | null;
  /** Centers `point` in the part of the map above `bottomInset`, at `minimumZoom` or closer. */
  showPoint(point: Coordinates, options?: { minimumZoom?: number; bottomInset?: number }): void;
  showBounds(bounds: Bounds): void;
}

export interface MapCanvasState extends MapCanvasHandle {
  viewport: Viewport;
  /** The chosen base map could not load, and the blank style stands in. */
  isBlank: boolean;
  reloadBaseMap(): void;
}

export const MapCanvasContext = createContext<MapCanvasState | null>(null);

/** For the controls over a `MapCanvas`. They render on each camera move, and the screen does not. */
export function useMapCanvas(): MapCanvasState {
  const state = use(MapCanvasContext);
  if (!state) throw new Error('useMapCanvas was called outside MapCanvas');
  return state;
}
