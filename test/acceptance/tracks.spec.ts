import type { Page } from '@playwright/test';

import { computeDestination } from '@/lib/coordinates/geodesic';
import { exportFormats } from '@/lib/export/export-document';
import { MINUTE_MS } from '@/lib/time';

import { deviceStore } from '../../dev/device-state';
import { expect, test } from '../support/fixtures';
import { parseExport } from '../support/parse-export';
import {
  getVisibleText,
  openRoute,
  pressButton,
  readSharedFile,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { waypointInput } from '../support/record-inputs';
import {
  deleteFromMenu,
  moveTo,
  renameFromMenu,
  skipTime,
  startTrackFromHome,
  stopTrack,
} from '../support/track-steps';

const origin = deviceStore.getState().gpsPosition;

/** Walks north from the origin in steps of 10 m, and returns the positions as `[lon, lat]`. */
async function walkNorth(phone: Page, fromM: number, toM: number) {
  const positions = [];
  for (let distanceM = fromM; distanceM <= toM; distanceM += 10) {
    const position = computeDestination(origin, 0, distanceM);
    await moveTo(phone, position);
    positions.push([position.lon, position.lat].map((degrees) => Number(degrees.toFixed(7))));
  }
  return positions;
}

function readStoredPoints(phone: Page) {
  return phone.evaluate(() => {
    const { tracks } = window.sectormarkDev.services.repositories;
    return tracks.list().flatMap(tracks.listPoints);
  });
}

function saveWaypoint(phone: Page, name: string) {
  return phone.evaluate(
    (input) => window.sectormarkDev.services.repositories.waypoints.save(input),
    { ...waypointInput, name },
  );
}

async function exportFile(phone: Page, format: (typeof exportFormats)[number]) {
  const { content } = await readSharedFile(phone, `Export ${format.toUpperCase()}`);
  return parseExport(content.toString(), format);
}

test(
  'a 200 m walk exports as GPX and KML with its points and times',
  { tag: '@check-07' },
  async ({ phone }) => {
    await setDeviceState(phone, { isAirplaneMode: true });
    await saveWaypoint(phone, 'Before the walk');
    await startTrackFromHome(phone);
    await saveWaypoint(phone, 'During the walk');
    const walkedPositions = await walkNorth(phone, 0, 200);
    await expect(getVisibleText(phone, '200 m', { exact: true })).toBeVisible();
    await stopTrack(phone);
    const points = await readStoredPoints(phone);

    // Standing still for 10 s repeats a position, so only distinct ones are compared.
    expect([...new Set(points.map(({ lon, lat }) => `${lon},${lat}`))]).toEqual(
      walkedPositions.map(String),
    );
    for (const format of exportFormats) {
      expect(await exportFile(phone, format)).toMatchObject({
        tracks: [
          {
            segments: [points.map(({ lon, lat, ele }) => [lon, lat, ele])],
            times: points.map(({ time }) => time),
          },
        ],
        waypoints: [{ name: 'During the walk' }],
      });
    }
  },
);

test('a recording survives a kill, and the time without GPS is not counted', async ({ phone }) => {
  await startTrackFromHome(phone);
  await walkNorth(phone, 0, 90);
  await setDeviceState(phone, { gpsMode: 'none' });
  await skipTime(phone, 15 * MINUTE_MS);
  await expect(getVisibleText(phone, 'No GPS position for 15 min')).toBeVisible();

  await restartApp(phone);
  await moveTo(phone, computeDestination(origin, 0, 900));
  await setDeviceState(phone, { gpsMode: 'fix' });
  await walkNorth(phone, 900, 990);
  await pressButton(phone, /^Stop Track/);

  await expect(getVisibleText(phone, '1 gap in this track')).toBeVisible();
  await expect(getVisibleText(phone, '180 m', { exact: true })).toBeVisible();
});

test("Home's track tile says when GPS is lost", async ({ phone }) => {
  await setDeviceState(phone, { gpsMode: 'none' });
  await startTrackFromHome(phone);
  await pressButton(phone, 'Back');

  await skipTime(phone, 2 * MINUTE_MS);

  await expect(phone.getByRole('button', { name: /^Stop Track.*No GPS/ })).toBeVisible();
});

test('with location only while using the app, the reason comes first and a warning stays', async ({
  phone,
}) => {
  await setDeviceState(phone, { locationPermission: 'whileUsing' });

  await pressButton(phone, /^Start Track/);
  await expect(getVisibleText(phone, 'Record with the screen off')).toBeVisible();
  await pressButton(phone, 'Allow and start');

  await expect(getVisibleText(phone, 'Keep the app open')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Stop and save' })).toBeVisible();
});

test('with location denied, the screen explains and links to settings', async ({ phone }) => {
  await setDeviceState(phone, { locationPermission: 'denied' });

  await pressButton(phone, /^Start Track/);

  await expect(phone.getByRole('heading', { name: 'Location permission is off' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('a teammate sees a track from its upload, under its new name, until its deletion', async ({
  phone,
  openPhone,
  team,
}) => {
  await startTrackFromHome(phone);
  await walkNorth(phone, 0, 50);
  await stopTrack(phone);
  await pressButton(phone, 'Upload');
  await renameFromMenu(phone, 'More actions', 'Sector B sweep');
  await syncPhone(phone);

  const teammatePhone = await openPhone({ account: team.admin });
  await openRoute(teammatePhone, '/tracks');
  await teammatePhone.getByRole('tab', { name: 'Team 1' }).click();
  await pressButton(teammatePhone, /^Sector B sweep/);
  const { tracks } = await exportFile(teammatePhone, 'gpx');
  expect(tracks[0]?.times).toEqual((await readStoredPoints(phone)).map(({ time }) => time));

  await deleteFromMenu(phone, 'More actions');
  await syncPhone(phone);
  await syncPhone(teammatePhone);
  await expect(getVisibleText(teammatePhone, 'Track not found')).toBeVisible();
});

test('the waypoint list exports all waypoints', async ({ phone }) => {
  await saveWaypoint(phone, 'North gate');
  await saveWaypoint(phone, 'South gate');
  await openRoute(phone, '/waypoints');

  await pressButton(phone, 'Export waypoints');
  const { waypoints } = await exportFile(phone, 'kml');

  expect(waypoints.map(({ name }) => name).sort()).toEqual(['North gate', 'South gate']);
});
