import { createMapStyle } from '../map-style';

describe('createMapStyle', () => {
  it('names no address without a token', () => {
    expect(JSON.stringify(createMapStyle(null))).not.toContain('http');
  });

  it('takes raster tiles from Mapbox with a token', () => {
    expect(createMapStyle('pk.token').sources.street).toMatchObject({
      tiles: [
        'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x?access_token=pk.token',
      ],
    });
  });

  it('draws the base maps below every record', () => {
    const layerIds = createMapStyle('pk.token').layers.map(({ id }) => id);

    expect(layerIds.slice(0, 2)).toEqual(['street', 'satellite']);
  });
});
