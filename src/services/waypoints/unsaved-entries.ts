import type { Repositories } from '@/db/repositories';
import type { WaypointEntry } from '@/lib/waypoints/waypoint-entry';

const preferenceKey = 'unsavedWaypointEntries';

/** Editor content that outlives the editor and the process. */
export interface UnsavedEntry {
  /** Of the edited waypoint, or the id that the new one will get. */
  waypointId: string;
  entry: WaypointEntry;
  editedAt: string;
}

function listOtherEntries({ preferences }: Repositories, waypointId?: string): UnsavedEntry[] {
  const unsavedEntries = preferences.get<UnsavedEntry[]>(preferenceKey) ?? [];
  return unsavedEntries.filter((unsaved) => unsaved.waypointId !== waypointId);
}

/** Returns the entries of waypoints that have never been saved, last edited first. */
export function listUnsavedNewEntries(repositories: Repositories): UnsavedEntry[] {
  return listOtherEntries(repositories).filter(
    ({ waypointId }) => !repositories.waypoints.get(waypointId),
  );
}

export function findUnsavedEntry(
  repositories: Repositories,
  waypointId: string,
): UnsavedEntry | null {
  const unsaved = listOtherEntries(repositories).find((each) => each.waypointId === waypointId);
  if (!unsaved) return null;
  // A waypoint that was deleted elsewhere during the edit took its uploaded photos with it.
  const photos = unsaved.entry.photos.filter(({ id }) => repositories.photos.get(id));
  return { ...unsaved, entry: { ...unsaved.entry, photos } };
}

export function storeUnsavedEntry(
  repositories: Repositories,
  waypointId: string,
  entry: WaypointEntry,
): void {
  const unsaved: UnsavedEntry = { waypointId, entry, editedAt: new Date().toISOString() };
  const otherEntries = listOtherEntries(repositories, waypointId);
  repositories.preferences.set(preferenceKey, [unsaved, ...otherEntries]);
}

export function discardUnsavedEntry(repositories: Repositories, waypointId: string): void {
  repositories.preferences.set(preferenceKey, listOtherEntries(repositories, waypointId));
}
