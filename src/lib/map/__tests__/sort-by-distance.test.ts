import { computeDestination } from '@/lib/coordinates/geodesic';

import { sortByDistance } from '../sort-by-distance';

describe('sortByDistance', () => {
  it('orders by distance on the ground, not by degrees', () => {
    const origin = { lat: 64, lon: 179.9999 };
    const east = computeDestination(origin, 90, 100);
    const north = computeDestination(origin, 0, 150);
    expect(sortByDistance([north, east], origin)).toEqual([east, north]);
  });
});
