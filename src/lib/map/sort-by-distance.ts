import type { Coordinates } from '@/lib/coordinates/coordinates';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine of the angle between two points, which grows with their distance. */
function computeHaversine(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const latFactor = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return latTerm + latFactor * lonTerm;
}

/** Sorts nearest first, on a sphere: a geodesic for each of thousands of points is too slow. */
export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): Point[] {
  return points
    .map((point) => ({ point, haversine: computeHaversine(origin, point) }))
    .sort((first, second) => first.haversine - second.haversine)
    .map(({ point }) => point);
}
