const FIRST_ASCII_CODE = 0x20;

/** Advance widths of Inter Bold from U+0020 to U+007E, in hundredths of an em, rounded up. */
const asciiWidths = [
  24, 34, 56, 65, 66, 102, 68, 34, 38, 38, 56, 68, 34, 47, 34, 39, 68, 44, 63, 65, 68, 63, 65, 59,
  66, 65, 34, 35, 68, 68, 68, 56, 102, 75, 67, 74, 73, 61, 59, 76, 75, 29, 59, 72, 57, 94, 77, 78,
  65, 78, 66, 66, 67, 74, 75, 104, 74, 74, 67, 38, 39, 38, 49, 48, 37, 59, 64, 59, 64, 60, 40, 64,
  63, 28, 28, 59, 28, 92, 63, 62, 64, 64, 41, 57, 37, 63, 60, 86, 59, 61, 58, 47, 38, 47, 68,
];

/** Upper bounds for other scripts, which a phone may also draw with a fallback font. */
const scriptWidths = [
  { pattern: /[\u0300-\u036F]/, width: 0 }, // Combining accents
  { pattern: /[\u00A0-\u017F\u0370-\u045F]/, width: 115 }, // Latin, Greek, Cyrillic
  { pattern: /[\u3000-\u9FFF\uAC00-\uD7AF]/, width: 105 }, // Chinese, Japanese, Korean
  { pattern: /[\u2000-\u2BFF]/, width: 180 }, // Symbols and arrows
];
const DEFAULT_WIDTH = 140;

function getCharacterWidth(character: string): number {
  return (
    asciiWidths[character.charCodeAt(0) - FIRST_ASCII_CODE] ??
    scriptWidths.find(({ pattern }) => pattern.test(character))?.width ??
    DEFAULT_WIDTH
  );
}

/** Returns an upper bound of the width of `text` in Inter Bold, before kerning. */
export function measureTextWidth(text: string, fontSize: number): number {
  let width = 0;
  // Decomposed, an accented letter is measured as its base letter.
  for (const character of text.normalize('NFD')) width += getCharacterWidth(character);
  return (width * fontSize) / 100;
}
