import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';

import {
  CAP_HEIGHT_RATIO,
  type CircleShape,
  type Drawing,
  type Paint,
  type PathShape,
  type Shape,
  type TextShape,
} from '@/lib/drawing';

/** The side of every symbol's view box. */
const SYMBOL_SIZE = 48;
const CENTER = SYMBOL_SIZE / 2;

/** Symbols are standardized, so their colors are the same in both themes. */
export const black = '#000000';
export const white = '#FFFFFF';

export function createSymbol(...shapes: Shape[]): Drawing {
  return { width: SYMBOL_SIZE, height: SYMBOL_SIZE, shapes };
}

export function createPath(d: string, paint: Paint): PathShape {
  return { kind: 'path', d, ...paint };
}

export function createCenteredCircle(r: number, paint: Paint): CircleShape {
  return { kind: 'circle', cx: CENTER, cy: CENTER, r, ...paint };
}

export function createCenteredText(text: string, fontSize: number, fill = black): TextShape {
  const y = CENTER + (fontSize * CAP_HEIGHT_RATIO) / 2;
  return { kind: 'text', text, x: CENTER, y, fontSize, anchor: 'middle', fill };
}

/** Scales a Font Awesome glyph so that the diagonal of its box is `diameter`. */
export function createCenteredGlyph(
  glyph: IconDefinition,
  diameter: number,
  fill = black,
): PathShape {
  const [width, height, , , pathData] = glyph.icon;
  // A narrow glyph is measured as a square, or it would be taller than the others.
  const scale = diameter / Math.hypot(Math.max(width, height), height);
  const left = (CENTER - (width * scale) / 2).toFixed(2);
  const top = (CENTER - (height * scale) / 2).toFixed(2);
  return {
    kind: 'path',
    d: [pathData].flat().join(' '),
    transform: `translate(${left} ${top}) scale(${scale.toFixed(5)})`,
    fill,
  };
}
