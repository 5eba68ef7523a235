import { readFileSync } from 'node:fs';

import opentype from 'opentype.js';
import sharp from 'sharp';

import {
  type Drawing,
  getPaintAttributes,
  type Paint,
  type Shape,
  type TextShape,
} from '@/lib/drawing';

const font = opentype.parse(Uint8Array.from(readFileSync('assets/fonts/Inter-Bold.ttf')).buffer);

const anchorFractions = { start: 0, middle: 0.5, end: 1 };

/** Outlines make the image independent of the fonts that the machine has installed. */
function convertTextToPathData({ text, x, y, fontSize, anchor }: TextShape): string {
  const glyphs = [...text].map((character) => font.charToGlyph(character));
  const advances = glyphs.map((glyph) => ((glyph.advanceWidth ?? 0) * fontSize) / font.unitsPerEm);
  const sumAdvances = (glyphCount: number) =>
    advances.slice(0, glyphCount).reduce((sum, advance) => sum + advance, 0);
  const left = x - sumAdvances(glyphs.length) * anchorFractions[anchor];
  return glyphs
    .map((glyph, index) => glyph.getPath(left + sumAdvances(index), y, fontSize).toPathData(3))
    .join('');
}

function serializePaint(paint: Paint): string {
  const { fill, stroke, strokeWidth, strokeLinecap, strokeLinejoin } = getPaintAttributes(paint);
  return (
    `fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" ` +
    `stroke-linecap="${strokeLinecap}" stroke-linejoin="${strokeLinejoin}"`
  );
}

function serializeShape(shape: Shape): string {
  switch (shape.kind) {
    case 'path':
      return `<path d="${shape.d}" transform="${shape.transform ?? ''}" ${serializePaint(shape)}/>`;
    case 'circle':
      return `<circle cx="${shape.cx}" cy="${shape.cy}" r="${shape.r}" ${serializePaint(shape)}/>`;
    case 'text':
      return `<path d="${convertTextToPathData(shape)}" fill="${shape.fill}"/>`;
  }
}

/** Returns a square PNG whose side is `sizePx`. */
export function rasterizeDrawing(drawing: Drawing, sizePx: number): Promise<Buffer> {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" ` +
    `viewBox="0 0 ${drawing.width} ${drawing.height}">` +
    `${drawing.shapes.map(serializeShape).join('')}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toBuffer();
}
