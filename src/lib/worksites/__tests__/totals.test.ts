import {
  createClosingReport,
  createExtrication,
  createPositionEast,
  createReport,
  createSiteTime,
  createTriage,
} from '../../../../test/support/worksite-forms';
import { buildWorksites } from '../build-worksites';
import { computeDayTotals, computeTotals, listWorksiteDays, type WorksiteTotals } from '../totals';
import type { WorksiteForm } from '../types';

function sumForms(...forms: WorksiteForm[]): WorksiteTotals {
  return computeTotals(buildWorksites(forms));
}

describe('computeTotals', () => {
  it('names the sites whose count is unknown', () => {
    const forms = [12, 5, 0, undefined].map((missingCount, index) =>
      createTriage({ worksiteId: `S${index}`, missingCount }),
    );
    expect(sumForms(...forms).missing).toEqual({ value: 17, unknownSiteCount: 1 });
  });

  it('names the possible duplicates that it includes', () => {
    const forms = [1, 2, 3, 3].map((victimNumber) => createExtrication({ victimNumber }));
    expect(sumForms(...forms).rescued).toEqual({ value: 4, possibleDuplicateCount: 1 });
  });

  it('does not take one victim number at two worksites for a duplicate', () => {
    const totals = sumForms(createExtrication(), createExtrication({ worksiteId: 'S2' }));
    expect(totals.rescued).toEqual({ value: 2, possibleDuplicateCount: 0 });
  });

  it('names extrications without a condition', () => {
    expect(sumForms(createExtrication({ condition: undefined })).unknownConditionCount).toBe(1);
  });

  it('counts both worksites that share an ID', () => {
    const farTriage = createTriage({ confirmedLiveCount: 3, position: createPositionEast(200) });
    expect(sumForms(createTriage({ confirmedLiveCount: 2 }), farTriage).live.value).toBe(5);
  });

  it('counts the last live count of a closed worksite', () => {
    const totals = sumForms(createTriage({ confirmedLiveCount: 2 }), createClosingReport());
    expect(totals.live.value).toBe(2);
  });

  it('leaves an annotated extrication out', () => {
    const voidForm = { ...createExtrication({ victimNumber: 2 }), annotationStatus: 'void' };
    expect(sumForms(createExtrication(), voidForm).rescued.value).toBe(1);
  });

  it('tells open worksites from closed ones and from buildings that are no worksite', () => {
    const totals = sumForms(
      createClosingReport({ worksiteId: 'S1', isFurtherWorkRequired: true }),
      createClosingReport({ worksiteId: 'S2' }),
      createTriage({ worksiteId: 'S3', triageCategory: 'none' }),
    );
    expect(totals).toMatchObject({
      openWorksiteCount: 1,
      closedWorksiteCount: 1,
      notWorksiteCount: 1,
    });
  });
});

describe('totals of one day', () => {
  const forms = [
    createTriage({ confirmedLiveCount: 3, missingCount: 7, triageCategory: 'A' }),
    createExtrication({ victimNumber: 1 }),
    // Still 10 January in UTC.
    createExtrication({ victimNumber: 2, extricatedAt: createSiteTime('01:00', '2027-01-11') }),
    createReport({ liveContactCount: 1, reportedAt: createSiteTime('08:00', '2027-01-11') }),
  ];

  it.each(['2027-01-10', '2027-01-11'])('counts only the extrications of %s at the site', (day) => {
    expect(computeDayTotals(forms, day).rescued.value).toBe(1);
  });

  it('ignores counts that were reported after the day', () => {
    expect(computeDayTotals(forms, '2027-01-10').live.value).toBe(3);
  });

  it('carries a count over from an earlier day', () => {
    expect(computeDayTotals(forms, '2027-01-11').missing.value).toBe(7);
  });

  it('lists the days that have forms, newest first', () => {
    expect(listWorksiteDays(buildWorksites(forms))).toEqual(['2027-01-11', '2027-01-10']);
  });
});
