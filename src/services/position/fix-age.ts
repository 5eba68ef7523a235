import type { LocationFix } from '@/adapters/location';

/** A fix older than this is history, and is used only when the user asks for it by its age. */
export const MAXIMUM_FIX_AGE_MS = 10_000;

const MINIMUM_FIX_INTERVAL_MS = 500;
const CLOCK_OFFSET_TOLERANCE_MS = 2000;

/**
 * Returns a function that gives the time of each fix on the phone's clock. A provider often starts
 * with a cached fix from hours ago. A fix also looks old when the phone's clock is wrong, since its
 * timestamp comes from the satellites; a series that advances in step with the clock is live.
 */
export function createFixTimer(): (fix: LocationFix, nowMs: number) => number {
  let previous: { timestampMs: number; receivedAtMs: number } | null = null;

  return ({ timestampMs }, nowMs) => {
    const fixIntervalMs = timestampMs - (previous?.timestampMs ?? timestampMs);
    const arrivalIntervalMs = nowMs - (previous?.receivedAtMs ?? nowMs);
    previous = { timestampMs, receivedAtMs: nowMs };
    const isInStep =
      Math.min(fixIntervalMs, arrivalIntervalMs) >= MINIMUM_FIX_INTERVAL_MS &&
      Math.abs(fixIntervalMs - arrivalIntervalMs) <= CLOCK_OFFSET_TOLERANCE_MS;
    return isInStep ? nowMs : timestampMs;
  };
}
