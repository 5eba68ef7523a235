import { formatAccuracy, formatDistance, formatDistanceAndBearing } from '../format-distance';
import { computeBearing, computeDestination, computeDistanceM } from '../geodesic';

const origin = { lat: 0, lon: 0 };

describe('computeDistanceM', () => {
  it.each([
    [origin, { lat: 0.0018, lon: 0 }, 199.034, 3],
    [{ lat: 40.6, lon: -73.8 }, { lat: 49 + 1 / 60, lon: 2 + 33 / 60 }, 5_853_226, 0],
    [origin, { lat: 0, lon: 179 }, 19_926_189, 0],
  ])('measures %j to %j as %d m', (from, to, expectedDistanceM, digitCount) => {
    expect(computeDistanceM(from, to)).toBeCloseTo(expectedDistanceM, digitCount);
  });

  it('takes the short way across the antimeridian', () => {
    expect(computeDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeLessThan(300);
  });
});

describe('computeBearing', () => {
  it('reports west as 270 degrees', () => {
    expect(computeBearing(origin, { lat: 0, lon: -1 })).toBe(270);
  });
});

describe('formatDistance', () => {
  it.each([
    [140.4, '140 m'],
    [999.6, '1.00 km'],
    [1240, '1.24 km'],
    [12_440, '12.4 km'],
    [99_960, '100 km'],
    [5_853_226, '5853 km'],
  ])('writes %d m as %s', (distanceM, expectedText) => {
    expect(formatDistance(distanceM, 'en')).toBe(expectedText);
  });

  it('uses a decimal comma in French', () => {
    expect(formatDistance(1240, 'fr')).toBe('1,24 km');
  });
});

describe('formatDistanceAndBearing', () => {
  it.each([
    [45, 'en', '140 m NE'],
    [350, 'en', '140 m N'],
    [270, 'es', '140 m O'],
  ] as const)('names bearing %d in %s', (bearing, language, expectedText) => {
    const target = computeDestination(origin, bearing, 140);
    expect(formatDistanceAndBearing(origin, target, language)).toBe(expectedText);
  });

  it('omits the bearing of a point within GPS noise', () => {
    expect(formatDistanceAndBearing(origin, computeDestination(origin, 90, 2), 'en')).toBe('2 m');
  });
});

describe('formatAccuracy', () => {
  it('rounds the radius up', () => {
    expect(formatAccuracy(3.2, 'en')).toBe('±4 m');
  });
});
