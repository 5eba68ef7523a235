export const xmlDeclaration = '<?xml version="1.0" encoding="UTF-8"?>';

/** Everything outside XML 1.0's `Char` production: most controls, unpaired surrogates, U+FFFE. */
const nonXmlCharacters = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** Markup, and the line separators that a parser would normalize to a line feed. */
const escapedCharacters = /[&<>\r\u0085\u2028\u2029]/g;
const namedEntities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** Escapes `text` as element content and drops the characters that XML cannot represent. */
export function escapeXmlText(text: string): string {
  return text
    .replace(nonXmlCharacters, '')
    .replace(
      escapedCharacters,
      (character) => namedEntities[character] ?? `&#${character.charCodeAt(0)};`,
    );
}

/** Returns the element, or an empty string when `text` is empty. */
export function serializeTextElement(tagName: string, text: string): string {
  return text === '' ? '' : `<${tagName}>${escapeXmlText(text)}</${tagName}>`;
}

/** Seven decimals resolve about 1 cm. `toFixed` ignores the locale and writes no exponent. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(7);
}

export function formatElevation(elevationM: number): string {
  return elevationM.toFixed(1);
}

export function formatUtcInstant(instant: string): string {
  return new Date(instant).toISOString();
}
