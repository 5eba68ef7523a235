import { wrapLongitude } from '@/lib/coordinates/coordinates';

import type { WorksitePosition } from './types';

/** Two triages with one ID stay separate worksites beyond this distance. */
export const SAME_WORKSITE_DISTANCE_M = 50;
/** A form beyond this distance from its worksite gets a warning. */
export const FAR_FORM_DISTANCE_M = 100;

const RADIANS_PER_DEGREE = Math.PI / 180;
const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

/**
 * The distance on the plane tangent to the WGS84 ellipsoid. At the two thresholds it is within a
 * millimetre of the geodesic, whose iterative solution is too slow to run for every form.
 */
export function estimateDistanceM(from: WorksitePosition, to: WorksitePosition): number {
  const meanLatitude = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(meanLatitude) ** 2;
  const primeVerticalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM = (primeVerticalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;
  const longitudeDelta = wrapLongitude(to.lon - from.lon);
  return Math.hypot(
    (to.lat - from.lat) * RADIANS_PER_DEGREE * meridianRadiusM,
    longitudeDelta * RADIANS_PER_DEGREE * primeVerticalRadiusM * Math.cos(meanLatitude),
  );
}

/** Returns the candidate nearest to `position`, or the first one when no distance is known. */
export function findNearest<Candidate extends { position: WorksitePosition | null }>(
  candidates: readonly Candidate[],
  position: WorksitePosition | null,
): Candidate | undefined {
  let nearest = candidates[0];
  if (!position || candidates.length < 2) return nearest;
  let nearestDistanceM = Infinity;
  for (const candidate of candidates) {
    const distanceM = candidate.position
      ? estimateDistanceM(candidate.position, position)
      : Infinity;
    if (distanceM < nearestDistanceM) {
      nearest = candidate;
      nearestDistanceM = distanceM;
    }
  }
  return nearest;
}
