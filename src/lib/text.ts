import type { Language } from '@/translations/languages';

// With the `u` flag a valid pair is one code point, so the range matches only lone surrogates.
const invalidCharacterPattern = /[\0\uD800-\uDFFF]/gu;

// Arabic-Indic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits.
const zeroCodePoints = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function stripInvalidCharacters(text: string): string {
  return text.replace(invalidCharacterPattern, '');
}

/** Replaces the digits of other scripts, and the Arabic decimal separator, with ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(/\u066B/g, '.').replace(/[\u0660-\uFF19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = zeroCodePoints.find((start) => codePoint >= start && codePoint < start + 10);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Returns lower-case text without accents, for matching what a user types in a search field. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/** Replaces the decimal point of `numberText` with a comma in Spanish and French. */
export function localizeDecimalPoint(numberText: string, language: Language): string {
  return language === 'en' ? numberText : numberText.replace('.', ',');
}

export const byteSymbols: Record<Language, string> = { en: 'B', es: 'B', fr: 'o' };

/** Returns a size in decimal units, such as `850 kB` or `1.1 MB`; in French `1,1 Mo`. */
export function formatByteCount(byteCount: number, language: Language): string {
  const symbol = byteSymbols[language];
  if (byteCount < 999_500) return `${Math.ceil(byteCount / 1e3)} k${symbol}`;
  const [divisor, prefix] = byteCount < 999_950_000 ? [1e6, 'M'] : [1e9, 'G'];
  return `${localizeDecimalPoint((byteCount / divisor).toFixed(1), language)} ${prefix}${symbol}`;
}

/** Joins the details that are present into one line, such as `In progress · AUS01`. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
