import type { Feature } from 'geojson';

import type { MapMarker } from '../layer-data';
import { resolvePress, sortByUrgency } from '../resolve-press';

function createFeature(properties: object): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [0, 0] }, properties };
}

const waypoint = { kind: 'waypoint', id: 'a' };
const worksite = { kind: 'worksite', id: 'b' };
const track = { kind: 'track', id: 'c' };
const cluster = { point_count: 4 };

describe('resolvePress', () => {
  it('returns each marker under the finger once', () => {
    expect(resolvePress([waypoint, worksite, waypoint].map(createFeature))).toEqual({
      type: 'features',
      references: [waypoint, worksite],
    });
  });

  it('prefers a marker to the cluster and the track beneath it', () => {
    expect(resolvePress([cluster, track, worksite].map(createFeature))).toEqual({
      type: 'features',
      references: [worksite],
    });
  });

  it('prefers a cluster to a track', () => {
    expect(resolvePress([track, cluster].map(createFeature)).type).toBe('cluster');
  });

  it('returns a track that has nothing above it', () => {
    expect(resolvePress([createFeature(track)])).toEqual({ type: 'features', references: [track] });
  });
});

describe('sortByUrgency', () => {
  function createMarker(id: string, hasLiveVictims: boolean): MapMarker {
    return { kind: 'worksite', id, lat: 0, lon: 0, symbolId: '', hasLiveVictims, isDimmed: false };
  }

  it('lists live victims first, each group in the order of the markers', () => {
    const markers = [createMarker('a', true), createMarker('b', false), createMarker('c', true)];
    const references = sortByUrgency([...markers].reverse(), markers);
    expect(references.map(({ id }) => id)).toEqual(['a', 'c', 'b']);
  });
});
