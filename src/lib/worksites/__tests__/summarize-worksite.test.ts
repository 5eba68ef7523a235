import {
  createClosingReport,
  createExtrication,
  createReport,
  createSiteTime,
  createTriage,
} from '../../../../test/support/worksite-forms';
import { buildWorksites } from '../build-worksites';
import type { Worksite, WorksiteForm } from '../types';

function buildWorksite(...forms: WorksiteForm[]): Worksite {
  const [worksite] = buildWorksites(forms);
  if (!worksite) throw new Error('forms produced no worksite');
  return worksite;
}

const liveValues = { confirmedLiveCount: 2, missingCount: 5, triageCategory: 'A' };

describe('counts', () => {
  it('takes live and missing from the latest form that has them', () => {
    const report = createReport({ liveContactCount: 1, missingCount: 3 });
    expect(buildWorksite(report, createTriage(liveValues))).toMatchObject({
      live: { value: 1 },
      missing: { value: 3 },
    });
  });

  it('keeps the earlier count when a later one is blank', () => {
    expect(buildWorksite(createTriage(liveValues), createReport()).live?.value).toBe(2);
  });

  it('replaces the earlier count with a later 0', () => {
    const report = createReport({ liveContactCount: 0 });
    expect(buildWorksite(createTriage(liveValues), report).live?.value).toBe(0);
  });

  it('reports a count that no form has as unknown', () => {
    expect(buildWorksite(createTriage())).toMatchObject({ missing: null, deceased: null });
  });

  it('treats a count of the wrong type as unknown', () => {
    expect(buildWorksite(createTriage({ missingCount: 'many' })).missing).toBeNull();
  });

  it("orders by the form's own time, not by when it was written", () => {
    const transcribedTriage = { ...createTriage(liveValues), createdAt: '2027-01-11T00:00:00Z' };
    const report = createReport({ liveContactCount: 1 });
    expect(buildWorksite(report, transcribedTriage).live?.value).toBe(1);
  });

  it('compares times with different UTC offsets as instants', () => {
    const report = createReport({ liveContactCount: 1, reportedAt: '2027-01-10T07:00:00+00:00' });
    expect(buildWorksite(createTriage(liveValues), report).live?.value).toBe(1);
  });

  it('prefers a report to a triage with the same time', () => {
    const report = createReport({ liveContactCount: 4, reportedAt: createSiteTime('09:00') });
    expect(buildWorksite(report, createTriage(liveValues)).live?.value).toBe(4);
  });

  it('uses the creation time of a form whose own time is unreadable', () => {
    const triage = createTriage({ assessedAt: 'yesterday' });
    expect(buildWorksite(triage).lastReportedAt).toBe(triage.createdAt);
  });

  it('gives a count its time and source', () => {
    const report = createReport({ missingCount: 3, source: 'radio', teamIdLabel: 'AUS01' });
    expect(buildWorksite(report).missing).toEqual({
      value: 3,
      time: createSiteTime('12:00'),
      formId: report.id,
      formKind: 'report',
      source: 'radio',
      teamIdLabel: 'AUS01',
    });
  });

  it('counts extrication forms as rescued and recovered', () => {
    const worksite = buildWorksite(
      createExtrication({ victimNumber: 1 }),
      createExtrication({ victimNumber: 2 }),
      createExtrication({ victimNumber: 3, condition: 'deceased' }),
    );
    expect(worksite).toMatchObject({ rescuedCount: 2, recoveredCount: 1 });
  });

  it('never subtracts an extrication from live or missing', () => {
    expect(buildWorksite(createTriage(liveValues), createExtrication())).toMatchObject({
      live: { value: 2 },
      missing: { value: 5 },
    });
  });
});

describe('category', () => {
  it("is the latest triage's", () => {
    const laterTriage = createTriage({ triageCategory: 'D', assessedAt: createSiteTime('10:00') });
    expect(buildWorksite(laterTriage, createTriage(liveValues)).category).toBe('D');
  });

  it.each(['C', 'D', 'none'])('ranks %s with A and flags it once live is above 0', (category) => {
    const triage = createTriage({ triageCategory: category });
    expect(buildWorksite(triage, createReport({ liveContactCount: 1 }))).toMatchObject({
      category,
      rankCategory: 'A',
      flags: ['needsRetriage'],
    });
  });

  it('ranks a worksite without a triage with C and flags it', () => {
    expect(buildWorksite(createReport())).toMatchObject({ rankCategory: 'C', flags: ['noTriage'] });
  });

  it('ranks a worksite without a triage with A once live is above 0', () => {
    expect(buildWorksite(createReport({ liveContactCount: 1 })).rankCategory).toBe('A');
  });
});

