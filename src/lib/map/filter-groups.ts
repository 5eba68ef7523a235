import type { MapMarker, MapTrack } from './layer-data';

/** What the user can hide. Every marker and every track belongs to exactly one group. */
export const filterGroups = [
  'worksites',
  'waypoints',
  'resolvedWaypoints',
  'forms',
  'ownTracks',
  'teamTracks',
] as const;

export type FilterGroup = (typeof filterGroups)[number];

export function getMarkerGroup({ kind, isDimmed }: MapMarker): FilterGroup {
  if (kind === 'waypoint') return isDimmed ? 'resolvedWaypoints' : 'waypoints';
  return kind === 'worksite' ? 'worksites' : 'forms';
}

export function getTrackGroup({ isOwn }: MapTrack): FilterGroup {
  return isOwn ? 'ownTracks' : 'teamTracks';
}

export function countByGroup(
  markers: readonly MapMarker[],
  tracks: readonly MapTrack[],
): Map<FilterGroup, number> {
  const counts = new Map<FilterGroup, number>();
  for (const group of [...markers.map(getMarkerGroup), ...tracks.map(getTrackGroup)]) {
    counts.set(group, (counts.get(group) ?? 0) + 1);
  }
  return counts;
}
