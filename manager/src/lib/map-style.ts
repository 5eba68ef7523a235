import type { StyleSpecification } from 'maplibre-gl';

import { type BaseMap, baseMaps } from '@/lib/map/base-maps';
import { emptyFeatureCollection, mapSourceIds } from '@/lib/map/layer-data';
import { clusterOptions, type MapLayer, mapLayers } from '@/lib/map/layer-styles';

const mapboxStyleIds: Record<BaseMap, string> = {
  street: 'streets-v12',
  satellite: 'satellite-streets-v12',
};

const mapboxAttribution = [
  '<a href="https://www.mapbox.com/about/maps/" target="_blank" rel="noreferrer">© Mapbox</a>',
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">© OpenStreetMap</a>',
  '<a href="https://apps.mapbox.com/feedback/" target="_blank" rel="noreferrer">Improve this map</a>',
].join(' ');

/** The phone's symbols are sized for a gloved finger, and would cover a whole city's map. */
function scaleSymbolsByZoom(layer: MapLayer): MapLayer {
  if (layer.type !== 'symbol' || layer.source === 'selection') return layer;
  const fullSize = Number(layer.layout?.['icon-size'] ?? 1);
  return {
    ...layer,
    layout: {
      ...layer.layout,
      'icon-size': ['interpolate', ['linear'], ['zoom'], 12, fullSize * 0.55, 15.5, fullSize],
    },
  };
}

/**
 * The style has no background, so the page's graticule shows wherever no tile has loaded. With
 * `mapboxToken` it has one hidden raster layer, and a source, named after each base map.
 */
export function createMapStyle(mapboxToken: string | null): StyleSpecification {
  const style: StyleSpecification = { version: 8, sources: {}, layers: [] };
  for (const baseMap of mapboxToken ? baseMaps : []) {
    const query = new URLSearchParams({ access_token: mapboxToken ?? '' });
    style.sources[baseMap] = {
      type: 'raster',
      tileSize: 512,
      tiles: [
        `https://api.mapbox.com/styles/v1/mapbox/${mapboxStyleIds[baseMap]}/tiles/512/{z}/{x}/{y}@2x?${query}`,
      ],
      attribution: baseMap === 'satellite' ? `${mapboxAttribution} © Maxar` : mapboxAttribution,
    };
    style.layers.push({
      id: baseMap,
      type: 'raster',
      source: baseMap,
      layout: { visibility: 'none' },
    });
  }
  for (const sourceId of mapSourceIds) {
    style.sources[sourceId] = {
      type: 'geojson',
      data: emptyFeatureCollection,
      ...(sourceId === 'markers' ? clusterOptions : {}),
    };
  }
  style.layers.push(...mapLayers.map(scaleSymbolsByZoom));
  return style;
}
