import { computeDistanceM } from '@/lib/coordinates/geodesic';

import { aimCamera, computeBounds, computeViewport, fitCamera, isWithinBounds } from '../camera';

const size = { width: 390, height: 700 };
const antakya = { lat: 36.2025, lon: 36.1606 };
const acrossAntimeridian = [
  { lat: -16.8, lon: 179.99 },
  { lat: -16.9, lon: -179.99 },
];

describe('computeBounds', () => {
  it('returns null for no points', () => {
    expect(computeBounds([])).toBeNull();
  });

  it.each([[acrossAntimeridian], [[...acrossAntimeridian].reverse()]])(
    'takes the short way across the antimeridian %#',
    (points) => {
      expect(computeBounds(points)).toMatchObject({
        west: expect.closeTo(179.99),
        east: expect.closeTo(180.01),
      });
    },
  );
});

describe('fitCamera', () => {
  it.each([
    ['a town', [antakya, { lat: 36.25, lon: 36.1 }]],
    ['an island on the antimeridian', acrossAntimeridian],
  ])('shows every point of %s', (_description, points) => {
    const { bounds } = computeViewport(fitCamera(computeBounds(points)!, size), size);
    expect(points.filter((point) => isWithinBounds(point, bounds))).toEqual(points);
  });

  it('stops at street level for a single point', () => {
    expect(fitCamera(computeBounds([antakya])!, size).zoom).toBe(17);
  });
});

describe('computeViewport', () => {
  it('spans 1.19 m a point at zoom level 16 on the equator', () => {
    const { bounds } = computeViewport({ center: { lat: 0, lon: 0 }, zoom: 16 }, size);
    const widthM = computeDistanceM({ lat: 0, lon: bounds.west }, { lat: 0, lon: bounds.east });
    expect(widthM / size.width).toBeCloseTo(1.194, 3);
  });
});

describe('aimCamera', () => {
  it('puts the point on the top edge when the inset covers the whole view', () => {
    const { bounds } = computeViewport(aimCamera(antakya, 16, size.height), size);
    expect(bounds.north).toBeCloseTo(antakya.lat, 6);
  });
});
