/** A position of a track. Consecutive vertices with one `segmentIndex` are joined by a line. */
export interface TrackVertex {
  segmentIndex: number;
  lat: number;
  lon: number;
}

export type LinePosition = [lon: number, lat: number];
/** One array of positions for each segment: the coordinates of a GeoJSON MultiLineString. */
export type TrackLine = LinePosition[][];

/** Groups `vertices`, which are in recording order, into their segments. */
export function splitIntoSegments<Vertex extends TrackVertex>(
  vertices: readonly Vertex[],
): Vertex[][] {
  const segments: Vertex[][] = [];
  let segment: Vertex[] = [];
  for (const vertex of vertices) {
    if (vertex.segmentIndex !== segment[0]?.segmentIndex) {
      segment = [];
      segments.push(segment);
    }
    segment.push(vertex);
  }
  return segments;
}

export function createTrackLine(vertices: readonly TrackVertex[]): TrackLine {
  return splitIntoSegments(vertices).map((segment) =>
    segment.map(({ lon, lat }): LinePosition => [lon, lat]),
  );
}

export function countPositions(segments: readonly (readonly unknown[])[]): number {
  return segments.reduce((positionCount, segment) => positionCount + segment.length, 0);
}
