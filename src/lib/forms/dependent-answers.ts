import { readNormalizedId } from '@/lib/worksites/identifiers';
import { suggestNextReportNumber, suggestNextVictimNumber } from '@/lib/worksites/suggestions';

import { isAnswered } from './answer-checks';
import {
  type FormContent,
  type FormTemplate,
  type FormValues,
  listTopLevelFields,
  type TemplateField,
} from './template';
import { assessTriage } from './triage-category';

export interface ValuesChange {
  previousValues: FormValues;
  values: FormValues;
  /** The other forms of this template, drafts included. Called only when the worksite changed. */
  listOtherForms: () => readonly FormContent[];
}

/** A category that the user chose stays until the answers suggest a different one or forbid it. */
function deriveCategory(key: string, { previousValues, values }: ValuesChange): FormValues {
  const { suggested, allowed } = assessTriage(values);
  const category = values[key];
  const isForbidden = isAnswered(category) && !allowed.some((option) => option === category);
  const isSuggestionNew = suggested !== assessTriage(previousValues).suggested;
  return isForbidden || isSuggestionNew ? { [key]: suggested ?? null } : {};
}

/** A suggested number follows the worksite; a number that the user entered stays. */
function deriveNumber(
  key: string,
  suggestNumber: typeof suggestNextReportNumber,
  { previousValues, values, listOtherForms }: ValuesChange,
): FormValues {
  if (readNormalizedId(values) === readNormalizedId(previousValues)) return {};
  const otherForms = listOtherForms();
  const number = values[key];
  const isUserEntered = isAnswered(number) && number !== suggestNumber(otherForms, previousValues);
  return isUserEntered ? {} : { [key]: suggestNumber(otherForms, values) };
}

function deriveAnswer({ key, behavior }: TemplateField<unknown>, change: ValuesChange): FormValues {
  switch (behavior) {
    case 'triageCategory':
      return deriveCategory(key, change);
    case 'nextReportNumber':
      return deriveNumber(key, suggestNextReportNumber, change);
    case 'nextVictimNumber':
      return deriveNumber(key, suggestNextVictimNumber, change);
    default:
      return {};
  }
}

/** Returns the answers to set after a change: the triage category and suggested numbers. */
export function deriveDependentAnswers(
  template: FormTemplate<unknown>,
  change: ValuesChange,
): FormValues {
  const answers = listTopLevelFields(template).map((field) => deriveAnswer(field, change));
  return Object.assign({}, ...answers);
}
