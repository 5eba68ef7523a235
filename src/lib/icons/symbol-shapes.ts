import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';

import {
  capHeightRatio,
  type CircleShape,
  type Drawing,
  type Paint,
  type PathShape,
  type Shape,
  type TextShape,
} from '@/lib/drawing';

/** The side of every symbol's view box. */
export const symbolSize = 48;
const center = symbolSize / 2;

/** Symbols are standardized, so their colors are the same in both themes. */
export const black = '#000000';
export const white = '#FFFFFF';

export function createSymbol(...shapes: Shape[]): Drawing {
  return { width: symbolSize, height: symbolSize, shapes };
}

export function createPath(d: string, paint: Paint): PathShape {
  return { kind: 'path', d, ...paint };
}

export function createCenteredCircle(r: number, paint: Paint): CircleShape {
  return { kind: 'circle', cx: center, cy: center, r, ...paint };
}

export function createCenteredText(text: string, fontSize: number, fill = black): TextShape {
  const y = center + (fontSize * capHeightRatio) / 2;
  return { kind: 'text', text, x: center, y, fontSize, anchor: 'middle', fill };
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
  const left = (center - (width * scale) / 2).toFixed(2);
  const top = (center - (height * scale) / 2).toFixed(2);
  return {
    kind: 'path',
    d: [pathData].flat().join(' '),
    transform: `translate(${left} ${top}) scale(${scale.toFixed(5)})`,
    fill,
  };
}
