import { existsSync } from 'node:fs';

import { clusterSymbols } from '../cluster-symbols';
import { mapSourceIds } from '../layer-data';
import { createBlankStyle, mapLayers, pressableLayerIds } from '../layer-styles';

const layerIds = mapLayers.map(({ id }) => id);

describe('mapLayers', () => {
  it('draws no text, which would need glyphs from the network', () => {
    expect(JSON.stringify(mapLayers)).not.toContain('text-');
  });

  it('follows the order of the sources, by which the phone stacks them', () => {
    const sourceIndexes = mapLayers.map(({ source }) => mapSourceIds.indexOf(source));
    expect(sourceIndexes).toEqual([...sourceIndexes].sort());
  });

  it('draws live-victim markers above clusters and other markers', () => {
    const sourceIds = mapLayers.map(({ source }) => source);
    expect(sourceIds.indexOf('liveVictimMarkers')).toBeGreaterThan(
      sourceIds.lastIndexOf('markers'),
    );
  });

  it('holds every layer that a tap queries', () => {
    expect(layerIds).toEqual(expect.arrayContaining(pressableLayerIds));
  });
});

describe('clusterSymbols', () => {
  it('has a bundled image for every count', () => {
    expect(clusterSymbols.filter(({ name }) => !existsSync(`assets/symbols/${name}.png`))).toEqual(
      [],
    );
  });
});

describe('createBlankStyle', () => {
  it('names nothing on the network', () => {
    expect(JSON.stringify(createBlankStyle('light'))).not.toContain('://');
  });
});
