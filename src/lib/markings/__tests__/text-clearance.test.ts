import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { type BoundingBox, type Glyph, parse as parseFont } from 'opentype.js';

import type { Drawing, TextShape } from '@/lib/drawing';

import { createMarkingDrawing } from '../marking-drawing';
import { arrowDirections, type MarkingContent, markingLimits } from '../types';
import { listSegments, listTexts, type Point, type Segment } from './drawing-geometry';
import { searchMarking } from './marking-samples';

// The oracle is the font's own outlines, not the width table that the layout uses.
const font = parseFont(new Uint8Array(readFileSync('assets/fonts/Inter-Bold.ttf')).buffer);

interface InkBox {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const glyphBoxes = new Map<Glyph, BoundingBox>();

function getGlyphBox(glyph: Glyph): BoundingBox {
  const box = glyphBoxes.get(glyph) ?? glyph.getBoundingBox();
  glyphBoxes.set(glyph, box);
  return box;
}

function measureInk({ text, x, y, fontSize }: TextShape): InkBox {
  const scale = fontSize / font.unitsPerEm;
  const glyphs = Array.from(text, (character) => font.charToGlyph(character));
  let penX = x - (glyphs.reduce((sum, glyph) => sum + (glyph.advanceWidth ?? 0), 0) * scale) / 2;
  const ink = { left: x, right: x, top: y, bottom: y };
  for (const glyph of glyphs) {
    const { x1, x2, y1, y2 } = getGlyphBox(glyph);
    ink.left = Math.min(ink.left, penX + x1 * scale);
    ink.right = Math.max(ink.right, penX + x2 * scale);
    ink.top = Math.min(ink.top, y - y2 * scale);
    ink.bottom = Math.max(ink.bottom, y - y1 * scale);
    penX += (glyph.advanceWidth ?? 0) * scale;
  }
  return ink;
}

/**
 * Whether the centre line meets the ink box grown by the stroke's radius. A segment and a box are
 * apart only if one of three axes separates them: x, y or the segment's normal.
 */
function touchesInk({ start, end, radius }: Segment, ink: InkBox): boolean {
  const xs = [ink.left - radius, ink.right + radius] as const;
  const ys = [ink.top - radius, ink.bottom + radius] as const;
  const isApartOnAxis = (axis: keyof Point, [min, max]: readonly [number, number]) =>
    (start[axis] < min && end[axis] < min) || (start[axis] > max && end[axis] > max);
  if (isApartOnAxis('x', xs) || isApartOnAxis('y', ys)) return false;

  const cornerSides = xs.flatMap((x) =>
    ys.map((y) => (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x)),
  );
  return cornerSides.some((side) => side >= 0) && cornerSides.some((side) => side <= 0);
}

function listCrossedTexts(drawing: Drawing): string[] {
  const segments = listSegments(drawing);
  return listTexts(drawing)
    .filter((shape) => {
      const ink = measureInk(shape);
      return segments.some((segment) => touchesInk(segment, ink));
    })
    .map(({ text }) => text);
}

function isOverlapping(first: InkBox, second: InkBox): boolean {
  const isBeside = first.right <= second.left || second.right <= first.left;
  return !isBeside && first.bottom > second.top && second.bottom > first.top;
}

function createText(maxLength: number): fc.Arbitrary<string> {
  const alphabets = [
    'W',
    'W ',
    'IL1 .,',
    'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789-   ',
    'jgQÉÇŞßŒ@%( ',
    'ЖШЩЮЉΩ ',
  ];
  const units = [
    ...alphabets.map((alphabet) => fc.constantFrom(...alphabet)),
    'grapheme-ascii' as const,
  ];
  return fc.oneof(
    ...units.flatMap((unit) => [
      fc.string({ unit, maxLength, size: 'max' }),
      fc.string({ unit, maxLength, minLength: maxLength }),
    ]),
  );
}

const time = fc
  .date({ min: new Date('2027-01-01'), max: new Date('2027-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
const count = fc.oneof(fc.nat(9), fc.nat(markingLimits.count));
const counts = fc.array(count, { maxLength: markingLimits.countHistory });
const arrow = fc.constantFrom(null, ...arrowDirections);
const teamIdLabel = createText(markingLimits.teamIdLabel);
const hazards = createText(markingLimits.hazards);

const victimMarkings = fc.record({
  kind: fc.constant('victim' as const),
  liveCounts: counts,
  deadCounts: counts,
  arrow,
});
const markingsByKind: Record<string, fc.Arbitrary<MarkingContent>> = {
  search: fc.record({
    kind: fc.constant('search' as const),
    teamIdLabel,
    timeIn: time,
    timeOut: fc.option(time, { nil: null }),
    hazards,
    liveCount: fc.option(count, { nil: null }),
    deadCount: fc.option(count, { nil: null }),
    complete: fc.boolean(),
    searchedArea: createText(markingLimits.searchedArea),
  }),
  worksite: fc.record({
    kind: fc.constant('worksite' as const),
    worksiteId: createText(markingLimits.worksiteId),
    hazards,
    triageCategory: fc.constantFrom(null, 'A' as const, 'D' as const),
    asrRows: fc.array(
      fc.record({ teamIdLabel, asrLevel: fc.integer({ min: 1, max: 5 }), completedAt: time }),
      { maxLength: markingLimits.asrRows },
    ),
    isNoFurtherWork: fc.boolean(),
    arrow,
  }),
  victim: victimMarkings,
  clearance: fc.record({
    kind: fc.constant('clearance' as const),
    letter: fc.constantFrom('C' as const, 'D' as const),
    teamIdLabel,
    clearedAt: time,
  }),
};

function checkProperty<Value>(values: fc.Arbitrary<Value>, check: (value: Value) => void): void {
  fc.assert(fc.property(values, check), { seed: 1, numRuns: 100 });
}

function listStruckTexts(marking: MarkingContent): string[] {
  if (marking.kind !== 'victim') return [];
  return [
    ...marking.liveCounts.slice(0, -1).map((liveCount) => `L-${liveCount}`),
    ...marking.deadCounts.slice(0, -1).map((deadCount) => `D-${deadCount}`),
  ];
}

describe.each(Object.entries(markingsByKind))('any %s marking', (_, markings) => {
  it('has no text that touches a stroke, except the counts that are struck through', () => {
    checkProperty(markings, (marking) => {
      expect(listCrossedTexts(createMarkingDrawing(marking))).toEqual(listStruckTexts(marking));
    });
  });

  it('has no text that overlaps other text', () => {
    checkProperty(markings, (marking) => {
      const inks = listTexts(createMarkingDrawing(marking)).map(measureInk);
      const overlappingInks = inks.filter((ink, index) =>
        inks.slice(index + 1).some((otherInk) => isOverlapping(ink, otherInk)),
      );
      expect(overlappingInks).toEqual([]);
    });
  });

  it('has no text outside the picture', () => {
    checkProperty(markings, (marking) => {
      const drawing = createMarkingDrawing(marking);
      const clippedInks = listTexts(drawing)
        .map(measureInk)
        .filter(
          (ink) =>
            ink.left < 0 || ink.top < 0 || ink.right > drawing.width || ink.bottom > drawing.height,
        );
      expect(clippedInks).toEqual([]);
    });
  });
});

it('drops no character of the hazards', () => {
  const removeSpaces = (text: string) => text.replaceAll(' ', '');
  checkProperty(hazards, (text) => {
    const texts = listTexts(createMarkingDrawing({ ...searchMarking, hazards: text }));
    const paintedText = removeSpaces(texts.map((shape) => shape.text).join(''));
    expect(paintedText).toContain(removeSpaces(text.toUpperCase()));
  });
});
