import { computeGraticule, type GraticuleLine } from '../graticule';

function getLabels(lines: GraticuleLine[]): string[] {
  return lines.map(({ label }) => label);
}

describe('computeGraticule', () => {
  it('labels round intervals with as many digits as they need', () => {
    const bounds = { west: 36.1555, east: 36.1665, south: 36.1995, north: 36.2055 };

    expect(getLabels(computeGraticule(bounds).parallels)).toEqual([
      '36.200°N',
      '36.202°N',
      '36.204°N',
    ]);
  });

  it('names the western hemisphere beyond the antimeridian', () => {
    const { meridians } = computeGraticule({ west: 178.5, east: 182.5, south: -18, north: -16 });

    expect(getLabels(meridians).at(-1)).toBe('178°W');
  });

  it('has no lines for a map without a size', () => {
    const graticule = computeGraticule({ west: 1, east: 1, south: 2, north: 2 });

    expect(graticule).toEqual({ meridians: [], parallels: [] });
  });
});
