import { splitIntoSegments } from '@/lib/tracks/track-points';

import type {
  ExportDocument,
  ExportTrack,
  ExportTrackPoint,
  ExportWaypoint,
} from './export-document';
import {
  escapeXmlText,
  formatDegrees,
  formatElevation,
  formatUtcInstant,
  serializeTextElement,
  xmlDeclaration,
} from './xml-text';

/** KML writes a color as aabbggrr; this is the app's accent orange. */
const trackStyle =
  '<Style id="track"><LineStyle><color>ff0c41c2</color><width>4</width></LineStyle></Style>';

interface KmlPosition {
  lat: number;
  lon: number;
  ele?: number | null;
}

/** An unknown altitude is left out, since 0 would claim sea level. */
function formatCoordinateTuple({ lat, lon, ele }: KmlPosition): string {
  const elevation = typeof ele === 'number' ? `,${formatElevation(ele)}` : '';
  return `${formatDegrees(lon)},${formatDegrees(lat)}${elevation}`;
}

function serializePoint(position: KmlPosition): string {
  return `<Point><coordinates>${formatCoordinateTuple(position)}</coordinates></Point>`;
}

function serializeTimeStamp(instant: string): string {
  return `<TimeStamp><when>${formatUtcInstant(instant)}</when></TimeStamp>`;
}

/** Viewers render `description` as HTML, so the note is escaped for HTML and then for XML. */
function serializeDescription(note: string): string {
  return serializeTextElement('description', escapeXmlText(note).replaceAll('\n', '<br>'));
}

function serializeDataField(name: string, value: string): string {
  return `<Data name="${name}"><value>${escapeXmlText(value)}</value></Data>`;
}

function serializeWaypoint(waypoint: ExportWaypoint): string {
  return [
    '<Placemark>',
    serializeTextElement('name', waypoint.name || waypoint.iconLabel),
    serializeDescription(waypoint.note),
    serializeTimeStamp(waypoint.createdAt),
    '<ExtendedData>',
    serializeDataField('iconId', waypoint.iconId),
    serializeDataField('iconLabel', waypoint.iconLabel),
    '</ExtendedData>',
    serializePoint(waypoint),
    '</Placemark>',
  ].join('');
}

/** A LineString needs two positions, so a segment of one is a Point. */
function serializeSegment(points: ExportTrackPoint[]): string {
  const coordinates = `<coordinates>${points.map(formatCoordinateTuple).join('\n')}</coordinates>`;
  return points.length === 1
    ? `<Point>${coordinates}</Point>`
    : `<LineString><tessellate>1</tessellate>${coordinates}</LineString>`;
}

function serializeTrackGeometry(points: readonly ExportTrackPoint[]): string {
  const segments = splitIntoSegments(points).map(serializeSegment);
  const geometries = segments.join('\n');
  return segments.length === 1 ? geometries : `<MultiGeometry>${geometries}</MultiGeometry>`;
}

/** The point is hidden itself too, for viewers that ignore the visibility of its Folder. */
function serializeTimedPoint(point: ExportTrackPoint): string {
  const content = `${serializeTimeStamp(point.time)}${serializePoint(point)}`;
  return `<Placemark><visibility>0</visibility>${content}</Placemark>`;
}

/** A LineString has no times, so a hidden Folder repeats each point with its own. */
function serializeTrack({ name, points }: ExportTrack): string {
  const nameElement = serializeTextElement('name', name);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return `<Folder>${nameElement}</Folder>`;

  const begin = `<begin>${formatUtcInstant(firstPoint.time)}</begin>`;
  const end = `<end>${formatUtcInstant(lastPoint.time)}</end>`;
  return [
    `<Placemark>${nameElement}<TimeSpan>${begin}${end}</TimeSpan><styleUrl>#track</styleUrl>`,
    serializeTrackGeometry(points),
    '</Placemark>',
    `<Folder>${serializeTextElement('name', `${name} (points)`)}<visibility>0</visibility>`,
    points.map(serializeTimedPoint).join('\n'),
    '</Folder>',
  ].join('\n');
}

/** Writes KML 2.2. The schema fixes the order of the children of a Placemark. */
export function serializeKml({ name, tracks, waypoints }: ExportDocument): string {
  return [
    xmlDeclaration,
    '<kml xmlns="http://www.opengis.net/kml/2.2">',
    `<Document>${serializeTextElement('name', name)}`,
    trackStyle,
    ...waypoints.map(serializeWaypoint),
    ...tracks.map(serializeTrack),
    '</Document>',
    '</kml>\n',
  ].join('\n');
}
