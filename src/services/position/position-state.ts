import type { LocationAccess, LocationFix } from '@/adapters/location';
import { type Position, roundCoordinates } from '@/lib/coordinates/coordinates';

type AccessProblem =
  /** The user has not been asked for permission yet. */
  | 'undetermined'
  | 'denied'
  | 'servicesOff'
  /** The permission covers only a location that is kilometers wide. */
  | 'approximate';

export type PositionStatus =
  | AccessProblem
  | 'searching'
  /** No current fix for 30 s. The search goes on. */
  | 'noFix'
  | 'fix';

export interface PositionState {
  status: PositionStatus;
  /** Current and precise. Null unless `status` is `fix`. `timestampMs` is on the phone's clock. */
  fix: LocationFix | null;
  /** The newest fix of any age or precision. Show its age and accuracy wherever it is used. */
  lastFix: LocationFix | null;
  /** Follows `fix` in steps of 5 m, so that lists of distances do not render every second. */
  steadyPosition: Position | null;
}

/** A fix worse than this cannot tell one building from the next. */
export const POOR_ACCURACY_M = 50;

/** Returns what stands between the app and a precise fix, or null when nothing does. */
export function findAccessProblem(access: LocationAccess): AccessProblem | null {
  // iOS also reports `denied` while location services are off.
  if (!access.areServicesEnabled) return 'servicesOff';
  if (access.permission !== 'granted') return access.permission;
  return access.isPrecise ? null : 'approximate';
}

export function convertFixToPosition(fix: LocationFix): Position {
  const coordinates = roundCoordinates(fix);
  if (fix.accuracyM === null) return coordinates;
  return { ...coordinates, accuracyM: Math.ceil(fix.accuracyM * 10) / 10 };
}
