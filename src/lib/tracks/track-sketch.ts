import { createLocalProjection, type PlanePoint } from './local-plane';
import type { TrackLine } from './track-points';

/** Keeps the GPS noise of someone who stands still from filling the box. */
const MIN_EXTENT_M = 40;

export interface SketchBox {
  width: number;
  height: number;
  padding: number;
}

/** A track fitted into a box, north up, in SVG coordinates. */
export interface TrackSketch {
  /** SVG path data with one subpath for each segment. */
  pathData: string;
  start: PlanePoint;
  end: PlanePoint;
  metersPerUnit: number;
}

function computeRange(values: number[]): { center: number; extent: number } {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { center: (min + max) / 2, extent: Math.max(max - min, MIN_EXTENT_M) };
}

/** Returns null for a line without positions. */
export function createTrackSketch(line: TrackLine, box: SketchBox): TrackSketch | null {
  const firstPosition = line[0]?.[0];
  const lastPosition = line.at(-1)?.at(-1);
  if (!firstPosition || !lastPosition) return null;

  const projectPosition = createLocalProjection(firstPosition);
  const segments = line.map((segment) => segment.map(projectPosition));
  const points = segments.flat();
  const xRange = computeRange(points.map(({ x }) => x));
  const yRange = computeRange(points.map(({ y }) => y));
  const metersPerUnit = Math.max(
    xRange.extent / Math.max(box.width - 2 * box.padding, 1),
    yRange.extent / Math.max(box.height - 2 * box.padding, 1),
  );

  function fitPoint({ x, y }: PlanePoint): PlanePoint {
    return {
      x: box.width / 2 + (x - xRange.center) / metersPerUnit,
      y: box.height / 2 - (y - yRange.center) / metersPerUnit,
    };
  }

  function formatSubpath(segment: PlanePoint[]): string {
    const pairs = segment.map(fitPoint).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    return `M${pairs.join('L')}`;
  }

  return {
    pathData: segments.map(formatSubpath).join(''),
    start: fitPoint(projectPosition(firstPosition)),
    end: fitPoint(projectPosition(lastPosition)),
    metersPerUnit,
  };
}

/** The largest 1, 2 or 5 times a power of ten that is at most `maxLengthM`. */
export function computeScaleBarLengthM(maxLengthM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const factor = [5, 2].find((candidate) => candidate * magnitude <= maxLengthM) ?? 1;
  return factor * magnitude;
}
