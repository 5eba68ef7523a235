import { MAX_LINE_POSITION_COUNT, simplifyLine } from '../simplify-line';
import { countPositions, type LinePosition } from '../track-points';

function createSegment(length: number, getPosition: (index: number) => LinePosition) {
  return Array.from({ length }, (_, index) => getPosition(index));
}

it('returns a short line unchanged', () => {
  const line = [createSegment(20, (index) => [36, 36 + index / 1e4])];

  expect(simplifyLine(line)).toEqual(line);
});

it('fits a zigzag of 50,000 positions into the limit', () => {
  const line = [createSegment(50_000, (index) => [36 + (index % 2) / 1e3, 36 + index / 1e5])];

  expect(countPositions(simplifyLine(line))).toBeLessThanOrEqual(MAX_LINE_POSITION_COUNT);
});

it('keeps the corner of a long walk', () => {
  const northLeg = createSegment(1230, (index) => [36, 36 + index / 1e4]);
  const eastLeg = createSegment(1230, (index) => [36 + index / 1e4, 36.123]);

  expect(simplifyLine([[...northLeg, ...eastLeg]])[0]).toContainEqual([36, 36.123]);
});

it('keeps the end points of each segment', () => {
  const line = [36, 37].map((lon) => createSegment(2000, (index) => [lon, 36 + index / 1e4]));

  const endPoints = simplifyLine(line).map((segment) => [segment[0], segment.at(-1)]);

  expect(endPoints).toEqual(line.map((segment) => [segment[0], segment.at(-1)]));
});

it('fits more segments than the limit has positions', () => {
  const line = Array.from({ length: 1500 }, (_, segmentIndex) =>
    createSegment(3, (index) => [36 + segmentIndex / 1e3, 36 + index / 1e4]),
  );

  expect(countPositions(simplifyLine(line))).toBeLessThanOrEqual(MAX_LINE_POSITION_COUNT);
});

it('repeats the position of a segment that has only one', () => {
  expect(simplifyLine([[[36, 37]]])).toEqual([
    [
      [36, 37],
      [36, 37],
    ],
  ]);
});

it('keeps the last segment even when it is the shortest of too many', () => {
  const line = Array.from({ length: 300 }, (_, segmentIndex) =>
    createSegment(segmentIndex === 299 ? 2 : 3, (index) => [segmentIndex / 1e3, index / 1e4]),
  );

  expect(simplifyLine(line).at(-1)).toEqual(line.at(-1));
});
