import fc from 'fast-check';

import {
  createClosingReport,
  createExtrication,
  createPositionEast,
  createReport,
  createTriage,
} from '../../../../test/support/worksite-forms';
import { buildWorksites } from '../build-worksites';
import type { WorksiteForm } from '../types';

function listRankedIds(forms: WorksiteForm[]): string[] {
  return buildWorksites(forms).map(({ worksiteId }) => worksiteId);
}

it('ranks by category', () => {
  const forms = ['none', 'D', 'C', 'B', 'A'].map((triageCategory, index) =>
    createTriage({ worksiteId: `S${index}`, triageCategory }),
  );
  expect(listRankedIds(forms)).toEqual(['S4', 'S3', 'S2', 'S1', 'S0']);
});

it('ranks category above the live count', () => {
  const forms = [
    createTriage({ worksiteId: 'S1', triageCategory: 'B', confirmedLiveCount: 9 }),
    createTriage({ worksiteId: 'S2', triageCategory: 'A', confirmedLiveCount: 1 }),
  ];
  expect(listRankedIds(forms)).toEqual(['S2', 'S1']);
});

it('ranks more live above more missing', () => {
  const forms = [
    createTriage({ worksiteId: 'S1', triageCategory: 'A', confirmedLiveCount: 1, missingCount: 9 }),
    createTriage({ worksiteId: 'S2', triageCategory: 'A', confirmedLiveCount: 2, missingCount: 0 }),
  ];
  expect(listRankedIds(forms)).toEqual(['S2', 'S1']);
});

it('ranks an unknown missing count below 1 and above 0', () => {
  const forms = [0, undefined, 1].map((missingCount, index) =>
    createTriage({ worksiteId: `S${index}`, missingCount }),
  );
  expect(listRankedIds(forms)).toEqual(['S2', 'S1', 'S0']);
});

it('ranks a D with live victims above a B', () => {
  const forms = [
    createTriage({ worksiteId: 'S1', triageCategory: 'B', confirmedLiveCount: 5 }),
    createTriage({ worksiteId: 'S2', triageCategory: 'D' }),
    createReport({ worksiteId: 'S2', liveContactCount: 1 }),
  ];
  expect(listRankedIds(forms)).toEqual(['S2', 'S1']);
});

it('ranks closed worksites last', () => {
  const forms = [
    createTriage({ worksiteId: 'S1', triageCategory: 'A', confirmedLiveCount: 1 }),
    createClosingReport({ worksiteId: 'S1', liveContactCount: 0 }),
    createTriage({ worksiteId: 'S2', triageCategory: 'D' }),
  ];
  expect(listRankedIds(forms)).toEqual(['S2', 'S1']);
});

it('gives the same result in whatever order the forms arrive', () => {
  const forms = ['S1', 's1', 'S2'].flatMap((worksiteId, index) => [
    createTriage({ worksiteId, missingCount: index }),
    createTriage({ worksiteId, position: createPositionEast(45 * index) }),
    createReport({ worksiteId, liveContactCount: index }),
    createExtrication({ worksiteId }),
  ]);
  const expectedWorksites = buildWorksites(forms);
  fc.assert(
    fc.property(fc.shuffledSubarray(forms, { minLength: forms.length }), (shuffledForms) => {
      expect(buildWorksites(shuffledForms)).toEqual(expectedWorksites);
    }),
    { seed: 1 },
  );
});
