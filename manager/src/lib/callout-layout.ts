/** A position on the map's canvas, in pixels. */
interface Pixel {
  x: number;
  y: number;
}

export const calloutSize = { width: 132, height: 42 };
/** From the center of a marker to that of its callout. */
const CALLOUT_OFFSET = 44;
/** Half the size of a callout, plus enough of a marker to recognize it. */
const markerClearance = { width: 60, height: 30 };

function isWithin(first: Pixel, second: Pixel, { width, height }: typeof calloutSize): boolean {
  return Math.abs(first.x - second.x) < width && Math.abs(first.y - second.y) < height;
}

/**
 * Moves each of `anchors`, in order, above or below its marker: to the side that covers fewer of
 * `markers`. One that would overlap an earlier callout on both sides is left out.
 */
export function layOutCallouts<Anchor extends Pixel>(
  anchors: Anchor[],
  markers: Pixel[],
): Anchor[] {
  const callouts: Anchor[] = [];
  const countCoveredMarkers = (callout: Pixel) =>
    markers.filter((marker) => isWithin(callout, marker, markerClearance)).length;

  for (const anchor of anchors) {
    const [bestCandidate] = [-CALLOUT_OFFSET, CALLOUT_OFFSET]
      .map((offset) => ({ ...anchor, y: anchor.y + offset }))
      .filter((candidate) => !callouts.some((other) => isWithin(candidate, other, calloutSize)))
      .sort((first, second) => countCoveredMarkers(first) - countCoveredMarkers(second));
    if (bestCandidate) callouts.push(bestCandidate);
  }
  return callouts;
}
