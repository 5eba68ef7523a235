import { createSafeFileName } from '../file-name';

it.each([
  ['Sector B sweep', 'Sector-B-sweep.gpx'],
  ['Track 10 Jan, 14:32', 'Track-10-Jan-14-32.gpx'],
  ['Kahramanmaraş 倒塌', 'Kahramanmaraş-倒塌.gpx'],
  ['../notes/#1?', 'notes-1.gpx'],
  [' ?! ', 'sectormark.gpx'],
  ['Aux', 'sectormark-Aux.gpx'],
])('derives a safe file name from %j', (title, expectedName) => {
  expect(createSafeFileName(title, 'gpx')).toBe(expectedName);
});

it('keeps a long name under 255 bytes', () => {
  expect(Buffer.byteLength(createSafeFileName('𠀀'.repeat(200), 'gpx'))).toBeLessThan(255);
});
