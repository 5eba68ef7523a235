import { measureTextWidth } from './measure-text';

export interface TextBox {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

export interface FittedText {
  lines: string[];
  fontSize: number;
  box: TextBox;
}

/** Leaves room for an accent above a capital and for a descender. */
export const LINE_HEIGHT_RATIO = 1.25;
const SHRINK_FACTOR = 0.95;
/** A word is split only once shrinking to this share of the full size has not made it fit. */
const WORD_SPLIT_RATIO = 0.45;

/** Splits `word` into parts of at most `maxWidth`, never between a letter and its accent. */
function splitWord(word: string, maxWidth: number, fontSize: number): string[] {
  const parts: string[] = [];
  let part = '';
  let partWidth = 0;
  for (const character of word) {
    const characterWidth = measureTextWidth(character, fontSize);
    if (part && characterWidth > 0 && partWidth + characterWidth > maxWidth) {
      parts.push(part);
      part = '';
      partWidth = 0;
    }
    part += character;
    partWidth += characterWidth;
  }
  return [...parts, part];
}

function wrapWords(words: string[], maxWidth: number, fontSize: number): string[] {
  const spaceWidth = measureTextWidth(' ', fontSize);
  const lines: string[] = [];
  let lineWidth = Infinity;
  for (const word of words) {
    const wordWidth = measureTextWidth(word, fontSize);
    if (lineWidth + spaceWidth + wordWidth <= maxWidth) {
      lines[lines.length - 1] += ` ${word}`;
      lineWidth += spaceWidth + wordWidth;
    } else {
      lines.push(word);
      lineWidth = wordWidth;
    }
  }
  return lines;
}

/**
 * Lays `paragraphs` out at the largest size up to `maxFontSize` at which they fit one of `boxes`.
 * Each paragraph starts a line, and no character is dropped.
 */
export function fitText(
  paragraphs: readonly string[],
  boxes: readonly [TextBox, ...TextBox[]],
  maxFontSize: number,
): FittedText {
  const paragraphWords = paragraphs.map((paragraph) => paragraph.split(/\s+/).filter(Boolean));
  for (let fontSize = maxFontSize; ; fontSize *= SHRINK_FACTOR) {
    const canSplitWords = fontSize < maxFontSize * WORD_SPLIT_RATIO;
    for (const box of boxes) {
      const lines = paragraphWords.flatMap((words) => {
        const parts = canSplitWords
          ? words.flatMap((word) => splitWord(word, box.width, fontSize))
          : words;
        return wrapWords(parts, box.width, fontSize);
      });
      const isFitting =
        lines.length * fontSize * LINE_HEIGHT_RATIO <= box.height &&
        lines.every((line) => measureTextWidth(line, fontSize) <= box.width);
      if (isFitting) return { lines, fontSize, box };
    }
  }
}

export function getTextHeight({ lines, fontSize }: FittedText): number {
  return lines.length * fontSize * LINE_HEIGHT_RATIO;
}

export function getTextWidth({ lines, fontSize }: FittedText): number {
  return Math.max(0, ...lines.map((line) => measureTextWidth(line, fontSize)));
}
