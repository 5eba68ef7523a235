import { wrapLongitude } from '@/lib/coordinates/coordinates';

import type { LinePosition } from './track-points';

const METERS_PER_DEGREE = 111_320;

/** Metres east (`x`) and north (`y`) of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

/**
 * Returns an equirectangular projection around `origin`, which is accurate enough to draw or
 * simplify a track. It takes the shorter way round, so a track may cross the antimeridian.
 */
export function createLocalProjection([originLon, originLat]: LinePosition): (
  position: LinePosition,
) => PlanePoint {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((originLat * Math.PI) / 180);
  return (position) => ({
    x: wrapLongitude(position[0] - originLon) * metersPerLonDegree,
    y: (position[1] - originLat) * METERS_PER_DEGREE,
  });
}
