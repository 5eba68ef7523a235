import { toOffsetIsoString } from '@/lib/time';
import { readCount } from '@/lib/worksites/answers';
import type { Worksite } from '@/lib/worksites/types';

import { isAnswered, isPositive, readRows } from './answer-checks';
import {
  type FormTemplate,
  type FormValues,
  listTopLevelFields,
  type TemplateField,
} from './template';

type Fields = readonly TemplateField<unknown>[];

/** Returns the answered values of `fields`. Hidden answers stay, as a draft keeps them. */
function selectAnswers(fields: Fields, values: FormValues): FormValues {
  return Object.fromEntries(
    fields.filter(({ key }) => isAnswered(values[key])).map(({ key }) => [key, values[key]]),
  );
}

/** Returns a value for every field, null if it is unanswered. */
export function fillUnanswered(fields: Fields, values: FormValues): FormValues {
  return Object.fromEntries(fields.map(({ key }) => [key, values[key] ?? null]));
}

/** Returns the template's defaults, and those of `knownAnswers` that the template asks for. */
export function createInitialValues(
  template: FormTemplate<unknown>,
  knownAnswers: FormValues,
  now: Date,
): FormValues {
  const fields = listTopLevelFields(template);
  const defaults = fields.map(({ key, defaultsToNow, defaultValue }) => [
    key,
    defaultsToNow ? toOffsetIsoString(now) : defaultValue,
  ]);
  return selectAnswers(fields, { ...Object.fromEntries(defaults), ...knownAnswers });
}

/** react-hook-form shows a field's default in place of undefined, so unanswered becomes null. */
export function toEditorValues(template: FormTemplate<unknown>, values: FormValues): FormValues {
  const editorValues = fillUnanswered(listTopLevelFields(template), values);
  for (const { key, repeat, fields } of template.sections) {
    if (repeat) editorValues[key] = readRows(values[key]).map((row) => fillUnanswered(fields, row));
  }
  return editorValues;
}

/** The inverse of `toEditorValues`. */
export function toDraftValues(template: FormTemplate<unknown>, values: FormValues): FormValues {
  const draftValues = selectAnswers(listTopLevelFields(template), values);
  for (const { key, repeat, fields } of template.sections) {
    const rows = repeat ? readRows(values[key]) : [];
    if (rows.length > 0) draftValues[key] = rows.map((row) => selectAnswers(fields, row));
  }
  return draftValues;
}

/** The answers that identify a worksite. Counts are left out: a copied count would look fresh. */
export function readWorksiteAnswers(worksite: Worksite): FormValues {
  const { worksiteId, sector, position, address, boundaryDescription } = worksite;
  return { worksiteId, sector, position, address, boundaryDescription };
}

function readPossibleVictims(triageValues: FormValues): string | undefined {
  if (isPositive(triageValues.confirmedLiveCount)) return 'confirmedAlive';
  const missingCount = readCount(triageValues, 'missingCount');
  if (missingCount === null) return 'unknown';
  return missingCount > 0 ? 'missing' : undefined;
}

/** Returns a Sector Assessment row for the worksite of a Structure Triage. */
export function createRowFromTriage(triageValues: FormValues): FormValues {
  const { worksiteId, address, position, triageCategory } = triageValues;
  const possibleVictims = readPossibleVictims(triageValues);
  return { worksiteId, address, position, triageCategory, possibleVictims };
}
