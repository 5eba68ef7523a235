import { Geodesic } from 'geographiclib-geodesic';

import type { Coordinates } from './coordinates';

/** Returns the length of the WGS84 geodesic between two points. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  return Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.DISTANCE).s12 ?? NaN;
}

/** Returns the initial bearing in degrees clockwise from true north, in [0, 360). */
export function computeBearing(from: Coordinates, to: Coordinates): number {
  const { azi1 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.AZIMUTH);
  return ((azi1 ?? NaN) + 360) % 360;
}

/** Returns the point `distanceM` from `from` along the geodesic that starts at `bearing`. */
export function computeDestination(
  from: Coordinates,
  bearing: number,
  distanceM: number,
): Coordinates {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(from.lat, from.lon, bearing, distanceM);
  return { lat: lat2 ?? NaN, lon: lon2 ?? NaN };
}
