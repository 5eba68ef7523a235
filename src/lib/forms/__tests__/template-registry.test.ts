import {
  getClosestTemplate,
  getLatestTemplate,
  getTemplate,
  listLatestTemplates,
} from '../template-registry';

jest.mock('@/api/generated/form-templates', () => ({
  formTemplates: [
    { id: 'demobilization', version: 1 },
    { id: 'structure-triage', version: 1 },
    { id: 'structure-triage', version: 10 },
    { id: 'structure-triage', version: 2 },
  ],
}));

it('starts a new form with the highest version', () => {
  expect(getLatestTemplate('structure-triage')?.version).toBe(10);
});

it('keeps an older version for the drafts that were started with it', () => {
  expect(getTemplate('structure-triage', 1)?.version).toBe(1);
});

it('has no template to edit an unknown version with', () => {
  expect(getTemplate('structure-triage', 11)).toBeUndefined();
});

it('reads an unknown version with the highest one', () => {
  expect(getClosestTemplate('structure-triage', 11)?.version).toBe(10);
});

it('offers each template once, an added one after the standard ones', () => {
  expect(listLatestTemplates()).toEqual([
    { id: 'structure-triage', version: 10 },
    { id: 'demobilization', version: 1 },
  ]);
});
