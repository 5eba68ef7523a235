import { computeStoredSize } from '../photo-limits';

it.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [2048, 100, 2048, 100],
  [900, 600, 900, 600],
  [30_000, 4, 2048, 1],
])('stores %d x %d as %d x %d', (width, height, storedWidth, storedHeight) => {
  expect(computeStoredSize({ width, height })).toEqual({
    width: storedWidth,
    height: storedHeight,
  });
});
