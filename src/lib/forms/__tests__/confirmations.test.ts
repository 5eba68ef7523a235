import { requireTemplate } from '../../../../test/support/form-values';
import { findConfirmation } from '../confirmations';

const triage = requireTemplate('structure-triage');
const report = requireTemplate('worksite-report');

it.each(['D', 'none'])('asks about category %s while missing is unknown', (triageCategory) => {
  expect(findConfirmation(triage, { triageCategory })?.code).toBe('lowCategoryWithMissingUnknown');
});

it('does not ask about category D when nobody is missing', () => {
  expect(findConfirmation(triage, { triageCategory: 'D', missingCount: 0 })).toBeNull();
});

it('does not ask about category C', () => {
  expect(findConfirmation(triage, { triageCategory: 'C' })).toBeNull();
});

it.each(['missingCount', 'liveContactCount'])(
  'asks about a complete assignment while %s is above 0',
  (key) => {
    expect(findConfirmation(report, { isAssignmentComplete: true, [key]: 1 })?.code).toBe(
      'completeWithPeopleInside',
    );
  },
);

it('does not ask about a complete assignment with nobody inside', () => {
  const values = { isAssignmentComplete: true, missingCount: 0, liveContactCount: 0 };

  expect(findConfirmation(report, values)).toBeNull();
});

it('does not ask about an assignment in progress', () => {
  expect(findConfirmation(report, { isAssignmentComplete: false, missingCount: 3 })).toBeNull();
});
