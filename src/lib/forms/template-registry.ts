import { formTemplates } from '@/api/generated/form-templates';
import type { Language } from '@/translations/languages';

import type { FormTemplate, LocalizedField, LocalizedTemplate, TemplateField } from './template';

/** In the order of the work at a site, which is also the order of the chooser. */
export const templateIds = {
  triage: 'structure-triage',
  report: 'worksite-report',
  extrication: 'victim-extrication',
  sectorAssessment: 'sector-assessment',
} as const;

const templates: readonly FormTemplate[] = formTemplates;

/** Returns undefined for a version that this build lacks, such as one from a newer phone. */
export function getTemplate(templateId: string, version: number): FormTemplate | undefined {
  return templates.find((template) => template.id === templateId && template.version === version);
}

export function getLatestTemplate(templateId: string): FormTemplate | undefined {
  return templates
    .filter((template) => template.id === templateId)
    .sort((first, second) => second.version - first.version)[0];
}

/** For reading only: the form's own version, otherwise the latest one with its id. */
export function getClosestTemplate(templateId: string, version: number): FormTemplate | undefined {
  return getTemplate(templateId, version) ?? getLatestTemplate(templateId);
}

/** Returns the latest version of each template, those in `templateIds` first. */
export function listLatestTemplates(): FormTemplate[] {
  const ids = new Set([...Object.values(templateIds), ...templates.map(({ id }) => id)]);
  return [...ids].flatMap((id) => getLatestTemplate(id) ?? []);
}

function localizeField(field: TemplateField, language: Language): LocalizedField {
  return {
    ...field,
    label: field.label[language],
    helpText: field.helpText?.[language],
    requiredHint: field.requiredHint?.[language],
    options: field.options?.map(({ value, label }) => ({ value, label: label[language] })),
  };
}

export function localizeTemplate(template: FormTemplate, language: Language): LocalizedTemplate {
  return {
    ...template,
    name: template.name[language],
    description: template.description[language],
    sections: template.sections.map(({ key, title, repeat, fields }) => ({
      key,
      title: title[language],
      repeat: repeat && { ...repeat, rowLabel: repeat.rowLabel[language] },
      fields: fields.map((field) => localizeField(field, language)),
    })),
  };
}
