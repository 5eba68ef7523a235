import { computeDistanceM } from '@/lib/coordinates/geodesic';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import type { LinePosition, TrackLine, TrackVertex } from './track-points';

/** The server's limit. A recording that reaches it continues in a new track. */
export const MAX_TRACK_POINT_COUNT = 50_000;
export const MAX_TRACK_NAME_LENGTH = 120;
export const MAX_FIX_ACCURACY_M = 50;
/** After this long without a usable fix, nobody knows which ground was covered. */
export const GAP_DURATION_MS = MINUTE_MS;

const MIN_POINT_DISTANCE_M = 5;
const MAX_POINT_INTERVAL_MS = 10 * SECOND_MS;

export interface TrackFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  altitudeM: number | null;
  timestampMs: number;
}

export interface RecordedPoint extends TrackVertex {
  ele: number | null;
  time: string;
  accuracyM: number;
}

/** What the points of a recording add up to. */
export interface TrackProgress {
  distanceM: number;
  pointCount: number;
  line: TrackLine;
  lastPoint: RecordedPoint | null;
}

export const emptyTrackProgress: TrackProgress = {
  distanceM: 0,
  pointCount: 0,
  line: [],
  lastPoint: null,
};

/** Returns the segment that `fix` belongs to, or null when it adds nothing to `lastPoint`. */
function findSegmentIndex(fix: TrackFix, lastPoint: RecordedPoint | null): number | null {
  if (!lastPoint) return 0;
  const elapsedMs = fix.timestampMs - Date.parse(lastPoint.time);
  // A jump backwards is a corrected clock. Discarding those fixes would end the recording.
  if (Math.abs(elapsedMs) > GAP_DURATION_MS) return lastPoint.segmentIndex + 1;
  if (elapsedMs <= 0) return null;
  const isDue =
    elapsedMs >= MAX_POINT_INTERVAL_MS || computeDistanceM(lastPoint, fix) >= MIN_POINT_DISTANCE_M;
  return isDue ? lastPoint.segmentIndex : null;
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Returns the point that `fix` adds to a track, or null when the fix is discarded. */
export function createNextPoint(
  lastPoint: RecordedPoint | null,
  fix: TrackFix,
): RecordedPoint | null {
  if (fix.accuracyM === null || fix.accuracyM > MAX_FIX_ACCURACY_M) return null;
  const segmentIndex = findSegmentIndex(fix, lastPoint);
  if (segmentIndex === null) return null;
  // Digits beyond these are noise, and would double the size of the upload.
  return {
    segmentIndex,
    lat: roundTo(fix.lat, 7),
    lon: roundTo(fix.lon, 7),
    ele: fix.altitudeM === null ? null : roundTo(fix.altitudeM, 1),
    time: new Date(fix.timestampMs).toISOString(),
    accuracyM: roundTo(fix.accuracyM, 1),
  };
}

/** A point that starts a segment adds no distance: the gap before it was not seen walked. */
export function addPoint(progress: TrackProgress, point: RecordedPoint): TrackProgress {
  const { distanceM, pointCount, line, lastPoint } = progress;
  const position: LinePosition = [point.lon, point.lat];
  const continuesSegment = lastPoint?.segmentIndex === point.segmentIndex;
  return {
    distanceM: distanceM + (continuesSegment ? computeDistanceM(lastPoint, point) : 0),
    pointCount: pointCount + 1,
    line: continuesSegment
      ? [...line.slice(0, -1), [...(line.at(-1) ?? []), position]]
      : [...line, [position]],
    lastPoint: point,
  };
}

/**
 * Whether `fix` is the cached position that a receiver reports first, from before `startedAtMs`.
 * A steady stream of such fixes is not stale: the phone's clock is ahead of the receiver's.
 */
export function isStaleFix(
  fix: TrackFix,
  previousFix: TrackFix | null,
  startedAtMs: number,
): boolean {
  if (fix.timestampMs >= startedAtMs - MAX_POINT_INTERVAL_MS) return false;
  const elapsedMs = fix.timestampMs - (previousFix?.timestampMs ?? -Infinity);
  return elapsedMs <= 0 || elapsedMs > GAP_DURATION_MS;
}

/** Names the track that continues a full one: `Sweep`, `Sweep (2)`, `Sweep (3)`. */
export function createContinuationName(name: string): string {
  const [suffix = '', partNumber = '1'] = / \((\d{1,3})\)$/.exec(name) ?? [];
  return `${name.slice(0, name.length - suffix.length)} (${Number(partNumber) + 1})`;
}
