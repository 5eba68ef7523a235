/** A vector picture that the app, the manager and the symbol rasterizer all render alike. */
export interface Drawing {
  /** The view box is `0 0 width height`. */
  width: number;
  height: number;
  /** In painting order. */
  shapes: readonly Shape[];
}

export type Shape = PathShape | CircleShape | TextShape;

/** An absent `fill` or `stroke` paints nothing. Strokes have round caps and joins. */
export interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface PathShape extends Paint {
  kind: 'path';
  /** SVG path data. */
  d: string;
  /** An SVG transform list, such as `translate(4 4) scale(0.5)`. */
  transform?: string;
}

export interface CircleShape extends Paint {
  kind: 'circle';
  cx: number;
  cy: number;
  r: number;
}

/** One line of text in Inter Bold. */
export interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  /** The point of the line that lies at `x`. */
  anchor: 'start' | 'middle' | 'end';
  fill: string;
}

/** The height of a capital letter of Inter, as a fraction of `fontSize`. */
export const CAP_HEIGHT_RATIO = 0.7275;

export interface PaintAttributes {
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
}

/** Returns the SVG attributes of `paint`, under the prop names of react-native-svg and React DOM. */
export function getPaintAttributes(paint: Paint): PaintAttributes {
  return {
    fill: paint.fill ?? 'none',
    stroke: paint.stroke ?? 'none',
    strokeWidth: paint.strokeWidth ?? 1,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
