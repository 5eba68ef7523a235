import { type Coordinates, wrapLongitude } from '@/lib/coordinates/coordinates';
import { computeDestination } from '@/lib/coordinates/geodesic';

/** `east` exceeds 180 when the box crosses the antimeridian, so that `west <= east` holds. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Camera {
  center: Coordinates;
  /** Web Mercator zoom level with 512-point tiles. */
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** Shows a few city blocks. */
export const STREET_ZOOM = 16;
export const MAXIMUM_ZOOM = 20;
export const worldCamera: Camera = { center: { lat: 20, lon: 10 }, zoom: 0.5 };

const TILE_SIZE = 512;
const MAXIMUM_MERCATOR_LAT = 85.051129;
const MAXIMUM_FIT_ZOOM = 17;
/** Keeps fitted markers clear of the edges and of the controls along them. */
const FIT_PADDING = 64;

/** Returns the Web Mercator y of a latitude: 0 at the north edge, 1 at the south edge. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAXIMUM_MERCATOR_LAT, Math.min(MAXIMUM_MERCATOR_LAT, lat));
  return 0.5 - Math.atanh(Math.sin((clampedLat * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

/** Returns the box around `points`, or null when there are none. */
export function computeBounds(points: readonly Coordinates[]): Bounds | null {
  const [first] = points;
  if (!first) return null;
  const bounds = { west: first.lon, south: first.lat, east: first.lon, north: first.lat };
  for (const { lat, lon } of points) {
    const continuousLon = first.lon + wrapLongitude(lon - first.lon);
    bounds.west = Math.min(bounds.west, continuousLon);
    bounds.east = Math.max(bounds.east, continuousLon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  const shift = bounds.west < -180 ? 360 : 0;
  return { ...bounds, west: bounds.west + shift, east: bounds.east + shift };
}

/** Returns the point that a map draws in the middle of `bounds`. */
export function computeCenter({ west, south, east, north }: Bounds): Coordinates {
  return {
    lat: unprojectLatitude((projectLatitude(north) + projectLatitude(south)) / 2),
    lon: wrapLongitude((west + east) / 2),
  };
}

/** Returns the closest camera that shows all of `bounds` in a view of `size` points. */
export function fitCamera(bounds: Bounds, size: ViewSize): Camera {
  const [northY, southY] = [projectLatitude(bounds.north), projectLatitude(bounds.south)];
  const padding = Math.min(FIT_PADDING, size.width / 6, size.height / 6);
  const scale = Math.min(
    (size.width - 2 * padding) / (((bounds.east - bounds.west) / 360) * TILE_SIZE),
    (size.height - 2 * padding) / ((southY - northY) * TILE_SIZE),
  );
  return {
    center: computeCenter(bounds),
    zoom: Math.max(0, Math.min(MAXIMUM_FIT_ZOOM, Math.log2(scale))),
  };
}

/** Returns the box that holds the circle of `radiusM` around `center`. */
export function computeBoundsAround(center: Coordinates, radiusM: number): Bounds | null {
  return computeBounds(
    [0, 90, 180, 270].map((bearing) => computeDestination(center, bearing, radiusM)),
  );
}

/** Returns what a north-up, flat map of `size` points shows from `camera`. */
export function computeViewport(camera: Camera, size: ViewSize): Viewport {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const centerY = projectLatitude(camera.center.lat);
  const halfHeight = size.height / 2 / worldSize;
  const lonSpan = Math.min(360, (size.width / worldSize) * 360);
  const west = wrapLongitude(camera.center.lon - lonSpan / 2);
  const bounds = {
    west,
    east: west + lonSpan,
    north: unprojectLatitude(Math.max(0, centerY - halfHeight)),
    south: unprojectLatitude(Math.min(1, centerY + halfHeight)),
  };
  return { ...camera, bounds };
}

export function isWithinBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  const continuousLon = lon < bounds.west ? lon + 360 : lon;
  return lat >= bounds.south && lat <= bounds.north && continuousLon <= bounds.east;
}

/** Returns the camera that centers `point` in the part of the view above `bottomInset` points. */
export function aimCamera(point: Coordinates, zoom: number, bottomInset: number): Camera {
  if (bottomInset === 0) return { center: { lat: point.lat, lon: point.lon }, zoom };
  const centerY = projectLatitude(point.lat) + bottomInset / 2 / (TILE_SIZE * 2 ** zoom);
  return { center: { lat: unprojectLatitude(centerY), lon: point.lon }, zoom };
}
