import { CAP_HEIGHT_RATIO, type PathShape, type TextShape } from '@/lib/drawing';

import { type FittedText, getTextHeight, LINE_HEIGHT_RATIO } from './fit-text';
import type { ArrowDirection } from './types';

export interface MarkingPalette {
  background: string;
  stroke: string;
  text: string;
}

/** International orange. Text uses a shade with a contrast of at least 4.5 on the background. */
export const markingPalettes = {
  light: { background: '#FFFFFF', stroke: '#EA580C', text: '#C2410C' },
  dark: { background: '#0F172A', stroke: '#F97316', text: '#FB923C' },
} as const satisfies Record<string, MarkingPalette>;

export type Point = readonly [x: number, y: number];

/** Every marking has this width, so that one stroke width looks the same in all of them. */
export const DRAWING_WIDTH = 640;
export const CENTER_X = DRAWING_WIDTH / 2;

const ARROW_HALF_LENGTH = 42;
const ARROW_HEAD_SIZE = 26;
const arrowVectors: Record<ArrowDirection, Point> = {
  up: [0, -1],
  down: [0, 1],
  left: [-1, 0],
  right: [1, 0],
};

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPath(points: readonly Point[]): string {
  return `M${points.map((point) => point.map(roundCoordinate).join(' ')).join('L')}`;
}

export function listRectangleCorners(
  left: number,
  top: number,
  right: number,
  bottom: number,
): Point[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
}

export function createStroke(
  points: readonly Point[],
  strokeWidth: number,
  palette: MarkingPalette,
): PathShape {
  return { kind: 'path', d: formatPath(points), stroke: palette.stroke, strokeWidth };
}

export function createArrow(
  direction: ArrowDirection,
  [centerX, centerY]: Point,
  palette: MarkingPalette,
): PathShape[] {
  const [unitX, unitY] = arrowVectors[direction];
  const getPoint = (along: number, across: number): Point => [
    centerX + unitX * along - unitY * across,
    centerY + unitY * along + unitX * across,
  ];
  const tip = getPoint(ARROW_HALF_LENGTH, 0);
  const headBase = ARROW_HALF_LENGTH - ARROW_HEAD_SIZE;
  const head = [getPoint(headBase, -ARROW_HEAD_SIZE), tip, getPoint(headBase, ARROW_HEAD_SIZE)];
  return [
    createStroke([getPoint(-ARROW_HALF_LENGTH, 0), tip], 10, palette),
    createStroke(head, 10, palette),
  ];
}

/** One line whose capitals are centred on the point. */
export function createTextLine(
  text: string,
  [centerX, centerY]: Point,
  fontSize: number,
  palette: MarkingPalette,
): TextShape {
  return {
    kind: 'text',
    text,
    x: roundCoordinate(centerX),
    y: roundCoordinate(centerY + (fontSize * CAP_HEIGHT_RATIO) / 2),
    fontSize: roundCoordinate(fontSize),
    anchor: 'middle',
    fill: palette.text,
  };
}

/** The lines of `text`, centred in the box that they were fitted to, or on `center`. */
export function createTextBlock(
  text: FittedText,
  palette: MarkingPalette,
  [centerX, centerY]: Point = [text.box.centerX, text.box.centerY],
): TextShape[] {
  const lineHeight = text.fontSize * LINE_HEIGHT_RATIO;
  const top = centerY - getTextHeight(text) / 2;
  return text.lines.map((line, lineIndex) =>
    createTextLine(line, [centerX, top + (lineIndex + 0.5) * lineHeight], text.fontSize, palette),
  );
}
