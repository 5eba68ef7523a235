import type { PhotoReference } from '@/api/generated/schema';
import type { Position } from '@/lib/coordinates/coordinates';
import { getIconLabel } from '@/lib/icons/icon-text';
import { type Language, languages } from '@/translations/languages';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

/** The content of a saved waypoint. */
export interface WaypointFields {
  iconId: string;
  name: string;
  note: string;
  lat: number;
  lon: number;
  accuracyM: number | null;
  photos: PhotoReference[];
}

/** What the editor holds. A blank `name` stands for the icon's label. */
export interface WaypointEntry {
  iconId?: string;
  name: string;
  note: string;
  position?: Position;
  photos: PhotoReference[];
}

export function createEmptyEntry(position?: Position): WaypointEntry {
  return { name: '', note: '', position, photos: [] };
}

function getWaypointPosition(
  waypoint: Pick<WaypointFields, 'lat' | 'lon' | 'accuracyM'>,
): Position {
  const { lat, lon, accuracyM } = waypoint;
  return accuracyM === null ? { lat, lon } : { lat, lon, accuracyM };
}

export function convertToEntry(waypoint: WaypointFields): WaypointEntry {
  const { iconId, name, note, photos } = waypoint;
  // A default name follows the icon, or "Victim detected" would label a confirmed victim.
  const isDefaultName = languages.some((language) => name === getIconLabel(iconId, language));
  const position = getWaypointPosition(waypoint);
  return { iconId, name: isDefaultName ? '' : name, note, position, photos };
}

/** Returns null while `entry` lacks an icon or a position. */
export function convertToFields(entry: WaypointEntry, language: Language): WaypointFields | null {
  const { iconId, position, photos } = entry;
  if (!iconId || !position) return null;
  return {
    iconId,
    name: entry.name.trim() || getIconLabel(iconId, language),
    note: entry.note.trim(),
    lat: position.lat,
    lon: position.lon,
    accuracyM: position.accuracyM ?? null,
    photos,
  };
}

export function areFieldsEqual(first: WaypointFields, second: WaypointFields): boolean {
  const serializeFields = ({ iconId, name, note, lat, lon, accuracyM, photos }: WaypointFields) =>
    JSON.stringify([iconId, name, note, lat, lon, accuracyM, photos.map(({ id }) => id)]);
  return serializeFields(first) === serializeFields(second);
}

/** Whether the user has entered anything. The fix that a new entry takes by itself is not input. */
export function hasUserInput(entry: WaypointEntry, initialEntry: WaypointEntry): boolean {
  const isFirstFix = !initialEntry.position && entry.position?.accuracyM !== undefined;
  const serializeInput = ({ iconId, name, note, photos, position }: WaypointEntry) =>
    JSON.stringify([iconId, name, note, photos.map(({ id }) => id), isFirstFix || position]);
  return serializeInput(entry) !== serializeInput(initialEntry);
}
