import type { TrackFix } from '@/lib/tracks/track-progress';

import { createSeededRandom } from '../seeded-random';

const DEGREES_PER_METER = 1 / 111_000;
const STEP_LENGTH_M = 6;
const STEP_INTERVAL_MS = 5000;

interface WalkOptions {
  seed: number;
  fixCount: number;
  startedAtMs: number;
}

/** A walk through city blocks, with GPS noise, in which the recorder keeps every fix. */
export function createWalkFixes({ seed, fixCount, startedAtMs }: WalkOptions): TrackFix[] {
  const getRandom = createSeededRandom(seed);
  let lat = 36.2025;
  let lon = 36.1606;
  let heading = 0.25;
  return Array.from({ length: fixCount }, (_, index) => {
    if (index % 20 === 0) heading += (Math.floor(getRandom() * 3) - 1) * (Math.PI / 2);
    const direction = heading + (getRandom() - 0.5) / 2;
    lat += Math.cos(direction) * STEP_LENGTH_M * DEGREES_PER_METER;
    lon +=
      (Math.sin(direction) * STEP_LENGTH_M * DEGREES_PER_METER) / Math.cos((lat * Math.PI) / 180);
    const timestampMs = startedAtMs + index * STEP_INTERVAL_MS;
    return {
      lat,
      lon,
      accuracyM: 3 + getRandom() * 6,
      altitudeM: 85 + getRandom() * 8,
      timestampMs,
    };
  });
}
