import { splitIntoSegments } from '@/lib/tracks/track-points';

import type {
  ExportDocument,
  ExportTrack,
  ExportTrackPoint,
  ExportWaypoint,
} from './export-document';
import {
  formatDegrees,
  formatElevation,
  formatUtcInstant,
  serializeTextElement,
  xmlDeclaration,
} from './xml-text';

const antimeridianText = formatDegrees(180);

function serializePositionAttributes({ lat, lon }: { lat: number; lon: number }): string {
  const lonText = formatDegrees(lon);
  // The schema's longitude range is [-180, 180).
  const validLonText = lonText === antimeridianText ? formatDegrees(-180) : lonText;
  return `lat="${formatDegrees(lat)}" lon="${validLonText}"`;
}

function serializeWaypoint(waypoint: ExportWaypoint): string {
  return [
    `<wpt ${serializePositionAttributes(waypoint)}>`,
    `<time>${formatUtcInstant(waypoint.createdAt)}</time>`,
    serializeTextElement('name', waypoint.name || waypoint.iconLabel),
    serializeTextElement('desc', waypoint.note),
    serializeTextElement('sym', waypoint.iconLabel),
    serializeTextElement('type', waypoint.iconId),
    '</wpt>',
  ].join('');
}

function serializeTrackPoint(point: ExportTrackPoint): string {
  const elevation = typeof point.ele === 'number' ? `<ele>${formatElevation(point.ele)}</ele>` : '';
  const time = `<time>${formatUtcInstant(point.time)}</time>`;
  return `<trkpt ${serializePositionAttributes(point)}>${elevation}${time}</trkpt>`;
}

function serializeSegment(points: ExportTrackPoint[]): string {
  return `<trkseg>\n${points.map(serializeTrackPoint).join('\n')}\n</trkseg>`;
}

function serializeTrack(track: ExportTrack): string {
  return [
    `<trk>${serializeTextElement('name', track.name)}`,
    ...splitIntoSegments(track.points).map(serializeSegment),
    '</trk>',
  ].join('\n');
}

/** Writes GPX 1.1. The schema fixes the order of the elements: every `wpt` precedes `trk`. */
export function serializeGpx({ name, tracks, waypoints }: ExportDocument): string {
  return [
    xmlDeclaration,
    '<gpx version="1.1" creator="Sectormark" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${serializeTextElement('name', name)}</metadata>`,
    ...waypoints.map(serializeWaypoint),
    ...tracks.map(serializeTrack),
    '</gpx>\n',
  ].join('\n');
}
