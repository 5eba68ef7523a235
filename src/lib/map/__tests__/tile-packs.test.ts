import { computeBoundsAround } from '../camera';
import {
  estimateTilePackByteCount,
  formatAreaSize,
  isCoveredByTilePack,
  MAXIMUM_TILE_PACK_BYTE_COUNT,
  type TilePack,
} from '../tile-packs';

const antakya = { lat: 36.2025, lon: 36.1606 };
const city = computeBoundsAround(antakya, 5000)!;
const pack: TilePack = {
  id: 'pack',
  name: 'Antakya',
  baseMap: 'street',
  bounds: city,
  createdAt: '2027-01-10T10:00:00Z',
  isComplete: true,
  byteCount: 1,
};

describe('estimateTilePackByteCount', () => {
  it('allows a city in satellite view', () => {
    const byteCount = estimateTilePackByteCount({ baseMap: 'satellite', bounds: city });
    expect(byteCount).toBeLessThan(MAXIMUM_TILE_PACK_BYTE_COUNT);
  });

  it('puts a province past the limit', () => {
    const bounds = computeBoundsAround(antakya, 50_000)!;
    const byteCount = estimateTilePackByteCount({ baseMap: 'street', bounds });
    expect(byteCount).toBeGreaterThan(MAXIMUM_TILE_PACK_BYTE_COUNT);
  });

  it('counts only the tiles of an area that crosses the antimeridian', () => {
    const bounds = computeBoundsAround({ lat: -16.8, lon: 180 }, 5000)!;
    const byteCount = estimateTilePackByteCount({ baseMap: 'street', bounds });
    expect(byteCount / estimateTilePackByteCount(pack)).toBeCloseTo(1, 0);
  });
});

describe('formatAreaSize', () => {
  it('gives the width and height in kilometers', () => {
    expect(formatAreaSize(city, 'en')).toBe('10 × 10 km');
  });
});

describe('isCoveredByTilePack', () => {
  it('covers a point inside a complete pack', () => {
    expect(isCoveredByTilePack([pack], 'street', antakya)).toBe(true);
  });

  it.each<[string, Partial<TilePack>]>([
    ['an incomplete pack', { isComplete: false }],
    ['a pack of the other base map', { baseMap: 'satellite' }],
    ['a pack of another area', { bounds: { ...city, west: 37, east: 38 } }],
  ])('does not count %s', (_description, changes) => {
    expect(isCoveredByTilePack([{ ...pack, ...changes }], 'street', antakya)).toBe(false);
  });
});
