import { isAnswered, isNumber } from './answer-checks';
import type { FormValues, TemplateField, VisibilityCondition } from './template';

function isConditionMet(condition: VisibilityCondition, value: unknown): boolean {
  if (condition.greaterThan !== undefined) return isNumber(value) && value > condition.greaterThan;
  if (condition.includes !== undefined) {
    return Array.isArray(value) && value.includes(condition.includes);
  }
  return value === condition.equals;
}

/**
 * Returns an entry for each visible field: its answer, or undefined if it is unanswered. A field
 * that depends on a hidden field is hidden too, whatever draft value that field still holds.
 */
export function selectVisibleValues(
  fields: readonly TemplateField<unknown>[],
  values: FormValues,
): FormValues {
  const visibleValues: FormValues = {};
  for (const { key, visibleWhen } of fields) {
    if (!visibleWhen || isConditionMet(visibleWhen, visibleValues[visibleWhen.field])) {
      visibleValues[key] = isAnswered(values[key]) ? values[key] : undefined;
    }
  }
  return visibleValues;
}
