import type { Feature } from 'geojson';

import { getFeatureKey, type MapFeatureReference, type MapMarker } from './layer-data';

export type PressTarget =
  { type: 'cluster'; feature: Feature } | { type: 'features'; references: MapFeatureReference[] };

/** Half the side of the square, in points, that a tap queries. It allows for a gloved finger. */
export const PRESS_RADIUS = 10;

/**
 * Decides what a tap on `features` means. A marker wins over a cluster, and a cluster over a track.
 * Several markers can share one position, so all of them are returned, each once.
 */
export function resolvePress(features: readonly Feature[]): PressTarget {
  const referencesByKey = new Map<string, MapFeatureReference>();
  for (const { properties } of features) {
    if (!properties?.kind) continue;
    const reference = { kind: properties.kind, id: properties.id, rowIndex: properties.rowIndex };
    referencesByKey.set(getFeatureKey(reference), reference);
  }
  const references = [...referencesByKey.values()];
  const markerReferences = references.filter(({ kind }) => kind !== 'track');
  if (markerReferences.length > 0) return { type: 'features', references: markerReferences };
  const cluster = features.find(({ properties }) => properties?.point_count);
  return cluster ? { type: 'cluster', feature: cluster } : { type: 'features', references };
}

/** Puts live victims first, and otherwise follows `markers`, which start with ranked worksites. */
export function sortByUrgency(
  references: MapFeatureReference[],
  markers: readonly MapMarker[],
): MapFeatureReference[] {
  if (references.length < 2) return references;
  const ranksByKey = new Map(
    markers.map((marker, index) => [
      getFeatureKey(marker),
      marker.hasLiveVictims ? index : markers.length + index,
    ]),
  );
  const getRank = (reference: MapFeatureReference) => ranksByKey.get(getFeatureKey(reference)) ?? 0;
  return [...references].sort((first, second) => getRank(first) - getRank(second));
}
