import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import type { Feature, Geometry, Position } from 'geojson';

import type { ExportFormat } from '@/lib/export/export-document';

export interface ParsedWaypoint {
  name: string;
  description: string;
  position: Position;
  time: string;
}

export interface ParsedTrack {
  name: string;
  segments: Position[][];
  times: string[];
}

export interface ParsedExport {
  waypoints: ParsedWaypoint[];
  tracks: ParsedTrack[];
}

type ParsedFeature = Feature<Geometry | null>;

function listSegments(geometry: Geometry | null): Position[][] {
  switch (geometry?.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listSegments);
    default:
      return [];
  }
}

function readWaypoint({ geometry, properties }: ParsedFeature): ParsedWaypoint {
  return {
    name: properties?.name,
    description: properties?.desc ?? properties?.description ?? '',
    position: listSegments(geometry)[0]?.[0] ?? [],
    time: properties?.time ?? properties?.timestamp,
  };
}

function readGpxFeatures(features: ParsedFeature[]): ParsedExport {
  return {
    waypoints: features.filter(({ geometry }) => geometry?.type === 'Point').map(readWaypoint),
    tracks: features
      .filter(({ geometry }) => geometry?.type !== 'Point')
      .map(({ geometry, properties }) => ({
        name: properties?.name,
        segments: listSegments(geometry),
        times: properties?.coordinateProperties.times.flat(),
      })),
  };
}

/** The times of a KML track are those of the hidden points that follow its line. */
function readKmlFeatures(features: ParsedFeature[]): ParsedExport {
  const parsed: ParsedExport = { waypoints: [], tracks: [] };
  for (const feature of features) {
    const { geometry, properties } = feature;
    if (properties?.timespan) {
      parsed.tracks.push({ name: properties.name, segments: listSegments(geometry), times: [] });
    } else if (properties?.visibility === false) {
      parsed.tracks.at(-1)?.times.push(properties.timestamp);
    } else {
      parsed.waypoints.push(readWaypoint(feature));
    }
  }
  return parsed;
}

/** Reads a file with a parser that shares no code with ours. Throws on malformed XML. */
export function parseExport(text: string, format: ExportFormat): ParsedExport {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xmlDocument = parser.parseFromString(text, 'text/xml');
  return format === 'gpx'
    ? readGpxFeatures(gpx(xmlDocument).features)
    : readKmlFeatures(kml(xmlDocument).features);
}
