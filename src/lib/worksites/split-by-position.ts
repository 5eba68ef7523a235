import { estimateDistanceM, findNearest, SAME_WORKSITE_DISTANCE_M } from './distance';
import { isCountedEntry } from './entries';
import type { WorksiteEntry, WorksitePosition } from './types';

interface Cluster<Entry> {
  /** The position of the cluster's latest triage. */
  position: WorksitePosition;
  triagePositions: WorksitePosition[];
  entries: Entry[];
}

function isWithinCluster(cluster: Cluster<unknown>, position: WorksitePosition): boolean {
  return cluster.triagePositions.every(
    (triagePosition) => estimateDistanceM(triagePosition, position) <= SAME_WORKSITE_DISTANCE_M,
  );
}

/**
 * Splits the entries of one ID so that no two triages of a group are more than 50 m apart. Any
 * other form joins the nearest group. `entries` is in time order, and so is each group; groups are
 * ordered by their first triage.
 */
export function splitByPosition<Entry extends WorksiteEntry>(entries: Entry[]): Entry[][] {
  if (entries.length < 2) return [entries];
  const clusters: Cluster<Entry>[] = [];
  const clusterByTriage = new Map<Entry, Cluster<Entry>>();

  for (const entry of entries) {
    const { position } = entry;
    if (!position || !isCountedEntry(entry, 'triage')) continue;
    const candidates = clusters.filter((candidate) => isWithinCluster(candidate, position));
    let cluster = findNearest(candidates, position);
    if (!cluster) {
      cluster = { position, triagePositions: [], entries: [] };
      clusters.push(cluster);
    }
    cluster.position = position;
    cluster.triagePositions.push(position);
    clusterByTriage.set(entry, cluster);
  }
  if (clusters.length < 2) return [entries];

  for (const entry of entries) {
    (clusterByTriage.get(entry) ?? findNearest(clusters, entry.position))?.entries.push(entry);
  }
  return clusters.map((cluster) => cluster.entries);
}
