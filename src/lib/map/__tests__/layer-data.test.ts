import type { Polygon } from 'geojson';

import { computeDistanceM } from '@/lib/coordinates/geodesic';

import {
  buildMarkerData,
  buildOwnPositionData,
  buildTrackData,
  type MapMarker,
} from '../layer-data';

const antakya = { lat: 36.2025, lon: 36.1606 };
const marker: MapMarker = {
  kind: 'waypoint',
  id: 'fire',
  ...antakya,
  symbolId: 'sar-fire',
  hasLiveVictims: false,
  isDimmed: false,
};

describe('buildMarkerData', () => {
  it('stacks worksites by category, above waypoints, forms and dimmed markers', () => {
    const bottomToTop: Partial<MapMarker>[] = [
      { kind: 'worksite', symbolId: 'triage-a', isDimmed: true },
      { kind: 'form' },
      { kind: 'waypoint' },
      ...['none', 'd', 'c', 'b', 'a'].map((category) => ({
        kind: 'worksite' as const,
        symbolId: `triage-${category}`,
      })),
    ];

    const { markers } = buildMarkerData(bottomToTop.map((fields) => ({ ...marker, ...fields })));

    expect(markers.features.map(({ properties }) => properties?.sortKey)).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7,
    ]);
  });

  it('keeps a live-victim marker out of the clustered source', () => {
    const data = buildMarkerData([marker, { ...marker, id: 'victim', hasLiveVictims: true }]);
    expect(data).toMatchObject({
      markers: { features: [{ properties: { id: 'fire' } }] },
      liveVictimMarkers: { features: [{ properties: { id: 'victim' } }] },
    });
  });

  it('writes the longitude first', () => {
    expect(buildMarkerData([marker]).markers.features[0]?.geometry).toEqual({
      type: 'Point',
      coordinates: [antakya.lon, antakya.lat],
    });
  });
});

describe('buildTrackData', () => {
  function listGeometryTypes(segments: number[][][]): string[] {
    const { features } = buildTrackData([{ id: 'track', isOwn: true, segments }]);
    return features.map(({ geometry }) => geometry.type);
  }
  const segment = [
    [1, 1],
    [2, 2],
  ];

  it('draws no line across the gap between two segments', () => {
    expect(listGeometryTypes([segment, segment])).toEqual(['LineString', 'LineString']);
  });

  it('draws a segment of one position as a dot and skips an empty one', () => {
    expect(listGeometryTypes([[], [[1, 1]]])).toEqual(['Point']);
  });
});

describe('buildOwnPositionData', () => {
  it('draws the accuracy ring at its radius on the ground', () => {
    const ring = buildOwnPositionData({ ...antakya, accuracyM: 25 }).features[0]
      ?.geometry as Polygon;
    const [lon = 0, lat = 0] = ring.coordinates[0]?.[7] ?? [];
    expect(computeDistanceM(antakya, { lat, lon })).toBeCloseTo(25);
  });

  it('draws a stale position as a marked dot without a ring', () => {
    expect(buildOwnPositionData({ ...antakya, accuracyM: 25 }, true).features).toMatchObject([
      { geometry: { type: 'Point' }, properties: { isStale: true } },
    ]);
  });
});
