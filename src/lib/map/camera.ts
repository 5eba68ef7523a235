import { type Coordinates, wrapLongitude } from '@/lib/coordinates/coordinates';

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

/** Shows a few city blocks. */
export const streetZoom = 16;
export const worldCamera: Camera = { center: { lat: 20, lon: 10 }, zoom: 0.5 };

const tileSize = 512;
const maximumMercatorLat = 85.051129;
const maximumFitZoom = 17;
/** Keeps fitted markers clear of the edges and of the controls along them. */
const fitPadding = 64;

/** Returns the Web Mercator y of a latitude: 0 at the north edge, 1 at the south edge. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-maximumMercatorLat, Math.min(maximumMercatorLat, lat));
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

/** Returns the closest camera that shows all of `bounds` in a view of `size` points. */
export function fitCamera(bounds: Bounds, size: { width: number; height: number }): Camera {
  const [northY, southY] = [projectLatitude(bounds.north), projectLatitude(bounds.south)];
  const padding = Math.min(fitPadding, size.width / 6, size.height / 6);
  const scale = Math.min(
    (size.width - 2 * padding) / (((bounds.east - bounds.west) / 360) * tileSize),
    (size.height - 2 * padding) / ((southY - northY) * tileSize),
  );
  return {
    center: {
      lat: unprojectLatitude((northY + southY) / 2),
      lon: wrapLongitude((bounds.west + bounds.east) / 2),
    },
    zoom: Math.max(0, Math.min(maximumFitZoom, Math.log2(scale))),
  };
}
