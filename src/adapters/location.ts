import type { Coordinates } from '@/lib/coordinates/coordinates';

export interface LocationFix extends Coordinates {
  /** Null when the provider reports none. */
  accuracyM: number | null;
  altitudeM: number | null;
  /** When the provider measured the fix, in milliseconds since the epoch. */
  timestampMs: number;
}

export interface LocationAccess {
  /** `undetermined` for as long as the system would show its prompt. */
  permission: 'granted' | 'denied' | 'undetermined';
  /** False when the user allowed only an approximate location. */
  isPrecise: boolean;
  /** The phone's own location switch. */
  areServicesEnabled: boolean;
}

/** Location while the app is in the foreground. */
export interface LocationAdapter {
  /** Never shows a system prompt. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Runs the receiver and reports about one fix a second. Resolves to a function that stops it. */
  watchFixes(onFix: (fix: LocationFix) => void): Promise<() => void>;
  /** Opens the system screen of the location switch, or the closest one that the system allows. */
  openServicesSettings(): Promise<void>;
}
