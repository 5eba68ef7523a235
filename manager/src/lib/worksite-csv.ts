import Papa from 'papaparse';

import type { Worksite } from '@/lib/worksites/types';
import worksiteText from '@/translations/en/worksites.json';

import { formatHazards } from './worksite-text';

/** Excel expects `semicolon`, with decimal commas, wherever numbers are written with a comma. */
export type CsvDelimiter = 'comma' | 'semicolon';

type Cell = string | number | null | undefined;

/** Excel reads a file without it in a legacy code page. */
const byteOrderMark = '\uFEFF';
const formulaPattern = /^[=+\-@\t\r\n]/;

/** A null count is unknown and leaves its cell blank, which keeps it distinct from 0. */
const columns: Record<string, (worksite: Worksite) => Cell> = {
  'Worksite ID': ({ worksiteId }) => worksiteId,
  Sector: ({ sector }) => sector,
  'Triage category': ({ category }) => category,
  Status: ({ status }) => worksiteText.statuses[status],
  'Team on site': ({ teamOnSite }) => teamOnSite,
  Hazards: ({ hazards }) => formatHazards(hazards),
  Live: ({ live }) => live?.value,
  'Live reported at': ({ live }) => live?.time,
  Missing: ({ missing }) => missing?.value,
  'Missing reported at': ({ missing }) => missing?.time,
  Deceased: ({ deceased }) => deceased?.value,
  'Rescued alive': ({ rescuedCount }) => rescuedCount,
  'Deceased recovered': ({ recoveredCount }) => recoveredCount,
  Address: ({ address }) => address,
  Latitude: ({ position }) => position?.lat,
  Longitude: ({ position }) => position?.lon,
  'Last reported at': ({ lastReportedAt }) => lastReportedAt,
  Flags: ({ flags }) => flags.map((flag) => worksiteText.flags[flag].title).join('; '),
};

export function chooseCsvDelimiter(locale: string): CsvDelimiter {
  return (1.5).toLocaleString(locale).includes(',') ? 'semicolon' : 'comma';
}

// Papa Parse's own formula escaping would also turn `-0,29` into text.
function formatCell(cell: Cell, delimiter: CsvDelimiter): string {
  if (typeof cell === 'number') {
    return delimiter === 'semicolon' ? String(cell).replace('.', ',') : String(cell);
  }
  const text = cell ?? '';
  return formulaPattern.test(text) ? `'${text}` : text;
}

/** Returns one row for each of `worksites`, in their order. */
export function serializeWorksiteCsv(
  worksites: readonly Worksite[],
  delimiter: CsvDelimiter,
): string {
  const rows = worksites.map((worksite) =>
    Object.values(columns).map((readCell) => formatCell(readCell(worksite), delimiter)),
  );
  const csv = Papa.unparse([Object.keys(columns), ...rows], {
    delimiter: delimiter === 'semicolon' ? ';' : ',',
  });
  return `${byteOrderMark}${csv}\r\n`;
}
