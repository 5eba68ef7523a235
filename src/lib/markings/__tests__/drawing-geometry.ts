import type { Drawing, TextShape } from '@/lib/drawing';

export interface Point {
  x: number;
  y: number;
}

/** A straight part of a stroke, or a dot when both ends are equal. */
export interface Segment {
  start: Point;
  end: Point;
  radius: number;
}

export function listTexts({ shapes }: Drawing): TextShape[] {
  return shapes.filter((shape) => shape.kind === 'text');
}

/** The corners of each stroked path. Markings use only `M` and `L` commands. */
export function listStrokes({ shapes }: Drawing): { points: Point[]; radius: number }[] {
  return shapes.flatMap((shape) => {
    if (shape.kind !== 'path' || !shape.stroke) return [];
    const points = shape.d
      .slice(1)
      .split('L')
      .map((pair) => pair.split(' ').map(Number))
      .map(([x = NaN, y = NaN]) => ({ x, y }));
    return [{ points, radius: (shape.strokeWidth ?? 1) / 2 }];
  });
}

export function listSegments(drawing: Drawing): Segment[] {
  const strokeSegments = listStrokes(drawing).flatMap(({ points, radius }) =>
    points.slice(1).map((end, index) => ({ start: points[index] ?? end, end, radius })),
  );
  const dots = drawing.shapes
    .filter((shape) => shape.kind === 'circle')
    .map(({ cx, cy, r }) => ({ start: { x: cx, y: cy }, end: { x: cx, y: cy }, radius: r }));
  return [...strokeSegments, ...dots];
}
