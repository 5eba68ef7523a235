import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { type ComponentProps, memo, type ReactElement, type Ref } from 'react';

import { SYMBOL_PIXEL_RATIO } from '@/lib/icons/map-symbols';
import type { MapSourceId } from '@/lib/map/layer-data';
import { clusterOptions, type MapLayer, mapLayers } from '@/lib/map/layer-styles';

type LayerFilter = ComponentProps<typeof SymbolLayer>['filter'];

const clusterProps = {
  cluster: clusterOptions.cluster,
  clusterRadius: clusterOptions.clusterRadius,
  clusterMaxZoomLevel: clusterOptions.clusterMaxZoom,
};

function toCamelCase(propertyName: string): string {
  return propertyName.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

/** The library takes a layer's layout and paint properties as one object in camel case. */
function renderLayer({ id, type, filter, layout, paint }: MapLayer): ReactElement {
  const properties = Object.entries({ ...layout, ...paint });
  const style = Object.fromEntries(properties.map(([name, value]) => [toCamelCase(name), value]));
  const props = { id, filter: filter as LayerFilter, style };
  switch (type) {
    case 'circle':
      return <CircleLayer key={id} {...props} />;
    case 'fill':
      return <FillLayer key={id} {...props} />;
    case 'line':
      return <LineLayer key={id} {...props} />;
    case 'symbol': {
      // An iOS release build ignores the `scale` of a bundled image, so the layer applies it.
      const iconSize = Number(layout?.['icon-size'] ?? 1) / SYMBOL_PIXEL_RATIO;
      return <SymbolLayer key={id} {...props} style={{ ...style, iconSize }} />;
    }
  }
}

interface MapSourceProps {
  ref?: Ref<ShapeSource>;
  id: MapSourceId;
  shape: FeatureCollection;
}

/** Memoized because `ShapeSource` serializes its whole shape on every render. */
export const MapSource = memo(function MapSource({ ref, id, shape }: MapSourceProps) {
  return (
    <ShapeSource ref={ref} id={id} shape={shape} {...(id === 'markers' ? clusterProps : null)}>
      {mapLayers.filter((layer) => layer.source === id).map(renderLayer)}
    </ShapeSource>
  );
});
