import { foldText } from '@/lib/text';

/** Articles and prepositions of the three languages. "UN", "no" and "not" carry meaning. */
const stopWords = new Set(
  (
    'a an and are at by for in is of on or that the to with ' +
    'al con de del el en la las los o para por que se una y ' +
    'au aux d dans des du est et l le les ou pour qui sur une'
  ).split(' '),
);

/** Drops a plural "s", which all three languages use. Short words such as "gas" keep theirs. */
function toSingular(word: string): string {
  return word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
}

/** Splits `text` into the normalized words that the icon index stores and is queried with. */
export function splitSearchWords(text: string): string[] {
  const words = foldText(text).match(/[a-z0-9]+/g) ?? [];
  const significantWords = words.filter((word) => !stopWords.has(word));
  // A stop word alone is the start of a longer word: "de" on the way to "destroyed".
  return (significantWords.length > 0 ? significantWords : words).map(toSingular);
}

/** Returns `word` with each pair of adjacent letters swapped in turn. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

const inflectionPattern = /(ing|ed|ee|ie|[aeo])$/;
const MIN_STEM_LENGTH = 4;

/** Drops a verb or gender ending, so that as a prefix "collapsed" also finds "collapse". */
export function stripInflection(word: string): string {
  const stem = word.replace(inflectionPattern, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : word;
}
