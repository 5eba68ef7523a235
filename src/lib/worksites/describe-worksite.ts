import { humanizeKey } from '@/lib/forms/format-answer';
import { listTopLevelFields } from '@/lib/forms/template';
import { getLatestTemplate, templateIds } from '@/lib/forms/template-registry';
import type { Language } from '@/translations/languages';

import type { WorksiteHazards } from './types';

/** The label that the triage template gives to an option of the field `fieldKey`. */
export function getTriageOptionLabel(fieldKey: string, value: string, language: Language): string {
  const template = getLatestTemplate(templateIds.triage);
  const field = template && listTopLevelFields(template).find(({ key }) => key === fieldKey);
  const option = field?.options?.find((candidate) => candidate.value === value);
  return option?.label[language] ?? humanizeKey(value);
}

/** `Gas, falling debris`; empty when no hazard is ticked. The notes are not included. */
export function formatHazardTypes({ types }: WorksiteHazards, language: Language): string {
  return types
    .map((type) => getTriageOptionLabel('hazards', type, language))
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}
