import type { TrackRecord } from '@/api/generated/schema';
import type { Coordinates } from '@/lib/coordinates/coordinates';
import { computeDistanceM } from '@/lib/coordinates/geodesic';
import { type Bounds, computeBounds } from '@/lib/map/camera';
import type { MapMarker } from '@/lib/map/layer-data';

/** Farther from the middle of the work than this, a record is taken for a wrong position. */
const MAX_FITTED_DISTANCE_M = 200_000;

export function listTrackPositions({ simplifiedLine }: TrackRecord): Coordinates[] {
  return simplifiedLine.flat().map(([lon = 0, lat = 0]) => ({ lat, lon }));
}

/**
 * Returns the area to show first. One waypoint marked at the home airport does not shrink the city
 * to a dot, but a marker with live victims is always inside.
 */
export function computeOverviewBounds(
  markers: readonly MapMarker[],
  tracks: readonly TrackRecord[],
): Bounds | null {
  const points = [...markers, ...tracks.flatMap(listTrackPositions)];
  const median = points.toSorted((first, second) => first.lat - second.lat)[points.length >> 1];
  const bounds = computeBounds(points);
  if (!median || !bounds || Math.max(bounds.east - bounds.west, bounds.north - bounds.south) < 1) {
    return bounds;
  }
  return computeBounds([
    ...points.filter((point) => computeDistanceM(median, point) <= MAX_FITTED_DISTANCE_M),
    ...markers.filter(({ hasLiveVictims }) => hasLiveVictims),
  ]);
}
