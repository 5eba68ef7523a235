import fc from 'fast-check';

import { computeDestination, computeDistanceM } from '@/lib/coordinates/geodesic';

import {
  createExtrication,
  createPositionEast,
  createReport,
  createSiteTime,
  createTriage,
} from '../../../../test/support/worksite-forms';
import { buildWorksites } from '../build-worksites';
import { estimateDistanceM } from '../distance';
import { checkFormPosition, findWorksiteByKey } from '../find-worksite';
import { normalizeWorksiteId } from '../identifiers';

describe('matching by ID', () => {
  it.each([
    ['surrounding spaces', '  NZL01-0056 '],
    ['lower case', 'nzl01-0056'],
    ['an en dash', 'NZL01–0056'],
    ['a space for the dash', 'NZL01 0056'],
    ['spaces around the dash', 'NZL01 - 0056'],
    ['the sector in front', 'A-NZL01-0056'],
    ['Arabic-Indic digits', 'NZL01-٠٠٥٦'],
    ['a pasted zero-width space', 'NZL01-\u200B0056'],
  ])('joins an ID written with %s', (_, worksiteId) => {
    expect(buildWorksites([createTriage(), createReport({ worksiteId })])).toHaveLength(1);
  });

  it('keeps the sector of an older-format ID', () => {
    expect(normalizeWorksiteId('C-6')).not.toBe(normalizeWorksiteId('B-6'));
  });

  it('ignores the sector answer unless the ID is a plain number', () => {
    expect(normalizeWorksiteId('CA-TF1-7', 'A')).toBe(normalizeWorksiteId('ca tf1 7', 'B'));
  });

  it('joins a plain number within one sector', () => {
    expect(normalizeWorksiteId('12', 'b ')).toBe(normalizeWorksiteId('12', 'B'));
  });

  it('separates a plain number in different sectors', () => {
    expect(normalizeWorksiteId('12', 'A')).not.toBe(normalizeWorksiteId('12', 'B'));
  });

  it('leaves drafts out', () => {
    expect(buildWorksites([{ ...createTriage(), state: 'draft' }])).toEqual([]);
  });

  it('leaves sector assessments out', () => {
    expect(buildWorksites([{ ...createTriage(), templateId: 'sector-assessment' }])).toEqual([]);
  });

  it('makes each form without an ID a flagged worksite of its own', () => {
    const forms = [createTriage({ worksiteId: ' ' }), createTriage({ worksiteId: undefined })];
    expect(buildWorksites(forms).map(({ flags }) => flags)).toEqual([['missingId'], ['missingId']]);
  });
});

describe('matching by position', () => {
  const createLaterTriage = (distanceM: number, time = '10:00') =>
    createTriage({ position: createPositionEast(distanceM), assessedAt: createSiteTime(time) });

  it('joins two triages 49.9 m apart', () => {
    expect(buildWorksites([createTriage(), createLaterTriage(49.9)])).toHaveLength(1);
  });

  it('keeps two triages 50.1 m apart as two flagged worksites', () => {
    const worksites = buildWorksites([createTriage(), createLaterTriage(50.1)]);
    expect(worksites.map(({ flags }) => flags)).toEqual([['sharedId'], ['sharedId']]);
  });

  it('does not join two distant triages through one between them', () => {
    const forms = [createTriage(), createLaterTriage(40), createLaterTriage(80, '11:00')];
    expect(buildWorksites(forms)).toHaveLength(2);
  });

  it('gives a report to the nearer of two worksites with its ID', () => {
    const farTriage = createLaterTriage(300);
    const report = createReport({ position: createPositionEast(290) });
    const worksites = buildWorksites([createTriage(), farTriage, report]);
    expect(worksites.find(({ status }) => status === 'inProgress')?.latestTriage).toBe(farTriage);
  });

  it('does not split a worksite for a void triage', () => {
    const forms = [createTriage(), { ...createLaterTriage(300), annotationStatus: 'void' }];
    expect(buildWorksites(forms).map(({ flags }) => flags)).toEqual([[]]);
  });

  it.each([
    [99.9, []],
    [100.1, ['farForm']],
  ])('gives a form %d m from its worksite the flags %j', (distanceM, expectedFlags) => {
    const extrication = createExtrication({ position: createPositionEast(distanceM) });
    expect(buildWorksites([createTriage(), extrication])[0]?.flags).toEqual(expectedFlags);
  });

  it('estimates short distances to within a millimetre of the geodesic', () => {
    const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const start = fc.record({ lat: createRange(-85, 85), lon: createRange(-180, 180) });
    fc.assert(
      fc.property(start, createRange(0, 360), createRange(0, 150), (from, bearing, distanceM) => {
        const to = computeDestination(from, bearing, distanceM);
        expect(Math.abs(estimateDistanceM(from, to) - computeDistanceM(from, to))).toBeLessThan(
          1e-3,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('checkFormPosition', () => {
  const triage = createTriage();
  const worksites = buildWorksites([triage]);

  it('warns of a report over 100 m from its worksite', () => {
    const report = createReport({ position: createPositionEast(120) });
    expect(checkFormPosition(worksites, report)?.code).toBe('farForm');
  });

  it('warns that a triage over 50 m away makes a second worksite', () => {
    const secondTriage = createTriage({ position: createPositionEast(60) });
    expect(checkFormPosition(worksites, secondTriage)?.code).toBe('sharedId');
  });

  it('does not compare a corrected triage with its own earlier position', () => {
    const values = { ...triage.values, position: createPositionEast(500) };
    expect(checkFormPosition(worksites, { ...triage, values })).toBeNull();
  });
});

describe('worksite key', () => {
  const farValues = { position: createPositionEast(300), assessedAt: createSiteTime('10:00') };

  it('is the normalized ID', () => {
    expect(buildWorksites([createTriage({ worksiteId: 'A-NZL01 0056' })])[0]?.key).toBe(
      'nzl01-0056',
    );
  });

  it('needs no escaping in a URL and is unique, whatever the IDs', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary', maxLength: 6 })), (worksiteIds) => {
        const forms = worksiteIds.map((worksiteId) => createTriage({ worksiteId }));
        const keys = buildWorksites(forms).map(({ key }) => key);
        expect([...new Set(keys.map(encodeURIComponent))]).toEqual(keys);
      }),
      { seed: 1 },
    );
  });

  it('stays with the first worksite when a second one takes its ID', () => {
    const triage = createTriage();
    const worksites = buildWorksites([createTriage(farValues), triage]);
    expect(findWorksiteByKey(worksites, 'nzl01-0056')?.latestTriage).toBe(triage);
  });

  it('still resolves after a correction has merged the second worksite into the first', () => {
    const [triage, farTriage] = [createTriage(), createTriage(farValues)];
    const correctedTriage = { ...farTriage, values: triage.values };
    const keys = buildWorksites([triage, farTriage]).map(({ key }) => key);
    const mergedWorksites = buildWorksites([triage, correctedTriage]);
    expect(keys.map((key) => findWorksiteByKey(mergedWorksites, key)?.key)).toEqual([
      'nzl01-0056',
      'nzl01-0056',
    ]);
  });
});
