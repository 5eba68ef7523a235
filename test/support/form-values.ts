import type { FormContent, FormTemplate, FormValues } from '@/lib/forms/template';
import { getTemplate } from '@/lib/forms/template-registry';

import sharedCases from '../../server/tests/templates/validation-cases.json';

export type PublishedTemplateId = Exclude<keyof typeof sharedCases.validValues, 'format-sample'>;

export function requireTemplate(templateId: PublishedTemplateId): FormTemplate {
  const template = getTemplate(templateId, 1);
  if (!template) throw new Error(`Version 1 of ${templateId} is not bundled`);
  return template;
}

/** Returns a valid form with only its required answers, with `changes` applied. */
export function createFormContent(
  templateId: PublishedTemplateId,
  changes: FormValues = {},
): FormContent {
  return {
    templateId,
    templateVersion: 1,
    values: { ...sharedCases.validValues[templateId], ...changes },
  };
}
