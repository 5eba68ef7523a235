import { createFormContent, requireTemplate } from '../../../../test/support/form-values';
import { deriveDependentAnswers } from '../dependent-answers';
import type { FormValues } from '../template';

describe('the triage category', () => {
  function deriveAfterChange(previousValues: FormValues, changes: FormValues) {
    return deriveDependentAnswers(requireTemplate('structure-triage'), {
      previousValues,
      values: { ...previousValues, ...changes },
      listOtherForms: () => [],
    });
  }

  it('becomes A when the rescue takes under 12 hours', () => {
    expect(deriveAfterChange({ confirmedLiveCount: 2 }, { isRescueUnder12Hours: true })).toEqual({
      triageCategory: 'A',
    });
  });

  it('is cleared when a live victim is added to a category D site', () => {
    const values = {
      confirmedLiveCount: 0,
      missingCount: 0,
      deceasedCount: 1,
      triageCategory: 'D',
    };

    expect(deriveAfterChange(values, { confirmedLiveCount: 1 })).toEqual({ triageCategory: null });
  });

  it('keeps the choice of the user while the suggestion is the same', () => {
    const values = {
      confirmedLiveCount: 0,
      missingCount: 0,
      deceasedCount: 1,
      triageCategory: 'C',
    };

    expect(deriveAfterChange(values, { deceasedCount: 2 })).toEqual({});
  });

  it('replaces a choice that the answers now forbid', () => {
    const values = { confirmedLiveCount: 0, triageCategory: 'D' };

    expect(deriveAfterChange(values, { missingCount: 1 })).toEqual({ triageCategory: 'C' });
  });
});

describe('the victim number', () => {
  const otherForms = [
    createFormContent('victim-extrication', { worksiteId: 'B-1', victimNumber: 2 }),
    createFormContent('victim-extrication', { worksiteId: 'B-2', victimNumber: 6 }),
  ];

  function deriveForWorksite(previousValues: FormValues, worksiteId: string) {
    return deriveDependentAnswers(requireTemplate('victim-extrication'), {
      previousValues,
      values: { ...previousValues, worksiteId },
      listOtherForms: () => otherForms,
    });
  }

  it('is the next one of the worksite', () => {
    expect(deriveForWorksite({}, 'b-1')).toEqual({ victimNumber: 3 });
  });

  it('follows a change of worksite while it is the suggested one', () => {
    expect(deriveForWorksite({ worksiteId: 'B-1', victimNumber: 3 }, 'B-2')).toEqual({
      victimNumber: 7,
    });
  });

  it('stays as the user entered it', () => {
    expect(deriveForWorksite({ worksiteId: 'B-1', victimNumber: 9 }, 'B-2')).toEqual({});
  });
});

it('suggests the next report number of the worksite', () => {
  const answers = deriveDependentAnswers(requireTemplate('worksite-report'), {
    previousValues: {},
    values: { worksiteId: 'NZL01-0056' },
    listOtherForms: () => [createFormContent('worksite-report', { reportNumber: 4 })],
  });

  expect(answers).toEqual({ reportNumber: 5 });
});
