import { type CoordinateFormat, formatCoordinates } from '@/lib/coordinates/format-coordinates';
import { formatAccuracy } from '@/lib/coordinates/format-distance';
import { localizeDecimalPoint } from '@/lib/text';
import { formatDuration, formatInstant, MINUTE_MS } from '@/lib/time';
import type { Language } from '@/translations/languages';

import { isAnswered, isInstant, isNumber, isObject, isPosition, isPositive } from './answer-checks';
import type { LocalizedField } from './template';
import { getFormsTranslator } from './translate';

/** Returns `Falling debris` for `fallingDebris`: a label for a key or option that no template has. */
export function humanizeKey(key: string): string {
  const words = key.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[-_]/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

export function formatNumber(value: number, language: Language): string {
  return localizeDecimalPoint(String(value), language);
}

/**
 * Returns an answer as text. It goes by the shape of `value`, so an answer that breaks its
 * template, or has no field, is still shown as it was stored. A blank count is `Unknown`.
 */
export function formatAnswer(
  field: Partial<LocalizedField>,
  value: unknown,
  language: Language,
  coordinateFormat: CoordinateFormat = 'decimal',
): string {
  const t = getFormsTranslator(language);
  if (!isAnswered(value)) {
    return t(field.type === 'number' ? 'answers.unknown' : 'answers.unanswered');
  }
  if (typeof value === 'boolean') return t(value ? 'answers.yes' : 'answers.no');
  if (isNumber(value)) {
    if (field.behavior === 'duration' && value > 0) return formatDuration(value * MINUTE_MS);
    return `${formatNumber(value, language)} ${field.unit ?? ''}`.trimEnd();
  }
  if (isPosition(value)) {
    const accuracy = isPositive(value.accuracyM) ? formatAccuracy(value.accuracyM, language) : '';
    return `${formatCoordinates(value, coordinateFormat)} ${accuracy}`.trimEnd();
  }
  if (Array.isArray(value)) {
    return value
      .map((item) => formatAnswer(field, item, language, coordinateFormat))
      .join(value.some(isObject) ? '\n' : ', ');
  }
  if (isObject(value)) {
    return Object.entries(value)
      .map(([key, item]) => `${humanizeKey(key)}: ${formatAnswer({}, item, language)}`)
      .join(', ');
  }

  const text = String(value);
  if (field.options) {
    return field.options.find((option) => option.value === text)?.label ?? humanizeKey(text);
  }
  return field.type !== 'text' && isInstant(text) ? formatInstant(text, language) : text;
}
