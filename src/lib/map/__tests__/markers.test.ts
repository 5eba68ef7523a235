import { buildWorksites } from '@/lib/worksites/build-worksites';
import type { WorksiteForm } from '@/lib/worksites/types';

import {
  createClosingReport,
  createReport,
  createSiteTime,
  createTriage,
  sitePosition as position,
} from '../../../../test/support/worksite-forms';
import { buildMarkers } from '../markers';

const farPosition = { lat: 36.21, lon: 36.17 };
const victimWaypoint = { id: 'victim', iconId: 'sar-victim-confirmed', ...position };

function createSectorAssessment(values: WorksiteForm['values']): WorksiteForm {
  return { id: 'sector', templateId: 'sector-assessment', createdAt: '2027-01-10', values };
}

function buildWaypointMarkers(waypoints: (typeof victimWaypoint)[], resolvedIds: string[] = []) {
  return buildMarkers({ waypoints, worksites: [], forms: [], annotatedIds: new Set(resolvedIds) });
}

function buildFormMarkers(forms: WorksiteForm[]) {
  const worksites = buildWorksites(forms);
  return buildMarkers({ waypoints: [], worksites, forms, annotatedIds: new Set() });
}

describe('waypoint markers', () => {
  it('flags a victim waypoint as live', () => {
    expect(buildWaypointMarkers([victimWaypoint])).toMatchObject([
      { symbolId: 'sar-victim-confirmed', hasLiveVictims: true, isDimmed: false },
    ]);
  });

  it('dims a resolved victim waypoint and lets it cluster', () => {
    expect(buildWaypointMarkers([victimWaypoint], ['victim'])).toMatchObject([
      { hasLiveVictims: false, isDimmed: true },
    ]);
  });

  it('draws an unknown icon as a generic pin', () => {
    const [marker] = buildWaypointMarkers([{ ...victimWaypoint, iconId: 'from-a-newer-app' }]);
    expect(marker?.symbolId).toBe('pin');
  });
});

describe('worksite markers', () => {
  const categoryA = createTriage({ triageCategory: 'A', confirmedLiveCount: 2 });

  it('draws one marker for all the forms of a worksite, by its category', () => {
    expect(buildFormMarkers([categoryA, createReport({})])).toMatchObject([
      { kind: 'worksite', symbolId: 'triage-a', hasLiveVictims: true },
    ]);
  });

  it('flags a category C worksite as live once a report finds someone alive', () => {
    const forms = [createTriage({ triageCategory: 'C' }), createReport({ liveContactCount: 1 })];
    expect(buildFormMarkers(forms)).toMatchObject([{ hasLiveVictims: true }]);
  });

  it('dims a worksite that needs no further work', () => {
    expect(
      buildFormMarkers([categoryA, createClosingReport({ liveContactCount: 0 })]),
    ).toMatchObject([{ hasLiveVictims: false, isDimmed: true }]);
  });

  it('keeps a closed worksite prominent while its last live count is above 0', () => {
    expect(
      buildFormMarkers([categoryA, createClosingReport({ liveContactCount: 1 })]),
    ).toMatchObject([{ hasLiveVictims: true, isDimmed: false }]);
  });

  it('gives a form far from its worksite a marker of its own', () => {
    expect(buildFormMarkers([categoryA, createReport({ position: farPosition })])).toMatchObject([
      { kind: 'worksite', ...position },
      { kind: 'form', ...farPosition },
    ]);
  });
});

describe('form markers', () => {
  it('dims a draft', () => {
    expect(buildFormMarkers([{ ...createTriage({}), state: 'draft' }])).toMatchObject([
      { kind: 'form', isDimmed: true },
    ]);
  });

  it.each([undefined, 'text', { lat: 91, lon: 0 }])('skips the position %j', (badPosition) => {
    const form = createSectorAssessment({ position: badPosition });
    expect(buildFormMarkers([form])).toEqual([]);
  });

  it('marks each possible worksite of a sector assessment at its own position', () => {
    const worksites = [{ position }, { position: farPosition, possibleVictims: 'confirmedAlive' }];
    const form = createSectorAssessment({ worksites });
    expect(buildFormMarkers([form])).toMatchObject([
      { rowIndex: 0, ...position, hasLiveVictims: false },
      { rowIndex: 1, ...farPosition, hasLiveVictims: true },
    ]);
  });

  describe('a row that names a triaged worksite and reports someone alive', () => {
    const worksites = [{ worksiteId: 'NZL01-0056', position, possibleVictims: 'confirmedAlive' }];

    it.each([
      ['gives way to a later triage', '08:00', 'C', ['worksite']],
      ['gives way to a worksite that awaits rescue', '10:00', 'A', ['worksite']],
      ['stays beside an earlier triage that found nobody', '10:00', 'C', ['worksite', 'form']],
    ])('%s', (_description, time, triageCategory, expectedKinds) => {
      const assessment = createSectorAssessment({ assessedAt: createSiteTime(time), worksites });
      const markers = buildFormMarkers([createTriage({ triageCategory }), assessment]);
      expect(markers.map(({ kind }) => kind)).toEqual(expectedKinds);
    });
  });
});
