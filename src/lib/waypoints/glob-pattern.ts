import { foldText } from '@/lib/text';

/** Latin, Greek and Cyrillic, then the additional Latin letters of Vietnamese. */
const letterRanges = [
  [0x41, 0x4ff],
  [0x1e00, 0x1eff],
] as const;

let variantsByLetter: Map<string, string> | undefined;

/** Maps a folded letter to all the letters that fold to it: "e" to "EeÈÉ…". */
function groupLetterVariants(): Map<string, string> {
  const variants = new Map<string, string>();
  for (const [firstCodePoint, lastCodePoint] of letterRanges) {
    for (let codePoint = firstCodePoint; codePoint <= lastCodePoint; codePoint += 1) {
      const letter = String.fromCodePoint(codePoint);
      if (letter.toLowerCase() === letter.toUpperCase()) continue;
      const foldedLetter = foldText(letter);
      variants.set(foldedLetter, (variants.get(foldedLetter) ?? '') + letter);
    }
  }
  return variants;
}

function createCharacterPattern(character: string): string {
  if ('*?['.includes(character)) return `[${character}]`;
  variantsByLetter ??= groupLetterVariants();
  const variants = variantsByLetter.get(foldText(character));
  return variants ? `[${variants}]` : character;
}

/**
 * Returns an SQLite GLOB pattern for text that contains `word` in any case and with any accents.
 * SQLite's LIKE ignores the case of ASCII letters only.
 */
export function createContainsPattern(word: string): string {
  return `*${[...word.normalize('NFC')].map(createCharacterPattern).join('')}*`;
}
