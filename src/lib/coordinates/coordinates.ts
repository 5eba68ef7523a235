/** WGS84 decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** A stored position. `accuracyM` is absent when it was typed or picked on the map. */
export interface Position extends Coordinates {
  accuracyM?: number;
}

export function areCoordinatesInRange({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Wraps a longitude into -180..180. A map reports values beyond it across the antimeridian. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** Drops digits below a centimeter, and every property but the coordinates. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}

/** Reads the `lat` and `lon` parameters of a route. Null unless both are numbers in range. */
export function parseCoordinateParameters(lat?: string, lon?: string): Coordinates | null {
  if (!lat?.trim() || !lon?.trim()) return null;
  const coordinates = { lat: Number(lat), lon: Number(lon) };
  return areCoordinatesInRange(coordinates) ? coordinates : null;
}
