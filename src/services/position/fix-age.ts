import type { LocationFix } from '@/adapters/location';

/** A fix older than this is history, and is used only when the user asks for it by its age. */
export const maximumFixAgeMs = 10_000;

const minimumFixIntervalMs = 500;
const clockOffsetToleranceMs = 2000;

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
      Math.min(fixIntervalMs, arrivalIntervalMs) >= minimumFixIntervalMs &&
      Math.abs(fixIntervalMs - arrivalIntervalMs) <= clockOffsetToleranceMs;
    return isInStep ? nowMs : timestampMs;
  };
}
