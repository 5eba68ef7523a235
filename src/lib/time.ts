import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';

import type { Language } from '@/translations/languages';

/** A `Date`, epoch milliseconds or an ISO 8601 string. */
export type Instant = Date | number | string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const dateLocales = { en: enUS, es, fr };
const dayUnits: Record<Language, string> = { en: 'd', es: 'd', fr: 'j' };
const offsetPattern = /[+-]\d\d:\d\d$/;

/** Returns ISO 8601 text in the device's time zone, such as `2027-01-10T14:32:00+03:00`. */
export function toOffsetIsoString(instant: Instant): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

/** Returns the reader's 24-hour time, such as `14:32`. */
export function formatTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

/** Returns the reader's date, such as `13 APR`. */
export function formatDay(instant: Instant, language: Language): string {
  return format(instant, 'dd MMM', { locale: dateLocales[language] })
    .replace('.', '')
    .toUpperCase();
}

/** Returns the date and time that a clock at the site showed, whatever the reader's time zone. */
export function formatSiteTime(
  offsetIsoString: string,
  language: Language = 'en',
): { day: string; time: string } {
  return {
    // Noon exists on every date in every time zone; the written time may fall in a DST gap.
    day: formatDay(`${offsetIsoString.slice(0, 10)}T12:00:00`, language),
    time: offsetIsoString.slice(11, 16),
  };
}

/**
 * Returns `13 APR 14:32`. Text whose UTC offset differs from the reader's keeps the author's time
 * and names the offset: `13 APR 14:32 UTC+05:45`.
 */
export function formatInstant(instant: Instant, language: Language): string {
  const authorOffset = typeof instant === 'string' ? offsetPattern.exec(instant)?.[0] : undefined;
  if (authorOffset === undefined || authorOffset === format(instant, 'xxx')) {
    return `${formatDay(instant, language)} ${formatTime(instant)}`;
  }
  const { day, time } = formatSiteTime(String(instant), language);
  return `${day} ${time} UTC${authorOffset}`;
}

/** Returns the largest whole unit: `12 s`, `2 min`, `5 h` or `3 d`. A negative age is `0 s`. */
export function formatAge(ageMs: number, language: Language): string {
  if (ageMs < MINUTE_MS) return `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s`;
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return `${Math.floor(ageMs / DAY_MS)} ${dayUnits[language]}`;
}

/** Returns `42 s`, `38 min` or `1 h 05 min`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return formatAge(durationMs, 'en');
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return `${Math.floor(durationMs / HOUR_MS)} h ${String(minutes).padStart(2, '0')} min`;
}
