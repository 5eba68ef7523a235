import Papa from 'papaparse';

import { buildWorksites } from '@/lib/worksites/build-worksites';

import { createTriage } from '../../../../test/support/worksite-forms';
import { chooseCsvDelimiter, type CsvDelimiter, serializeWorksiteCsv } from '../worksite-csv';

function exportRow(values: Record<string, unknown>, delimiter: CsvDelimiter = 'comma') {
  const csv = serializeWorksiteCsv(buildWorksites([createTriage(values)]), delimiter);
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data[0];
}

describe('serializeWorksiteCsv', () => {
  const position = { lat: -33.857, lon: -0.2933 };

  it('starts with the byte order mark that makes Excel read UTF-8', () => {
    expect(serializeWorksiteCsv([], 'comma')).toMatch(/^\uFEFFWorksite ID,/);
  });

  it('keeps accents, quotes, delimiters and line breaks', () => {
    const address = 'Kahramanmaraş, "north"; gate\n倒塌';

    expect(exportRow({ address })?.Address).toBe(address);
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line'])(
    'keeps %j as text',
    (address) => {
      expect(exportRow({ address })?.Address).toBe(`'${address}`);
    },
  );

  it('keeps negative coordinates as numbers', () => {
    expect(exportRow({ position })).toMatchObject({ Latitude: '-33.857', Longitude: '-0.2933' });
  });

  it('writes decimal commas with the semicolon delimiter', () => {
    expect(exportRow({ position }, 'semicolon')).toMatchObject({ Longitude: '-0,2933' });
  });

  it('leaves an unknown count blank and writes none as 0', () => {
    expect(exportRow({ confirmedLiveCount: 0 })).toMatchObject({ Live: '0', Missing: '' });
  });
});

describe('chooseCsvDelimiter', () => {
  it.each([
    ['en-NZ', 'comma'],
    ['tr', 'semicolon'],
    ['de-DE', 'semicolon'],
  ])('gives a browser in %s the %s', (locale, delimiter) => {
    expect(chooseCsvDelimiter(locale)).toBe(delimiter);
  });
});
