import type { LinePosition } from '../track-points';
import { computeScaleBarLengthM, createTrackSketch } from '../track-sketch';

const box = { width: 100, height: 100, padding: 10 };

function createSegment(...positions: LinePosition[]): LinePosition[] {
  return positions;
}

describe('createTrackSketch', () => {
  it('draws north up and fills the box inside its padding', () => {
    const sketch = createTrackSketch([createSegment([0, 0], [0, 0.01])], box);

    expect(sketch?.pathData).toBe('M50.0 90.0L50.0 10.0');
  });

  it('draws no line across a gap', () => {
    const line = [createSegment([0, 0], [0, 0.001]), createSegment([0, 0.009], [0, 0.01])];

    expect(createTrackSketch(line, box)?.pathData).toBe('M50.0 90.0L50.0 82.0M50.0 18.0L50.0 10.0');
  });

  it('draws an eastward walk across the antimeridian from left to right', () => {
    const sketch = createTrackSketch([createSegment([179.999, 0], [-179.999, 0])], box);

    expect(sketch?.pathData).toBe('M10.0 50.0L90.0 50.0');
  });

  it('centers a single position', () => {
    expect(createTrackSketch([createSegment([36, 36])], box)?.start).toEqual({ x: 50, y: 50 });
  });

  it('returns null for an empty line', () => {
    expect(createTrackSketch([], box)).toBeNull();
  });
});

it.each([
  [19, 10],
  [20, 20],
  [730, 500],
])('fits a round scale bar into %d m', (maxLengthM, expectedLengthM) => {
  expect(computeScaleBarLengthM(maxLengthM)).toBe(expectedLengthM);
});
