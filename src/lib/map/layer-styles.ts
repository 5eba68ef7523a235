import { themeColors, type ThemeName } from '@theme/tokens';
import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { clusterSymbols } from './cluster-symbols';
import type { MapSourceId } from './layer-data';

/** A layer in the style specification that Mapbox and MapLibre share. None of them draws text. */
export type MapLayer = { source: MapSourceId } & (
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | SymbolLayerSpecification
);

/** GeoJSON source options of `markers`, the only clustered source. */
export const clusterOptions = { cluster: true, clusterRadius: 40, clusterMaxZoom: 15 };

const { accent, info, onAccent: halo, outline } = themeColors.light;

const isCluster: ExpressionSpecification = ['has', 'point_count'];
const isMarker: ExpressionSpecification = ['has', 'symbolId'];
const isPoint: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];
const isPolygon: ExpressionSpecification = ['==', ['geometry-type'], 'Polygon'];
const trackColor: ExpressionSpecification = ['case', ['get', 'isOwn'], accent, info];

// Collision detection would drop a marker that touches another.
const alwaysDrawn = { 'icon-allow-overlap': true, 'icon-ignore-placement': true };

function createTrackLayers(source: MapSourceId, widthScale = 1): MapLayer[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    {
      id: `${source}Casing`,
      source,
      type: 'line',
      layout,
      paint: {
        'line-color': halo,
        'line-width': ['case', ['get', 'isOwn'], 7 * widthScale, 5.5 * widthScale],
      },
    },
    {
      id: `${source}Line`,
      source,
      type: 'line',
      layout,
      paint: {
        'line-color': trackColor,
        'line-width': ['case', ['get', 'isOwn'], 4.5 * widthScale, 3 * widthScale],
      },
    },
    {
      id: `${source}Dot`,
      source,
      type: 'circle',
      filter: isPoint,
      paint: {
        'circle-color': trackColor,
        'circle-radius': 4,
        'circle-stroke-color': halo,
        'circle-stroke-width': 1.5,
      },
    },
  ];
}

const ownPositionLayers: MapLayer[] = [
  {
    id: 'ownPositionAccuracy',
    source: 'ownPosition',
    type: 'fill',
    filter: isPolygon,
    paint: { 'fill-color': themeColors.dark.info, 'fill-opacity': 0.3 },
  },
  {
    // Wider than a marker, so that the position shows around a waypoint just marked on it.
    id: 'ownPositionHalo',
    source: 'ownPosition',
    type: 'circle',
    filter: ['all', isPoint, ['!', ['get', 'isStale']]],
    paint: {
      'circle-color': info,
      'circle-opacity': 0.18,
      'circle-radius': 26,
      'circle-stroke-color': halo,
      'circle-stroke-width': 1,
    },
  },
  {
    id: 'ownPositionDot',
    source: 'ownPosition',
    type: 'circle',
    filter: isPoint,
    paint: {
      'circle-color': ['case', ['get', 'isStale'], outline, info],
      'circle-radius': 8,
      'circle-stroke-color': halo,
      'circle-stroke-width': 3,
    },
  },
];

function createSymbolLayer(source: MapSourceId, size: number): MapLayer {
  return {
    id: `${source}Symbol`,
    source,
    type: 'symbol',
    filter: isMarker,
    layout: {
      ...alwaysDrawn,
      'icon-image': ['get', 'symbolId'],
      'icon-size': size,
      'symbol-sort-key': ['get', 'sortKey'],
    },
    paint: { 'icon-opacity': ['case', ['get', 'isDimmed'], 0.45, 1] },
  };
}

const clusterLayerId = 'markersCluster';

const clusterLayer: MapLayer = {
  id: clusterLayerId,
  source: 'markers',
  type: 'symbol',
  filter: isCluster,
  layout: {
    ...alwaysDrawn,
    'icon-image': [
      'step',
      ['get', 'point_count'],
      '',
      ...clusterSymbols.flatMap(({ minimumCount, name }) => [minimumCount, name]),
    ],
  },
};

const selectionHaloLayer: MapLayer = {
  id: 'selectionHalo',
  source: 'selection',
  type: 'circle',
  filter: isMarker,
  paint: {
    'circle-color': halo,
    'circle-opacity': 0.75,
    'circle-radius': 33,
    'circle-stroke-color': accent,
    'circle-stroke-width': 2.5,
  },
};

/** Bottom to top, with the layers of each source together and in the order of `mapSourceIds`. */
export const mapLayers: MapLayer[] = [
  ...createTrackLayers('tracks'),
  ...createTrackLayers('selectedTrack', 2),
  ...createTrackLayers('liveTrack'),
  ...ownPositionLayers,
  clusterLayer,
  createSymbolLayer('markers', 0.95),
  createSymbolLayer('liveVictimMarkers', 1.1),
  selectionHaloLayer,
  createSymbolLayer('selection', 1.25),
];

/** The layers to query on a tap. */
export const pressableLayerIds = [
  'liveVictimMarkersSymbol',
  'markersSymbol',
  clusterLayerId,
  'tracksLine',
  'tracksDot',
];

/** A style that loads nothing, for when no base map is available. */
export function createBlankStyle(themeName: ThemeName): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': themeColors[themeName].border },
      },
    ],
  };
}
