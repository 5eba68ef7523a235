import type { PageGesture, Point } from '@/lib/pdf/page-transform';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
/** Wide, because a gloved finger is imprecise. */
const TAP_RADIUS = 30;
const WHEEL_PIXELS_PER_DOUBLING = 300;

function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getPosition({ clientX, clientY }: MouseEvent): Point {
  return { x: clientX, y: clientY };
}

/** The midpoint of the first two pointers and their distance, which is 0 for one pointer. */
function measurePointers(first: Point, second = first): { center: Point; span: number } {
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    span: computeDistance(first, second),
  };
}

function listenToDragAndPinch(onGesture: (gesture: PageGesture) => void): void {
  const pointers = new Map<number, Point>();

  addEventListener('pointerdown', (event) => {
    if (pointers.size < 2) pointers.set(event.pointerId, getPosition(event));
  });
  addEventListener('pointermove', (event) => {
    const previousPosition = pointers.get(event.pointerId);
    if (!previousPosition) return;
    const otherPosition = [...pointers.values()].find((position) => position !== previousPosition);
    const before = measurePointers(previousPosition, otherPosition);
    const after = measurePointers(getPosition(event), otherPosition);
    pointers.set(event.pointerId, getPosition(event));
    const zoomFactor = before.span > 0 && after.span > 0 ? after.span / before.span : 1;
    onGesture({ from: before.center, to: after.center, zoomFactor });
  });
  for (const type of ['pointerup', 'pointercancel'] as const) {
    addEventListener(type, (event) => pointers.delete(event.pointerId));
  }
}

function listenToDoubleTap(onDoubleTap: (position: Point) => void): void {
  let firstTouch: PointerEvent | null = null;

  addEventListener('pointerdown', (event) => {
    const isSecondTap =
      event.isPrimary &&
      firstTouch !== null &&
      event.timeStamp - firstTouch.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
      computeDistance(getPosition(event), getPosition(firstTouch)) < TAP_RADIUS;
    firstTouch = event.isPrimary && !isSecondTap ? event : null;
    if (isSecondTap) onDoubleTap(getPosition(event));
  });
  addEventListener('pointermove', (event) => {
    if (firstTouch && computeDistance(getPosition(event), getPosition(firstTouch)) >= TAP_RADIUS) {
      firstTouch = null;
    }
  });
}

/** Reports drags, pinches, double taps and the wheel of an attached mouse. */
export function listenToGestures(onGesture: (gesture: PageGesture) => void): void {
  function zoomAt(position: Point, zoomFactor: number): void {
    onGesture({ from: position, to: position, zoomFactor });
  }

  listenToDragAndPinch(onGesture);
  listenToDoubleTap((position) => zoomAt(position, DOUBLE_TAP_ZOOM_FACTOR));
  addEventListener('wheel', (event) =>
    zoomAt(getPosition(event), 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING)),
  );
}
