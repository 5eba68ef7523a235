import type { CoordinateFormat } from '@/lib/coordinates/format-coordinates';
import type { Language } from '@/translations/languages';

import { isAnswered, readRows } from './answer-checks';
import { formatAnswer, humanizeKey } from './format-answer';
import {
  type FormContent,
  type FormValues,
  listTopLevelFields,
  type LocalizedField,
} from './template';
import { getClosestTemplate, localizeTemplate } from './template-registry';
import { getFormsTranslator } from './translate';
import { selectVisibleValues } from './visibility';

export interface DescribedAnswer {
  /** The path that a validation error of this answer has. */
  path: string;
  label: string;
  paperFormCode?: string;
  text: string;
  isAnswered: boolean;
  isSensitive: boolean;
  /** Undefined for a key that the template does not have. */
  field?: LocalizedField;
}

export interface DescribedSection {
  key: string;
  title: string;
  /** Present when the section is a repeating row. */
  rowIndex?: number;
  answers: DescribedAnswer[];
}

/**
 * Lists a form for reading: one section for each template section and each repeating row, then one
 * for keys that the template lacks. It holds every stored answer and every visible blank field.
 */
export function describeForm(
  { templateId, templateVersion, values }: FormContent,
  language: Language,
  coordinateFormat?: CoordinateFormat,
): DescribedSection[] {
  const describeAnswer = (path: string, key: string, value: unknown, field?: LocalizedField) => ({
    path,
    label: field?.label ?? humanizeKey(key),
    paperFormCode: field?.paperFormCode,
    text: formatAnswer(field ?? {}, value, language, coordinateFormat),
    isAnswered: isAnswered(value),
    isSensitive: field?.sensitive ?? false,
    field,
  });
  const describeFields = (
    fields: readonly LocalizedField[],
    scopeFields: readonly LocalizedField[],
    scopeValues: FormValues,
    pathPrefix = '',
  ) => {
    const visibleValues = selectVisibleValues(scopeFields, scopeValues);
    return fields
      .filter(({ key }) => key in visibleValues || isAnswered(scopeValues[key]))
      .map((field) =>
        describeAnswer(pathPrefix + field.key, field.key, scopeValues[field.key], field),
      );
  };
  const describeUnknownKeys = (knownKeys: string[], scopeValues: FormValues, pathPrefix = '') =>
    Object.entries(scopeValues)
      .filter(([key, value]) => !knownKeys.includes(key) && isAnswered(value))
      .map(([key, value]) => describeAnswer(pathPrefix + key, key, value));

  const closestTemplate = getClosestTemplate(templateId, templateVersion);
  const template = closestTemplate && localizeTemplate(closestTemplate, language);
  const topLevelFields = template ? listTopLevelFields(template) : [];
  const knownKeys = topLevelFields.map(({ key }) => key);
  const sections: DescribedSection[] = [];

  for (const { key, title, repeat, fields } of template?.sections ?? []) {
    if (!repeat) {
      sections.push({ key, title, answers: describeFields(fields, topLevelFields, values) });
      continue;
    }
    const rowKeys = fields.map((field) => field.key);
    const rows = readRows(values[key]);
    if (rows.length > 0) knownKeys.push(key);
    rows.forEach((row, rowIndex) => {
      const rowPath = `${key}.${rowIndex}`;
      sections.push({
        key: rowPath,
        rowIndex,
        title: `${repeat.rowLabel} ${rowIndex + 1}`,
        answers: [
          ...describeFields(fields, fields, row, `${rowPath}.`),
          ...describeUnknownKeys(rowKeys, row, `${rowPath}.`),
        ],
      });
    });
  }

  const otherAnswers = describeUnknownKeys(knownKeys, values);
  if (otherAnswers.length > 0) {
    const title = getFormsTranslator(language)('read.otherAnswers');
    sections.push({ key: 'otherAnswers', title, answers: otherAnswers });
  }
  return sections;
}
