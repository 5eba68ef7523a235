import {
  checkAnswer,
  type FieldErrorCode,
  isAnswered,
  isInstant,
  isObject,
  isPositive,
} from './answer-checks';
import {
  type FormTemplate,
  type FormValues,
  listTopLevelFields,
  type TemplateField,
  type TemplateSection,
} from './template';
import { assessTriage } from './triage-category';
import { selectVisibleValues } from './visibility';

// The server's validation.py is the same logic. Both run the cases in
// server/tests/templates/validation-cases.json.

export interface FieldError {
  /** A field's key, or `<section key>.<row index>.<field key>` in a repeating section. */
  path: string;
  code: FieldErrorCode;
}

function checkAgainstOtherAnswers(
  { afterField, behavior }: TemplateField<unknown>,
  value: unknown,
  values: FormValues,
): FieldErrorCode | null {
  const start = afterField && values[afterField];
  if (isInstant(start) && isInstant(value) && Date.parse(value) <= Date.parse(start)) {
    return 'notAfter';
  }
  if (behavior === 'triageCategory') {
    const isAllowed = assessTriage(values).allowed.some((category) => category === value);
    if (!isAllowed) return 'categoryMismatch';
  }
  if (behavior === 'furtherWork' && value === false && isPositive(values.liveContactCount)) {
    return 'liveContactsRemain';
  }
  return null;
}

function checkField(field: TemplateField<unknown>, values: FormValues): FieldErrorCode | null {
  const value = values[field.key];
  if (value === undefined) {
    const isPending = field.behavior === 'triageCategory' && assessTriage(values).isPending;
    return field.required && !isPending ? 'required' : null;
  }
  return checkAnswer(field, value) ?? checkAgainstOtherAnswers(field, value, values);
}

function validateFields(
  fields: readonly TemplateField<unknown>[],
  visibleValues: FormValues,
  pathPrefix: string,
): FieldError[] {
  const errors: FieldError[] = [];
  for (const field of fields) {
    const code = field.key in visibleValues ? checkField(field, visibleValues) : null;
    if (code) errors.push({ path: pathPrefix + field.key, code });
  }
  return errors;
}

function validateRows(
  { key, fields }: TemplateSection<unknown>,
  maxRowCount: number,
  rows: unknown,
): FieldError[] {
  if (!isAnswered(rows)) return [];
  if (!Array.isArray(rows) || !rows.every(isObject)) return [{ path: key, code: 'invalidType' }];
  if (rows.length > maxRowCount) return [{ path: key, code: 'tooManyRows' }];
  return rows.flatMap((row, rowIndex) =>
    validateFields(fields, selectVisibleValues(fields, row), `${key}.${rowIndex}.`),
  );
}

/** Returns at most one error for each visible field, in the template's order. */
export function validateFormValues(
  template: FormTemplate<unknown>,
  values: FormValues,
): FieldError[] {
  const visibleValues = selectVisibleValues(listTopLevelFields(template), values);
  return template.sections.flatMap((section) =>
    section.repeat
      ? validateRows(section, section.repeat.maxRowCount, values[section.key])
      : validateFields(section.fields, visibleValues, ''),
  );
}
