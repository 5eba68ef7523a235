import type { Feature, FeatureCollection, Point } from 'geojson';

import type { Coordinates, Position } from '@/lib/coordinates/coordinates';
import { computeDestination } from '@/lib/coordinates/geodesic';
import { getTriageSymbolName } from '@/lib/icons/map-symbols';

export type MapFeatureKind = 'waypoint' | 'worksite' | 'form' | 'track';

/** Names the record behind a drawn feature. The id of a worksite is its key. */
export interface MapFeatureReference {
  kind: MapFeatureKind;
  id: string;
  /** Set for a row of a form that has a position of its own. */
  rowIndex?: number;
}

export interface MapMarker extends Coordinates, MapFeatureReference {
  /** The name of a bundled symbol image. */
  symbolId: string;
  /** Such a marker is never clustered and is drawn above all others. */
  hasLiveVictims: boolean;
  isDimmed: boolean;
}

export interface MapTrack {
  id: string;
  /** `[lon, lat]` positions, one array for each segment. Gaps between segments are not drawn. */
  segments: number[][][];
  isOwn: boolean;
}

export const mapSourceIds = [
  'tracks',
  'selectedTrack',
  'liveTrack',
  'ownPosition',
  'markers',
  'liveVictimMarkers',
  'selection',
] as const;

export type MapSourceId = (typeof mapSourceIds)[number];

/** The GeoJSON of each source. A map redraws only the sources whose identity changed. */
export type MapLayerData = Partial<Record<MapSourceId, FeatureCollection>>;

export const emptyFeatureCollection: FeatureCollection = {
  type: 'FeatureCollection',
  features: [],
};

/** Returns text that is unique to one marker or track. */
export function getFeatureKey({ kind, id, rowIndex }: MapFeatureReference): string {
  return `${kind}/${id}/${rowIndex ?? ''}`;
}

const ACCURACY_RING_VERTEX_COUNT = 36;

function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function createPoint({ lat, lon }: Coordinates, properties: object): Feature<Point> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

const worksiteSymbolsByPriority = [null, 'D', 'C', 'B', 'A'].map(getTriageSymbolName);

/** Where markers overlap, the one with the highest key is on top. */
function getSortKey({ kind, symbolId, isDimmed }: MapMarker): number {
  if (isDimmed) return 0;
  if (kind === 'worksite') return 3 + worksiteSymbolsByPriority.indexOf(symbolId);
  return kind === 'waypoint' ? 2 : 1;
}

function createMarkerFeature(marker: MapMarker): Feature<Point> {
  const { kind, id, rowIndex, symbolId, isDimmed } = marker;
  return createPoint(marker, {
    kind,
    id,
    rowIndex,
    symbolId,
    isDimmed,
    sortKey: getSortKey(marker),
  });
}

/** Splits markers between the clustered source and the source that is never clustered. */
export function buildMarkerData(
  markers: readonly MapMarker[],
): Record<'markers' | 'liveVictimMarkers', FeatureCollection> {
  const clusteredFeatures: Feature[] = [];
  const liveVictimFeatures: Feature[] = [];
  for (const marker of markers) {
    const features = marker.hasLiveVictims ? liveVictimFeatures : clusteredFeatures;
    features.push(createMarkerFeature(marker));
  }
  return {
    markers: collectFeatures(clusteredFeatures),
    liveVictimMarkers: collectFeatures(liveVictimFeatures),
  };
}

/** Builds the `selection` source, which draws one marker enlarged above the others. */
export function buildSelectionData(marker: MapMarker | null): FeatureCollection {
  return marker ? collectFeatures([createMarkerFeature(marker)]) : emptyFeatureCollection;
}

/** Builds a source of tracks. A segment of one position is drawn as a dot. */
export function buildTrackData(tracks: readonly MapTrack[]): FeatureCollection {
  return collectFeatures(
    tracks.flatMap(({ id, segments, isOwn }) =>
      segments.flatMap((segment): Feature[] => {
        const [firstPosition] = segment;
        if (!firstPosition) return [];
        const geometry: Feature['geometry'] =
          segment.length > 1
            ? { type: 'LineString', coordinates: segment }
            : { type: 'Point', coordinates: firstPosition };
        return [{ type: 'Feature', geometry, properties: { kind: 'track', id, isOwn } }];
      }),
    ),
  );
}

/** Builds the `ownPosition` source: a dot, grey when `isStale`, inside its accuracy ring. */
export function buildOwnPositionData(
  position: Position | null,
  isStale = false,
): FeatureCollection {
  if (!position) return emptyFeatureCollection;
  const dot = createPoint(position, { isStale });
  const { accuracyM } = position;
  if (!accuracyM || isStale) return collectFeatures([dot]);
  const ring = Array.from({ length: ACCURACY_RING_VERTEX_COUNT + 1 }, (_, index) => {
    const bearing = ((index % ACCURACY_RING_VERTEX_COUNT) * 360) / ACCURACY_RING_VERTEX_COUNT;
    const vertex = computeDestination(position, bearing, accuracyM);
    // The ring stays continuous across the antimeridian.
    return [vertex.lon + 360 * Math.round((position.lon - vertex.lon) / 360), vertex.lat];
  });
  return collectFeatures([
    { type: 'Feature', geometry: { type: 'Polygon', coordinates: [ring] }, properties: {} },
    dot,
  ]);
}
