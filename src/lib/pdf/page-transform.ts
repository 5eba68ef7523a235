export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Maps a PDF page to the screen: a page position `p`, in points, appears at `p * scale + (x, y)`. */
export interface PageTransform extends Point {
  scale: number;
}

export interface PageLayout {
  page: Size;
  viewport: Size;
}

/** Shows 2-point lettering 16 pixels high, whatever the size of the sheet. */
const MAX_SCALE = 8;
const PAGE_MARGIN = 8;

function computeFitScale({ page, viewport }: PageLayout): number {
  return Math.min(
    Math.max(viewport.width - 2 * PAGE_MARGIN, 1) / page.width,
    Math.max(viewport.height - 2 * PAGE_MARGIN, 1) / page.height,
  );
}

/** Centers a page that is shorter than the viewport, and keeps a longer one covering it. */
function clampOffset(offset: number, pageLength: number, viewportLength: number): number {
  const minOffset = viewportLength - pageLength - PAGE_MARGIN;
  if (minOffset >= PAGE_MARGIN) return (viewportLength - pageLength) / 2;
  return Math.min(PAGE_MARGIN, Math.max(minOffset, offset));
}

export function clampTransform(transform: PageTransform, layout: PageLayout): PageTransform {
  const { page, viewport } = layout;
  const scale = Math.max(transform.scale, computeFitScale(layout));
  return {
    scale,
    x: clampOffset(transform.x, page.width * scale, viewport.width),
    y: clampOffset(transform.y, page.height * scale, viewport.height),
  };
}

export function createFitTransform(layout: PageLayout): PageTransform {
  return clampTransform({ scale: 0, x: 0, y: 0 }, layout);
}

export interface PageGesture {
  /** The screen position that was touched, and where it has been moved to. */
  from: Point;
  to: Point;
  zoomFactor: number;
}

/** Pans and zooms so that the content that was at `from` is at `to`. */
export function applyGesture(
  transform: PageTransform,
  { from, to, zoomFactor }: PageGesture,
  layout: PageLayout,
): PageTransform {
  const scale = Math.max(
    computeFitScale(layout),
    Math.min(MAX_SCALE, transform.scale * zoomFactor),
  );
  const ratio = scale / transform.scale;
  return clampTransform(
    { scale, x: to.x - (from.x - transform.x) * ratio, y: to.y - (from.y - transform.y) * ratio },
    layout,
  );
}
