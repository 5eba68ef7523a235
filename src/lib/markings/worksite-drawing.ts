import type { Drawing, Shape } from '@/lib/drawing';

import { type FittedText, fitText, getTextHeight, getTextWidth } from './fit-text';
import { formatPaintedDate } from './painted-text';
import {
  CENTER_X,
  createArrow,
  createStroke,
  createTextBlock,
  createTextLine,
  DRAWING_WIDTH,
  listRectangleCorners,
  type MarkingPalette,
} from './shapes';
import type { AsrRow, WorksiteMarking } from './types';

const MARGIN = 28;
const PADDING = 22;
const STROKE_WIDTH = 10;
/** How far the no-further-work line reaches beyond each side of the box. */
const LINE_OVERHANG = 34;
const MIN_CONTENT_WIDTH = 300;
const MAX_CONTENT_WIDTH = 496;
const MIN_ID_HEIGHT = 90;
const ROW_HEIGHT = 46;
const ROW_FONT_SIZE = 30;
/** Includes the gap on both sides of `ASR 2`. */
const LEVEL_COLUMN_WIDTH = 140;
const DATE_COLUMN_WIDTH = 120;
const FOOTER_HEIGHT = 116;

function fitCentered(text: string, width: number, height: number, fontSize: number): FittedText {
  return fitText([text], [{ centerX: CENTER_X, centerY: 0, width, height }], fontSize);
}

function fitTeamId({ teamIdLabel }: AsrRow): FittedText {
  const width = MAX_CONTENT_WIDTH - LEVEL_COLUMN_WIDTH - DATE_COLUMN_WIDTH;
  return fitCentered(teamIdLabel.toUpperCase(), width, ROW_HEIGHT, ROW_FONT_SIZE);
}

function createRowShapes(
  row: AsrRow,
  centerY: number,
  teamColumnWidth: number,
  palette: MarkingPalette,
): Shape[] {
  const left = CENTER_X - (teamColumnWidth + LEVEL_COLUMN_WIDTH + DATE_COLUMN_WIDTH) / 2;
  const levelX = left + teamColumnWidth + LEVEL_COLUMN_WIDTH / 2;
  const dateX = levelX + (LEVEL_COLUMN_WIDTH + DATE_COLUMN_WIDTH) / 2;
  return [
    ...createTextBlock(fitTeamId(row), palette, [left + teamColumnWidth / 2, centerY]),
    createTextLine(`ASR ${row.asrLevel}`, [levelX, centerY], ROW_FONT_SIZE, palette),
    createTextLine(formatPaintedDate(row.completedAt), [dateX, centerY], ROW_FONT_SIZE, palette),
  ];
}

/** The INSARAG worksite marking: hazards above a box that is sized from its text, category below. */
export function createWorksiteDrawing(marking: WorksiteMarking, palette: MarkingPalette): Drawing {
  const { asrRows, arrow } = marking;
  const category = marking.triageCategory === 'none' ? null : marking.triageCategory;
  const hazards = fitCentered(marking.hazards.toUpperCase(), DRAWING_WIDTH - 2 * MARGIN, 130, 36);
  // The ID keeps its case: the older format tells `B-2b` from its parent `B-2` by a small letter.
  const worksiteId = fitCentered(marking.worksiteId, MAX_CONTENT_WIDTH, 150, 104);

  const teamColumnWidth = Math.max(0, ...asrRows.map((row) => getTextWidth(fitTeamId(row))));
  const rowWidth = teamColumnWidth + LEVEL_COLUMN_WIDTH + DATE_COLUMN_WIDTH;
  const halfWidth = Math.max(MIN_CONTENT_WIDTH, getTextWidth(worksiteId), rowWidth) / 2 + PADDING;
  const [left, right] = [CENTER_X - halfWidth, CENTER_X + halfWidth];

  const hazardsHeight = getTextHeight(hazards);
  const top = MARGIN + hazardsHeight + PADDING;
  const dividerY = top + Math.max(MIN_ID_HEIGHT, getTextHeight(worksiteId)) + 2 * PADDING;
  const rowsTop = dividerY + PADDING / 2;
  const bottom = rowsTop + Math.max(1, asrRows.length) * ROW_HEIGHT + PADDING;
  const footerY = bottom + STROKE_WIDTH + FOOTER_HEIGHT / 2;

  const shapes: Shape[] = [
    ...createTextBlock(hazards, palette, [CENTER_X, MARGIN + hazardsHeight / 2]),
    createStroke(listRectangleCorners(left, top, right, bottom), STROKE_WIDTH, palette),
    ...createTextBlock(worksiteId, palette, [CENTER_X, (top + dividerY) / 2]),
    ...asrRows.flatMap((row, rowIndex) =>
      createRowShapes(row, rowsTop + (rowIndex + 0.5) * ROW_HEIGHT, teamColumnWidth, palette),
    ),
  ];
  if (marking.isNoFurtherWork) {
    const start = [left - LINE_OVERHANG, dividerY] as const;
    shapes.push(createStroke([start, [right + LINE_OVERHANG, dividerY]], STROKE_WIDTH, palette));
  }
  if (category) shapes.push(createTextLine(category, [CENTER_X, footerY], 88, palette));
  if (arrow) {
    const arrowX = arrow === 'left' ? left + 48 : right - 48;
    shapes.push(...createArrow(arrow, [arrowX, footerY], palette));
  }
  const footerHeight = category || arrow ? FOOTER_HEIGHT : MARGIN;
  return { width: DRAWING_WIDTH, height: bottom + footerHeight + MARGIN, shapes };
}
