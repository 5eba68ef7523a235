import type { Drawing, Shape } from '@/lib/drawing';

import { measureTextWidth } from './measure-text';
import {
  CENTER_X,
  createArrow,
  createStroke,
  createTextLine,
  DRAWING_WIDTH,
  type MarkingPalette,
  type Point,
} from './shapes';
import type { VictimMarking } from './types';

const MIN_HEIGHT = 520;
const MARGIN = 44;
const V_HEIGHT = 250;
const V_HALF_WIDTH = 96;
const TEXT_GAP = 26;
const LINE_HEIGHT = 72;
const FONT_SIZE = 56;
const STRIKE_OVERHANG = 14;
const ARROW_OFFSET = 190;

interface CountLine {
  text: string;
  isStruckThrough: boolean;
}

function listCountLines(letter: 'L' | 'D', counts: number[]): CountLine[] {
  return counts.map((count, index) => ({
    text: `${letter}-${count}`,
    isStruckThrough: index < counts.length - 1,
  }));
}

function createCountShapes(line: CountLine, centerY: number, palette: MarkingPalette): Shape[] {
  const text = createTextLine(line.text, [CENTER_X, centerY], FONT_SIZE, palette);
  if (!line.isStruckThrough) return [text];
  // Slanted, so that it cannot be mistaken for the dash of the text.
  const halfWidth = measureTextWidth(line.text, FONT_SIZE) / 2 + STRIKE_OVERHANG;
  const strike: Point[] = [
    [CENTER_X - halfWidth, centerY + 14],
    [CENTER_X + halfWidth, centerY - 14],
  ];
  return [text, createStroke(strike, 7, palette)];
}

/** The INSARAG victim marking: a V, with the history of the live and dead counts below it. */
export function createVictimDrawing(marking: VictimMarking, palette: MarkingPalette): Drawing {
  const lines = [
    ...listCountLines('L', marking.liveCounts),
    ...listCountLines('D', marking.deadCounts),
  ];
  const contentHeight = V_HEIGHT + (lines.length > 0 ? TEXT_GAP + lines.length * LINE_HEIGHT : 0);
  const height = Math.max(MIN_HEIGHT, contentHeight + 2 * MARGIN);
  const top = (height - contentHeight) / 2;
  const textTop = top + V_HEIGHT + TEXT_GAP;
  const letterV: Point[] = [
    [CENTER_X - V_HALF_WIDTH, top],
    [CENTER_X, top + V_HEIGHT],
    [CENTER_X + V_HALF_WIDTH, top],
  ];

  const shapes: Shape[] = [
    createStroke(letterV, 20, palette),
    ...lines.flatMap((line, lineIndex) =>
      createCountShapes(line, textTop + (lineIndex + 0.5) * LINE_HEIGHT, palette),
    ),
  ];
  if (marking.arrow) {
    const arrowX = CENTER_X + (marking.arrow === 'left' ? -ARROW_OFFSET : ARROW_OFFSET);
    shapes.push(...createArrow(marking.arrow, [arrowX, top + V_HEIGHT / 2], palette));
  }
  return { width: DRAWING_WIDTH, height, shapes };
}
