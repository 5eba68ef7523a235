import { computeDestination } from '@/lib/coordinates/geodesic';

import {
  addPoint,
  createContinuationName,
  createNextPoint,
  emptyTrackProgress,
  isStaleFix,
  type TrackFix,
  type TrackProgress,
} from '../track-progress';

const startedAtMs = Date.parse('2027-01-10T08:00:00Z');

function createFix(northM: number, elapsedSeconds: number, accuracyM: number | null = 4): TrackFix {
  return {
    ...computeDestination({ lat: 0, lon: 0 }, 0, northM),
    accuracyM,
    altitudeM: null,
    timestampMs: startedAtMs + elapsedSeconds * 1000,
  };
}

function recordFixes(...fixes: TrackFix[]): TrackProgress {
  return fixes.reduce((progress, fix) => {
    const point = createNextPoint(progress.lastPoint, fix);
    return point ? addPoint(progress, point) : progress;
  }, emptyTrackProgress);
}

describe('createNextPoint', () => {
  it.each([
    ['keeps a fix 5 m further', createFix(5.01, 1), 2],
    ['keeps a fix 10 s later', createFix(0, 10), 2],
    ['keeps a fix with an accuracy of 50 m', createFix(20, 10, 50), 2],
    ['discards a fix that is both nearer and sooner', createFix(4.9, 9.9), 1],
    ['discards a fix with an accuracy worse than 50 m', createFix(20, 10, 50.1), 1],
    ['discards a fix without an accuracy', createFix(20, 10, null), 1],
    ['discards a fix that was delivered twice', createFix(0, 0), 1],
    ['discards a fix that arrives out of order', createFix(20, -3), 1],
  ])('%s', (_name, fix, expectedPointCount) => {
    expect(recordFixes(createFix(0, 0), fix).pointCount).toBe(expectedPointCount);
  });

  it('starts a segment after a gap', () => {
    expect(recordFixes(createFix(0, 0), createFix(80, 61)).line).toHaveLength(2);
  });

  it('keeps recording after the clock is set back', () => {
    const progress = recordFixes(createFix(0, 0), createFix(10, -3600), createFix(20, -3595));

    expect(progress.pointCount).toBe(3);
  });
});

describe('addPoint', () => {
  it('sums the geodesic segments', () => {
    const fixes = [0, 0.0009, 0.0018].map((lat, index) => ({ ...createFix(0, index * 30), lat }));

    expect(recordFixes(...fixes).distanceM).toBeCloseTo(199.034, 3);
  });

  it('adds no distance for a gap', () => {
    const fixes = [createFix(0, 0), createFix(10, 5), createFix(900, 905), createFix(910, 910)];

    expect(recordFixes(...fixes).distanceM).toBeCloseTo(20, 1);
  });
});

describe('isStaleFix', () => {
  it('is true for a cached fix from two hours before the start', () => {
    expect(isStaleFix(createFix(0, -7200), null, startedAtMs)).toBe(true);
  });

  it('is true when the cached fix is delivered again', () => {
    expect(isStaleFix(createFix(0, -7200), createFix(0, -7200), startedAtMs)).toBe(true);
  });

  it("is false for a live receiver whose clock is behind the phone's", () => {
    expect(isStaleFix(createFix(1, -7199), createFix(0, -7200), startedAtMs)).toBe(false);
  });
});

it.each([
  ['Sweep', 'Sweep (2)'],
  ['Sweep (2)', 'Sweep (3)'],
])('names the continuation of %j', (name, expectedName) => {
  expect(createContinuationName(name)).toBe(expectedName);
});
