import simplify from 'simplify-js';

import { createLocalProjection, type PlanePoint } from './local-plane';
import { countPositions, type LinePosition, type TrackLine } from './track-points';

/** The server's limit on the positions of a track's `simplifiedLine`. */
export const MAX_LINE_POSITION_COUNT = 1000;
/** Leaves each segment four positions on average. */
const MAX_SEGMENT_COUNT = MAX_LINE_POSITION_COUNT / 4;
/** Douglas-Peucker recurses once a point at worst, so it gets a segment in slices. */
const SLICE_LENGTH = 500;
const INITIAL_TOLERANCE_M = 1;

interface ProjectedPosition extends PlanePoint {
  position: LinePosition;
}

/**
 * Dropping a segment shows searched ground as unsearched, which is the safe error. The last one
 * always stays, because a recording in progress extends it.
 */
function keepLongestSegments(line: TrackLine): TrackLine {
  const earlierSegments = line.slice(0, -1).sort((left, right) => right.length - left.length);
  const droppedSegments = new Set(earlierSegments.slice(MAX_SEGMENT_COUNT - 1));
  return line.filter((segment) => !droppedSegments.has(segment));
}

function simplifySegment(segment: ProjectedPosition[], toleranceM: number): ProjectedPosition[] {
  const simplified = segment.slice(0, 1);
  for (let startIndex = 0; startIndex < segment.length - 1; startIndex += SLICE_LENGTH) {
    // Consecutive slices share an end point.
    const slice = segment.slice(startIndex, startIndex + SLICE_LENGTH + 1);
    // simplify-js returns the objects that it was given, which its types do not say.
    simplified.push(...(simplify(slice, toleranceM) as ProjectedPosition[]).slice(1));
  }
  return simplified;
}

/**
 * Reduces `line` to at most `MAX_LINE_POSITION_COUNT` positions and never joins two segments. A
 * segment of one position has it twice in the result, as a GeoJSON line needs two.
 */
export function simplifyLine(line: TrackLine): TrackLine {
  const origin = line[0]?.[0];
  if (!origin) return [];
  const projectPosition = createLocalProjection(origin);

  let segments = keepLongestSegments(line).map((segment) =>
    (segment.length === 1 ? [...segment, ...segment] : segment).map((position) => {
      const { x, y } = projectPosition(position);
      return { x, y, position };
    }),
  );
  let toleranceM = INITIAL_TOLERANCE_M;
  while (countPositions(segments) > MAX_LINE_POSITION_COUNT) {
    segments = segments.map((segment) => simplifySegment(segment, toleranceM));
    toleranceM *= 2;
  }
  return segments.map((segment) => segment.map(({ position }) => position));
}
