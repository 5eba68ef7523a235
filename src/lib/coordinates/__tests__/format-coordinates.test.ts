import { formatCoordinates, formatLatitude, formatLongitude } from '../format-coordinates';

const whiteHouse = { lat: 38.8977, lon: -77.0365 };

describe('formatCoordinates', () => {
  it.each([
    ['decimal', '38.89770, -77.03650'],
    ['dms', '38°53′51.7″N 77°02′11.4″W'],
    ['ddm', '38°53.862′N 77°02.190′W'],
  ] as const)('writes %s', (format, expectedText) => {
    expect(formatCoordinates(whiteHouse, format)).toBe(expectedText);
  });

  it.each([
    [48.8583, 2.2945, '31U DQ 48251 11943'],
    [-33.857, 151.215, '56H LH 34873 52266'],
    [38.8977, -77.0365, '18S UJ 23394 07395'],
    [60.39135, 5.3249, '32V KN 97508 00645'],
  ])('writes %d, %d as the truncated MGRS reference %s', (lat, lon, expectedText) => {
    expect(formatCoordinates({ lat, lon }, 'mgrs')).toBe(expectedText);
  });

  it('writes UTM with its latitude band', () => {
    expect(formatCoordinates({ lat: -33.857, lon: 151.215 }, 'utm')).toBe('56H 334873 6252266');
  });

  it('writes UTM band S as N, so that nobody reads it as south', () => {
    expect(formatCoordinates(whiteHouse, 'utm')).toBe('18N 323394 4307395');
  });

  it.each([
    [85, 10, '85.00000, 10.00000'],
    [-81, 10, '-81.00000, 10.00000'],
    [10, 180, '10.00000, 180.00000'],
  ])('falls back to decimal degrees at %d, %d, outside the grid', (lat, lon, expectedText) => {
    expect(formatCoordinates({ lat, lon }, 'mgrs')).toBe(expectedText);
  });

  it('writes no exponent and no negative zero', () => {
    expect(formatCoordinates({ lat: 1e-7, lon: -1e-7 }, 'decimal')).toBe('0.00000, 0.00000');
  });
});

describe('formatLatitude', () => {
  it.each([
    ['dms', '33°00′00.0″N'],
    ['ddm', '33°00.000′N'],
    ['decimal', '33.00000° N'],
  ] as const)('carries 32.9999999 into the next degree in %s', (format, expectedText) => {
    expect(formatLatitude(32.9999999, format)).toBe(expectedText);
  });
});

describe('formatLongitude', () => {
  it('keeps the hemisphere of an angle under one degree', () => {
    expect(formatLongitude(-0.2933, 'dms')).toBe('0°17′35.9″W');
  });
});
