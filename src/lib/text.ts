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

/** Returns a size in decimal units, such as `850 kB` or `1.1 MB`. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.ceil(byteCount / 1e3)} kB`;
  if (byteCount < 999_950_000) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}

/** Joins the details that are present into one line, such as `In progress · AUS01`. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
