import type { Repositories } from '@/db/repositories';
import { addRecentIcon } from '@/lib/icons/recent-icons';
import { areFieldsEqual, type WaypointFields } from '@/lib/waypoints/waypoint-entry';

import { discardUnsavedEntry } from './unsaved-entries';

const recentIconsKey = 'recentIconIds';

export function listRecentIconIds({ preferences }: Repositories): string[] {
  return preferences.get<string[]>(recentIconsKey) ?? [];
}

export function saveWaypoint(
  repositories: Repositories,
  waypoint: WaypointFields & { id: string },
  { shouldUpload }: { shouldUpload: boolean },
): void {
  const { waypoints, preferences } = repositories;
  const stored = waypoints.get(waypoint.id);
  // Saving the same content again would mark an uploaded waypoint as unsent.
  if (stored && areFieldsEqual(stored, waypoint)) {
    if (shouldUpload) waypoints.enqueue(waypoint.id);
  } else if (shouldUpload) {
    waypoints.saveAndEnqueue(waypoint);
  } else {
    waypoints.save(waypoint);
  }
  // Only now, so that a failed save leaves the entry in place.
  discardUnsavedEntry(repositories, waypoint.id);
  preferences.set(recentIconsKey, addRecentIcon(listRecentIconIds(repositories), waypoint.iconId));
}

export function deleteWaypoint(repositories: Repositories, waypointId: string): void {
  discardUnsavedEntry(repositories, waypointId);
  repositories.waypoints.delete(waypointId);
}

/** Any member may do this to any waypoint: the status is a record of its own, queued at once. */
export function setWaypointStatus(
  repositories: Repositories,
  waypointId: string,
  status: 'resolved' | 'active',
  note = '',
): void {
  repositories.annotations.saveAndEnqueue({
    targetRecordId: waypointId,
    status,
    note: note.trim(),
  });
}
