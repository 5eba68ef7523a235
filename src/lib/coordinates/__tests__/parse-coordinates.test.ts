import fc from 'fast-check';

import { areCoordinatesInRange, type Coordinates } from '../coordinates';
import { coordinateFormats, formatCoordinates } from '../format-coordinates';
import { computeDistanceM } from '../geodesic';
import { parseCoordinates } from '../parse-coordinates';

const whiteHouse = { lat: 38.8977, lon: -77.0365 };
const sydney = { lat: -33.857, lon: 151.215 };

function measureErrorM(text: string, expected: Coordinates): number {
  const parsed = parseCoordinates(text);
  return parsed ? computeDistanceM(parsed, expected) : Infinity;
}

describe('parseCoordinates', () => {
  it.each([
    '38.8977, -77.0365',
    '38.8977,-77.0365',
    ' 38.8977\t-77.0365\n',
    '+38.8977; −77.0365',
    '38.8977 / -77.0365.',
    '(38.8977°, -77.0365°)',
    '38,8977 -77,0365',
    '38,8977, -77,0365',
    '38,8977,-77,0365',
    '38,8977; -77,0365',
    '٣٨٫٨٩٧٧، -٧٧٫٠٣٦٥',
    '３８．８９７７，－７７．０３６５',
    '\u200E38.8977,\u00A0\u200E-77.0365',
    '38.8977° N, 77.0365° W',
    '38.8977n77.0365w',
    'N38.8977 W77.0365',
    '77.0365W 38.8977N',
    '38.8977 North 77.0365 West',
    '38,8977 nord 77,0365 ouest',
    'Lat: 38.8977 Long: -77.0365',
    'longitude=-77.0365, latitude=38.8977',
    '{"lat": 38.8977, "lng": -77.0365}',
    'GPS: 38.89770, -77.03650 (±4 m)',
    `38°53'51.72"N 77°02'11.40"W`,
    '38° 53′ 51.72″ N, 77° 2′ 11.4″ W',
    '38º53’51,72”N 77º02’11,40”W',
    `38°53'51.72''N 77°02'11.40''W`,
    `38°53'51.72" -77°02'11.40"`,
    '38 53 51.72 N 77 2 11.4 W',
    '38 53 51.72 -77 2 11.4',
    '38:53:51.72N 77:02:11.40W',
    '38-53-51.72N 077-02-11.40W',
    '38d53m51.72sN 77d02m11.4sW',
    `38 deg 53' 51.72" N, 77 deg 2' 11.40" W`,
    '385351.7N 0770211.4W',
    `N 38° 53.862' W 077° 02.190'`,
    '38 53.862, -77 02.190',
    '3853.862,N,07702.190,W',
    '18S UJ 23394 07395',
    '18suj2339407395',
    'USNG: 18 S UJ 2339407395',
    '18S 323394 4307395',
    '18N 323394 4307395',
    'UTM Zone 18 North, 323394.3 mE, 4307395.6 mN',
    '18S 0323394E 4307395N',
    '18S E 323394 N 4307395',
    'geo:38.8977,-77.0365;u=35',
    'geo:0,0?q=38.8977,-77.0365(Gate)',
    'Meet here https://maps.google.com/?q=38.8977%2C-77.0365',
    'https://www.google.com/maps/@38.8977,-77.0365,17z',
    'https://www.google.com/maps/place/Gate/@38.9,-77.1,14z/data=!3d38.8977!4d-77.0365',
    'https://maps.apple.com/?ll=38.8977,-77.0365&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=38.8977&mlon=-77.0365#map=12/38.9/-77.1',
  ])('reads %j', (text) => {
    expect(measureErrorM(text, whiteHouse)).toBeLessThan(2);
  });

  it.each([
    '33.857S 151.215E',
    `33°51'25.2"S 151°12'54"E`,
    '56H LH 34873 52266',
    '56H 334873 6252266',
    '56S 334873 6252266',
    '56 south 334873 6252266',
  ])('reads %j in the southern hemisphere', (text) => {
    expect(measureErrorM(text, sydney)).toBeLessThan(2);
  });

  it('keeps the sign of an angle under one degree', () => {
    expect(parseCoordinates(`51°30'00" -0°17'35.9"`)?.lon).toBeCloseTo(-0.2933, 4);
  });

  it('accepts the limits of both ranges', () => {
    expect(parseCoordinates('-90, 180')).toEqual({ lat: -90, lon: 180 });
  });

  it('returns the center of a 100 m MGRS square', () => {
    const center = parseCoordinates('18S UJ 233 073');
    expect(center && formatCoordinates(center, 'mgrs')).toMatch(/^18S UJ 233(49|50) 073(49|50)$/);
  });

  it('reads an MGRS square at the southern corner of band E', () => {
    const corner = { lat: -63.9999, lon: 5.999 };
    expect(measureErrorM(formatCoordinates(corner, 'mgrs'), corner)).toBeLessThan(2);
  });

  it.each([
    ['one number with a decimal comma', '36,20'],
    ['one angle with minutes', '36 20'],
    ['one marked angle with minutes', '36° 20'],
    ['three numbers', '1,2,3'],
    ['a KML tuple, which starts with the longitude', '36.16,36.20,89'],
    ['four numbers between commas', '36,20,36,16'],
    ['a sign together with a hemisphere', '-33.857 S, 151.215 E'],
    ['one hemisphere of two', '33.857, 151.215 E'],
    ['O, which is west in French and east in German', '48.1 N 11.5 O'],
    ['UTM S that may be Virginia or Chile', '18S 600000 4100000'],
    ['two positions', '36.2, 36.1 36.3, 36.2'],
    ['a link to a place without its pin', 'https://www.google.com/maps/place/Gate/@38.9,-77.1,14z'],
    ['a geo link to an address', 'geo:0,0?q=Main+Street'],
  ])('refuses ambiguous text: %s', (_description, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it.each([
    '',
    'Antakya',
    '36.2025',
    '36.2025,',
    '91, 10',
    '151.215, -33.857',
    '10, 180.001',
    '36.2N 36.1N',
    'lat 36.2E lon 36.1N',
    `38°60'00"N 77°02'11"W`,
    `38°53'60"N 77°02'11"W`,
    `38.5°53'N 77°02'W`,
    '1e1, 2e1',
    'NaN, Infinity',
    '18S UJ 23394 073',
    '18S UJ 233940739',
    '18S AJ 23394 07395',
    '18T UJ 23394 07395',
    '61S UJ 23394 07395',
    '18U 323394 4307395',
    '18N 4307395 323394',
    'https://maps.app.goo.gl/abc123',
    '1 '.repeat(100_000),
  ])('refuses invalid text %#', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('parseCoordinates properties', () => {
  const parameters = { seed: Number(process.env.TEST_SEED ?? 20_230_206), numRuns: 500 };
  const anyCoordinates = fc.record({
    lat: fc.integer({ min: -900_000_000, max: 900_000_000 }).map((units) => units / 1e7),
    lon: fc.integer({ min: -1_800_000_000, max: 1_800_000_000 }).map((units) => units / 1e7),
  });

  it.each(coordinateFormats)('reads %s back to within 3 m', (format) => {
    const property = fc.property(anyCoordinates, (coordinates) => {
      expect(measureErrorM(formatCoordinates(coordinates, format), coordinates)).toBeLessThan(3);
    });
    fc.assert(property, parameters);
  });

  it.each(coordinateFormats)('reads %s alike in lower case with decimal commas', (format) => {
    const property = fc.property(anyCoordinates, (coordinates) => {
      const text = formatCoordinates(coordinates, format);
      const retypedText = text.toLowerCase().replaceAll('.', ',').replaceAll(' ', '  ');
      expect(parseCoordinates(retypedText)).toEqual(parseCoordinates(text));
    });
    fc.assert(property, parameters);
  });

  it('returns null or a position in range for any text', () => {
    const fragment = fc.constantFrom(...`0 1 7 36 95 181 . , - ° ' " N S E W UJ`.split(' '), ' ');
    const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragment }));
    const property = fc.property(anyText, (text) => {
      const parsed = parseCoordinates(text);
      expect(parsed === null || areCoordinatesInRange(parsed)).toBe(true);
    });
    fc.assert(property, { ...parameters, numRuns: 5000 });
  });
});
