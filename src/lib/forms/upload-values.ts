import { stripInvalidCharacters } from '@/lib/text';

import { isAnswered, isPosition, readRows } from './answer-checks';
import {
  type FormTemplate,
  type FormValues,
  listTopLevelFields,
  type TemplateField,
} from './template';
import { selectVisibleValues } from './visibility';

export interface FormLocation {
  lat: number | null;
  lon: number | null;
  address: string | null;
}

function prepareFields(fields: readonly TemplateField<unknown>[], values: FormValues): FormValues {
  const answers: FormValues = {};
  for (const [key, value] of Object.entries(selectVisibleValues(fields, values))) {
    const answer = typeof value === 'string' ? stripInvalidCharacters(value).trim() : value;
    if (isAnswered(answer)) answers[key] = answer;
  }
  return answers;
}

/** Returns the answers that leave the phone: visible, answered, and with their text cleaned. */
export function prepareUploadValues(
  template: FormTemplate<unknown>,
  values: FormValues,
): FormValues {
  const answers = prepareFields(listTopLevelFields(template), values);
  for (const { key, repeat, fields } of template.sections) {
    const rows = repeat ? readRows(values[key]) : [];
    if (rows.length > 0) answers[key] = rows.map((row) => prepareFields(fields, row));
  }
  return answers;
}

/** Returns the answers that a form record repeats as columns, for maps and lists. */
export function getFormLocation({ position, address }: FormValues): FormLocation {
  return {
    lat: isPosition(position) ? position.lat : null,
    lon: isPosition(position) ? position.lon : null,
    address: typeof address === 'string' && isAnswered(address) ? address : null,
  };
}
