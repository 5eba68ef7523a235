import type { Drawing } from '@/lib/drawing';

import { fitText, type TextBox } from './fit-text';
import { formatPaintedDate } from './painted-text';
import {
  CENTER_X,
  createStroke,
  createTextBlock,
  createTextLine,
  DRAWING_WIDTH,
  type MarkingPalette,
  type Point,
} from './shapes';
import type { MarkingPreviewContent } from './types';

const HEIGHT = 520;
const CENTER_Y = 196;
const HALF_DIAGONAL = 160;

const diamond: Point[] = [
  [CENTER_X, CENTER_Y - HALF_DIAGONAL],
  [CENTER_X + HALF_DIAGONAL, CENTER_Y],
  [CENTER_X, CENTER_Y + HALF_DIAGONAL],
  [CENTER_X - HALF_DIAGONAL, CENTER_Y],
  [CENTER_X, CENTER_Y - HALF_DIAGONAL],
];
const captionBox: TextBox = { centerX: CENTER_X, centerY: 438, width: 580, height: 112 };

/** The INSARAG rapid clearance marking: a diamond with the letter, and team and date below it. */
export function createClearanceDrawing(
  { letter, teamIdLabel, clearedAt }: Extract<MarkingPreviewContent, { kind: 'clearance' }>,
  palette: MarkingPalette,
): Drawing {
  const caption = [teamIdLabel.toUpperCase(), formatPaintedDate(clearedAt)];
  return {
    width: DRAWING_WIDTH,
    height: HEIGHT,
    shapes: [
      createStroke(diamond, 14, palette),
      ...(letter ? [createTextLine(letter, [CENTER_X, CENTER_Y], 136, palette)] : []),
      ...createTextBlock(fitText(caption, [captionBox], 44), palette),
    ],
  };
}
