import { parseISO } from 'date-fns/parseISO';

import { areCoordinatesInRange, type Position } from '@/lib/coordinates/coordinates';

import type { FieldType, FormValues, TemplateField } from './template';

// Checks of one answer against its field's type and bounds. Mirrors the server's answer_checks.py.

export const MAX_ANSWER_LENGTH = 4000;

export type FieldErrorCode =
  | 'required'
  | 'invalidType'
  | 'tooLong'
  | 'notInteger'
  | 'belowMin'
  | 'aboveMax'
  | 'unknownOption'
  | 'invalidDatetime'
  | 'notAfter'
  | 'invalidPosition'
  | 'tooManyRows'
  | 'categoryMismatch'
  | 'liveContactsRemain';

const instantPattern =
  /^[1-9]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,6})?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

/** Zero and false are answers; null, blank text and an empty array are not. */
export function isAnswered(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() !== '';
  if (Array.isArray(value)) return value.length > 0;
  return value !== undefined && value !== null;
}

export function isNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function isPositive(value: unknown): value is number {
  return isNumber(value) && value > 0;
}

export function isObject(value: unknown): value is FormValues {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

export function isPosition(value: unknown): value is Position {
  if (!isObject(value)) return false;
  const { lat, lon } = value;
  return isNumber(lat) && isNumber(lon) && areCoordinatesInRange({ lat, lon });
}

/** Whether `value` is an ISO 8601 date and time with a UTC offset, on a day that exists. */
export function isInstant(value: unknown): value is string {
  return (
    typeof value === 'string' && instantPattern.test(value) && isNumber(parseISO(value).getTime())
  );
}

/** Returns the rows of a repeating section, without any item that is not an object. */
export function readRows(value: unknown): FormValues[] {
  return Array.isArray(value) ? value.filter(isObject) : [];
}

type AnswerCheck = (field: TemplateField<unknown>, value: unknown) => FieldErrorCode | null;

function hasOption(field: TemplateField<unknown>, value: string): boolean {
  return field.options?.some((option) => option.value === value) ?? false;
}

const checksByType: Record<FieldType, AnswerCheck> = {
  text: ({ maxLength = MAX_ANSWER_LENGTH }, value) => {
    if (typeof value !== 'string') return 'invalidType';
    // The limit counts code points, as Python does; `length` is an upper bound of that count.
    return value.length > maxLength && [...value].length > maxLength ? 'tooLong' : null;
  },
  number: ({ isInteger, min = -Infinity, max = Infinity }, value) => {
    if (!isNumber(value)) return 'invalidType';
    if (isInteger && !Number.isInteger(value)) return 'notInteger';
    if (value < min) return 'belowMin';
    return value > max ? 'aboveMax' : null;
  },
  select: (field, value) => {
    if (typeof value !== 'string') return 'invalidType';
    return hasOption(field, value) ? null : 'unknownOption';
  },
  multiselect: (field, value) => {
    if (!isStringArray(value)) return 'invalidType';
    return value.every((item) => hasOption(field, item)) ? null : 'unknownOption';
  },
  datetime: (_field, value) => (isInstant(value) ? null : 'invalidDatetime'),
  position: (_field, value) => (isPosition(value) ? null : 'invalidPosition'),
  boolean: (_field, value) => (typeof value === 'boolean' ? null : 'invalidType'),
};

export function checkAnswer(field: TemplateField<unknown>, value: unknown): FieldErrorCode | null {
  return checksByType[field.type](field, value);
}
