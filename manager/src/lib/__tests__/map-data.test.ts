import type { MapMarker } from '@/lib/map/layer-data';

import { computeOverviewBounds } from '../map-data';

function createMarker(lat: number, lon: number, hasLiveVictims = false): MapMarker {
  return { kind: 'waypoint', id: '1', lat, lon, symbolId: 'pin', hasLiveVictims, isDimmed: false };
}

describe('computeOverviewBounds', () => {
  const cityMarkers = [createMarker(36.2, 36.1), createMarker(36.21, 36.2)];

  it('leaves out a stray record on another continent', () => {
    const bounds = computeOverviewBounds([...cityMarkers, createMarker(-37, 174.8)], []);

    expect(bounds?.south).toBe(36.2);
  });

  it('includes a stray record with live victims', () => {
    const bounds = computeOverviewBounds([...cityMarkers, createMarker(-37, 174.8, true)], []);

    expect(bounds?.south).toBe(-37);
  });

  it('is null for an empty incident', () => {
    expect(computeOverviewBounds([], [])).toBeNull();
  });
});
