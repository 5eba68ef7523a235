import type { Drawing, Shape } from '@/lib/drawing';

import { fitText, type TextBox } from './fit-text';
import { formatPaintedDate, formatPaintedTime } from './painted-text';
import {
  CENTER_X,
  createStroke,
  createTextBlock,
  DRAWING_WIDTH,
  listRectangleCorners,
  type MarkingPalette,
} from './shapes';
import type { SearchMarking } from './types';

const HEIGHT = 520;
const CENTER_Y = 226;
/** The horizontal and vertical distance from the centre of the X to the end of a stroke. */
const ARM = 168;
const STROKE_WIDTH = 16;
const DOT_RADIUS = 24;
/** The horizontal distance kept between a text box and the centre line of a stroke. */
const STROKE_CLEARANCE = 22;
const EDGE_MARGIN = 14;

const exitBox: TextBox = { centerX: CENTER_X, centerY: 76, width: 150, height: 84 };
const victimsBox: TextBox = { centerX: CENTER_X, centerY: 358, width: 120, height: 100 };
const areaBox: TextBox = { centerX: CENTER_X, centerY: 463, width: 196, height: 50 };
const areaFrame = listRectangleCorners(CENTER_X - 110, 430, CENTER_X + 110, 496);

/** A box in the left (-1) or right (1) quadrant. The taller it is, the narrower it must be. */
function createSideBox(side: -1 | 1, height: number): TextBox {
  const innerOffset = height / 2 + STROKE_CLEARANCE;
  const outerOffset = CENTER_X - EDGE_MARGIN;
  return {
    centerX: CENTER_X + (side * (innerOffset + outerOffset)) / 2,
    centerY: CENTER_Y,
    width: outerOffset - innerOffset,
    height,
  };
}

function listSideBoxes(side: -1 | 1): [TextBox, ...TextBox[]] {
  const otherHeights = [50, 90, 170, 210, 250, 290];
  return [createSideBox(side, 130), ...otherHeights.map((height) => createSideBox(side, height))];
}

function createEntryShapes(marking: SearchMarking, palette: MarkingPalette): Shape[] {
  const { teamIdLabel, timeIn } = marking;
  const paragraphs = [
    teamIdLabel.toUpperCase(),
    formatPaintedDate(timeIn),
    formatPaintedTime(timeIn),
  ];
  return [
    createStroke(
      [
        [CENTER_X - ARM, CENTER_Y - ARM],
        [CENTER_X + ARM, CENTER_Y + ARM],
      ],
      STROKE_WIDTH,
      palette,
    ),
    ...createTextBlock(fitText(paragraphs, listSideBoxes(-1), 32), palette),
  ];
}

function createCompletionShape(isComplete: boolean, palette: MarkingPalette): Shape {
  if (!isComplete) {
    return { kind: 'circle', cx: CENTER_X, cy: CENTER_Y, r: DOT_RADIUS, fill: palette.stroke };
  }
  return createStroke(
    [
      [CENTER_X + ARM, CENTER_Y - ARM],
      [CENTER_X - ARM, CENTER_Y + ARM],
    ],
    STROKE_WIDTH,
    palette,
  );
}

function getSearchedAreaText({ searchedArea, complete }: SearchMarking): string {
  return searchedArea.trim().toUpperCase() || (complete ? 'ALL' : 'PARTIAL');
}

function createExitShapes(
  marking: SearchMarking,
  timeOut: string,
  palette: MarkingPalette,
): Shape[] {
  const victims = [`${marking.liveCount ?? '?'} L`, `${marking.deadCount ?? '?'} D`];
  const texts = [
    fitText([formatPaintedDate(timeOut), formatPaintedTime(timeOut)], [exitBox], 32),
    fitText([marking.hazards.toUpperCase()], listSideBoxes(1), 40),
    fitText(victims, [victimsBox], 40),
    fitText([getSearchedAreaText(marking)], [areaBox], 32),
  ];
  return [
    createCompletionShape(marking.complete, palette),
    // The frame is below the X, never around it: an X in a square means "may collapse suddenly".
    createStroke(areaFrame, 8, palette),
    ...texts.flatMap((text) => createTextBlock(text, palette)),
  ];
}

/** The FEMA search X: one stroke and the left text on entry, and the rest on exit. */
export function createSearchDrawing(marking: SearchMarking, palette: MarkingPalette): Drawing {
  const exitShapes = marking.timeOut ? createExitShapes(marking, marking.timeOut, palette) : [];
  return {
    width: DRAWING_WIDTH,
    height: HEIGHT,
    shapes: [...createEntryShapes(marking, palette), ...exitShapes],
  };
}
