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
// A word stays whole until the text has shrunk to these shares of its full size.
const HYPHEN_BREAK_RATIO = 0.62;
const CHARACTER_BREAK_RATIO = 0.42;

/** Joins `units` into parts of at most `maxWidth`. An accent, which has no width, starts no part. */
function packUnits(units: Iterable<string>, maxWidth: number, fontSize: number): string[] {
  const parts: string[] = [];
  let part = '';
  let partWidth = 0;
  for (const unit of units) {
    const unitWidth = measureTextWidth(unit, fontSize);
    if (part && unitWidth > 0 && partWidth + unitWidth > maxWidth) {
      parts.push(part);
      part = '';
      partWidth = 0;
    }
    part += unit;
    partWidth += unitWidth;
  }
  return [...parts, part];
}

/** Breaks a word that is too wide after its hyphens, and at a smaller `sizeRatio` anywhere. */
function splitWord(word: string, maxWidth: number, fontSize: number, sizeRatio: number): string[] {
  if (sizeRatio >= HYPHEN_BREAK_RATIO) return [word];
  const parts = packUnits(word.match(/[^-]*-|[^-]+/g) ?? [], maxWidth, fontSize);
  if (sizeRatio >= CHARACTER_BREAK_RATIO) return parts;
  return parts.flatMap((part) => packUnits(part, maxWidth, fontSize));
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
    const sizeRatio = fontSize / maxFontSize;
    for (const box of boxes) {
      const lines = paragraphWords.flatMap((words) => {
        const parts = words.flatMap((word) => splitWord(word, box.width, fontSize, sizeRatio));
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
