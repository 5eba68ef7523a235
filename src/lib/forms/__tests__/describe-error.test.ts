import { requireTemplate } from '../../../../test/support/form-values';
import { describeFieldError } from '../describe-error';
import { listTopLevelFields } from '../template';
import { localizeTemplate } from '../template-registry';

const fields = listTopLevelFields(localizeTemplate(requireTemplate('structure-triage'), 'en'));

it.each([
  ['isRescueUnder12Hours', 'required', 'Choose Yes or No. It sets the category.'],
  ['teamIdLabel', 'required', 'Fill this in. For example NZL01 or CA-TF1.'],
  ['position', 'required', 'Use your position, or enter coordinates.'],
  ['missingCount', 'invalidType', 'Enter a whole number, with digits only.'],
  ['footprintLengthM', 'invalidType', 'Enter a number such as 12.5 or 1200.'],
  ['footprintLengthM', 'aboveMax', 'Enter 2000 m or less.'],
  ['missingCount', 'belowMin', 'Enter 0 or more.'],
  ['worksiteId', 'tooLong', 'Shorten this to 60 characters.'],
] as const)('says how to fix %s with the error %s', (key, code, message) => {
  const field = fields.find((candidate) => candidate.key === key);

  expect(field && describeFieldError(field, code, 'en')).toBe(message);
});
