import sharedCases from '../../../../server/tests/templates/validation-cases.json';
import type { FormTemplate, FormValues } from '../template';
import { getTemplate } from '../template-registry';
import { validateFormValues } from '../validate-form-values';

const extraTemplates = sharedCases.extraTemplates as FormTemplate[];
const validValues: Record<string, FormValues> = sharedCases.validValues;

it.each(sharedCases.cases)('$name', ({ templateId, changes, errors }) => {
  const template = getTemplate(templateId, 1) ?? extraTemplates.find(({ id }) => id === templateId);
  const values = { ...validValues[templateId], ...changes };

  expect(template && validateFormValues(template, values)).toEqual(errors);
});
