import { createFormContent } from '../../../../test/support/form-values';
import { describeForm } from '../describe-form';
import type { FormContent } from '../template';

function findAnswer(form: FormContent, path: string) {
  const answers = describeForm(form, 'en').flatMap((section) => section.answers);
  return answers.find((answer) => answer.path === path);
}

it.each([
  ['missingCount', 0, '0'],
  ['missingCount', undefined, 'Unknown'],
  ['footprintLengthM', 12.5, '12.5 m'],
  ['isRescueUnder12Hours', false, 'No'],
  ['hazards', ['gas', 'fallingDebris'], 'Gas, Falling debris'],
  ['position', { lat: 36.2025, lon: -0.2933, accuracyM: 4 }, '36.20250, -0.29330 ±4 m'],
  ['assessedAt', '2027-04-13T14:32:00+05:45', '13 APR 14:32 UTC+05:45'],
  ['address', '2027-04-13T14:32:00+05:45', '2027-04-13T14:32:00+05:45'],
  ['sector', undefined, 'Not answered'],
])('shows %s = %j as %j', (key, value, text) => {
  expect(findAnswer(createFormContent('structure-triage', { [key]: value }), key)?.text).toBe(text);
});

it('shows a duration in hours and minutes', () => {
  const form = createFormContent('victim-extrication', { durationMinutes: 95 });

  expect(findAnswer(form, 'durationMinutes')?.text).toBe('1 h 35 min');
});

it('shows an answer of the wrong type as it was stored', () => {
  const form = createFormContent('structure-triage', { missingCount: 'about 5' });

  expect(findAnswer(form, 'missingCount')?.text).toBe('about 5');
});

it('omits a hidden field without an answer', () => {
  expect(findAnswer(createFormContent('structure-triage'), 'buildingUseOther')).toBeUndefined();
});

it('gives each repeating row its own section', () => {
  const worksites = [{ worksiteId: 'B-1' }, { worksiteId: 'B-2' }];
  const sections = describeForm(createFormContent('sector-assessment', { worksites }), 'en');

  expect(sections.map(({ title }) => title)).toEqual(
    expect.arrayContaining(['Worksite 1', 'Worksite 2']),
  );
});

describe('a version that this build lacks', () => {
  const form = {
    ...createFormContent('structure-triage', { craneCount: 2, hazards: ['liveWires'] }),
    templateVersion: 99,
  };

  it('uses the labels of the latest version', () => {
    expect(findAnswer(form, 'confirmedLiveCount')?.label).toBe('Confirmed live victims');
  });

  it('lists an answer with a new key', () => {
    expect(findAnswer(form, 'craneCount')).toMatchObject({ label: 'Crane count', text: '2' });
  });

  it('puts a new option into words', () => {
    expect(findAnswer(form, 'hazards')?.text).toBe('Live wires');
  });
});

it('lists every answer of a template that this build lacks', () => {
  const form = { templateId: 'new', templateVersion: 1, values: { dogs: [{ name: 'Rex' }] } };

  expect(findAnswer(form, 'dogs')?.text).toBe('Name: Rex');
});
