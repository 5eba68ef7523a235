import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { uploadMutations } from '../../dev/samples/upload-samples';
import {
  createFormUpsert,
  createUploadTarget,
  downloadFile,
  expect,
  expectNoAxeViolation,
  test,
} from '../support/manager-fixtures';
import { findFormId } from '../support/manager-pages';
import { getDialog } from '../support/manager-steps';
import { parseExport } from '../support/parse-export';

const victimNamePattern = /Elif|Mehmet|Zeynep/;

test('both kinds of CSV keep names, formulas and negative coordinates for Excel', async ({
  server,
  team,
  openManager,
}) => {
  const triage = createFormUpsert('structure-triage', {
    address: 'Kahramanmaraş',
    sector: '=1+1',
    position: { lat: -33.857, lon: -70.6 },
  });
  await uploadMutations(createUploadTarget(server, team, team.admin), [triage]);
  const manager = await openManager(team.admin, '/forms');
  await manager.getByRole('button', { name: 'Export' }).click();

  for (const label of ['Worksites', 'Structure Triage']) {
    const { bytes } = await downloadFile(getDialog(manager).getByText(label, { exact: true }));
    const [, row] = Papa.parse<string[]>(bytes.toString(), { delimiter: ',' }).data;

    expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf');
    expect(row).toEqual(expect.arrayContaining(['Kahramanmaraş', "'=1+1", '-33.857', '-70.6']));
  }
});

test('the CSVs of markings and chat have a row for each', async ({ sampleTeam, openManager }) => {
  const { markings, messages } = sampleTeam.records;
  const manager = await openManager(sampleTeam.member, '/chat');
  await manager.getByRole('button', { name: 'Export' }).click();

  for (const [name, records] of Object.entries({ Markings: markings, Chat: messages })) {
    const { bytes } = await downloadFile(getDialog(manager).getByRole('link', { name }));
    const { data } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });

    expect(data).toHaveLength(records.length);
  }
});

test('GPX and KML hold every waypoint and track point', async ({ sampleTeam, openManager }) => {
  const { tracks, waypoints } = sampleTeam.records;
  const pointTimes = tracks.flatMap(({ payload }) => payload.points.map(({ time }) => time));
  const manager = await openManager(sampleTeam.member, '/tracks');
  await manager.getByRole('button', { name: 'Export' }).click();

  for (const format of ['gpx', 'kml'] as const) {
    const { name, bytes } = await downloadFile(manager.getByRole('button', { name: format }));
    const content = parseExport(bytes.toString(), format);

    expect(name).toBe(`Hatay-earthquake.${format}`);
    expect(content.waypoints).toHaveLength(waypoints.length);
    expect(content.tracks.flatMap(({ times }) => times)).toHaveLength(pointTimes.length);
  }
});

test('the ZIP holds every photo', async ({ sampleTeam, openManager }) => {
  const { forms, waypoints } = sampleTeam.records;
  const photos = [...forms, ...waypoints].flatMap(({ payload }) => payload.photos);
  const manager = await openManager(sampleTeam.member, '/tracks');
  await manager.getByRole('button', { name: 'Export' }).click();

  const { bytes } = await downloadFile(manager.getByRole('link', { name: 'ZIP with photos' }));

  const fileNames = Object.keys(unzipSync(bytes));
  expect(fileNames.filter((name) => name.endsWith('.jpg'))).toHaveLength(photos.length);
});

test('an export holds identity details only when an admin asks', async ({
  sampleTeam,
  openManager,
}) => {
  const manager = await openManager(sampleTeam.admin, '/tracks');
  await manager.getByRole('button', { name: 'Export' }).click();
  const link = manager.getByRole('link', { name: 'GeoJSON' });
  const defaultFile = await downloadFile(link);
  await expectNoAxeViolation(manager);

  await manager.getByLabel('Include identity details').check();

  expect(defaultFile.bytes.toString()).not.toMatch(victimNamePattern);
  expect((await downloadFile(link)).bytes.toString()).toMatch(victimNamePattern);
});

test('a printed form has the paper codes, and a name only when an admin asks', async ({
  sampleTeam,
  openManager,
}) => {
  const formId = findFormId(sampleTeam.records, 'victim-extrication', 'NZL01-0041');
  const manager = await openManager(sampleTeam.admin, `/forms/${formId}/print`);
  const sheet = manager.getByRole('article');
  await expect(sheet.getByRole('row', { name: /^V9 .* Live$/ })).toBeVisible();
  await expect(sheet).not.toContainText(victimNamePattern);

  await manager.getByLabel('Include identity details').check();

  await expect(sheet).toContainText(victimNamePattern);
});
