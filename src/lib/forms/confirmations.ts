import { isNumber, isPositive } from './answer-checks';
import { type FormTemplate, type FormValues, listTopLevelFields } from './template';

/** An answer that is valid but could leave someone behind, so the user must confirm it. */
export interface Confirmation {
  code: 'lowCategoryWithMissingUnknown' | 'completeWithPeopleInside';
  fieldKey: string;
}

/** Returns what to confirm before a valid form is completed, or null. */
export function findConfirmation(
  template: FormTemplate<unknown>,
  values: FormValues,
): Confirmation | null {
  for (const { key, behavior } of listTopLevelFields(template)) {
    const value = values[key];
    const isLowCategory = behavior === 'triageCategory' && (value === 'D' || value === 'none');
    if (isLowCategory && !isNumber(values.missingCount)) {
      return { code: 'lowCategoryWithMissingUnknown', fieldKey: key };
    }
    const arePeopleInside = isPositive(values.missingCount) || isPositive(values.liveContactCount);
    if (behavior === 'assignmentComplete' && value === true && arePeopleInside) {
      return { code: 'completeWithPeopleInside', fieldKey: key };
    }
  }
  return null;
}