describe('status', () => {
  it.each([
    ['notStarted', false, []],
    ['inProgress', false, [createReport()]],
    ['assignmentComplete', false, [createClosingReport({ isFurtherWorkRequired: true })]],
    ['noFurtherWork', true, [createClosingReport()]],
  ])('is %s with isClosed %s', (status, isClosed, reports) => {
    expect(buildWorksite(createTriage(), ...reports)).toMatchObject({ status, isClosed });
  });

  it('stays open when the further-work answer is blank', () => {
    expect(buildWorksite(createReport({ isAssignmentComplete: true })).isClosed).toBe(false);
  });

  it('ignores a hidden further-work answer while the assignment is incomplete', () => {
    expect(buildWorksite(createReport({ isFurtherWorkRequired: false })).status).toBe('inProgress');
  });

  it('follows the latest report', () => {
    const laterReport = createReport({ reportedAt: createSiteTime('15:00') });
    expect(buildWorksite(laterReport, createClosingReport()).status).toBe('inProgress');
  });

  it('reopens when a triage after the closing report finds possible live victims', () => {
    const laterTriage = createTriage({ ...liveValues, assessedAt: createSiteTime('15:00') });
    expect(buildWorksite(createClosingReport(), laterTriage)).toMatchObject({
      isClosed: false,
      flags: ['reopened'],
    });
  });

  it('flags a closed worksite whose last live count is above 0', () => {
    const worksite = buildWorksite(createTriage(liveValues), createClosingReport());
    expect(worksite.flags).toEqual(['closedWithLiveVictims']);
  });

  it("names the latest report's team as the team on site", () => {
    const laterReport = createReport({ teamIdLabel: 'TUR02', reportedAt: createSiteTime('15:00') });
    expect(buildWorksite(createTriage(), laterReport, createReport()).teamOnSite).toBe('TUR02');
  });
});

describe('hazards', () => {
  it('holds F16 and the latest G9', () => {
    const worksite = buildWorksite(
      createTriage({ hazards: ['gas'], hazardNotes: 'Tank in the yard' }),
      createReport({ ongoingHazards: 'Loose slab' }),
      createReport({ ongoingHazards: 'Wall leaning', reportedAt: createSiteTime('15:00') }),
    );
    expect(worksite.hazards).toEqual({
      types: ['gas'],
      notes: ['Wall leaning', 'Tank in the yard'],
    });
  });

  it('keeps a hazard that a later triage omits', () => {
    const laterTriage = createTriage({ hazards: ['fire'], assessedAt: createSiteTime('10:00') });
    const worksite = buildWorksite(createTriage({ hazards: ['gas'] }), laterTriage);
    expect(worksite.hazards.types).toEqual(['fire', 'gas']);
  });
});

describe('annotations', () => {
  const createAnnotatedReport = (annotationStatus: string) => ({
    ...createReport({ liveContactCount: 9 }),
    annotationStatus,
  });

  it.each([
    ['duplicate', 2],
    ['void', 2],
    ['active', 9],
  ])('with a later %s report the live count is %d', (annotationStatus, expectedCount) => {
    const worksite = buildWorksite(
      createTriage(liveValues),
      createAnnotatedReport(annotationStatus),
    );
    expect(worksite.live?.value).toBe(expectedCount);
  });

  it('keeps an excluded form in the timeline', () => {
    const { entries } = buildWorksite(createTriage(), createAnnotatedReport('void'));
    expect(entries.map(({ isExcluded }) => isExcluded)).toEqual([false, true]);
  });

  it('has no worksite when all its forms are excluded', () => {
    expect(buildWorksites([createAnnotatedReport('void')])).toEqual([]);
  });
});

describe('duplicate victim numbers', () => {
  it('keeps both forms and flags the pair', () => {
    const forms = [1, 1, 2].map((victimNumber) => createExtrication({ victimNumber }));
    const flaggedEntries = buildWorksite(...forms).entries.filter(
      (entry) => entry.hasDuplicateVictimNumber,
    );
    expect(flaggedEntries.map(({ form }) => form.values.victimNumber)).toEqual([1, 1]);
  });

  it('clears the flag once one form is annotated as a duplicate', () => {
    const duplicate = { ...createExtrication(), annotationStatus: 'duplicate' };
    expect(buildWorksite(createTriage(), createExtrication(), duplicate).flags).toEqual([]);
  });
});
