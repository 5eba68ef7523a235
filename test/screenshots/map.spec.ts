import type { Page } from '@playwright/test';

import type { Coordinates } from '@/lib/coordinates/coordinates';

import { TILE_PACKS_STORAGE_KEY } from '../../dev/map/stored-tile-packs';
import { createSampleRecords } from '../../dev/sample-records';
import { getStreetPosition, sampleOrigin } from '../../dev/samples/sample-source';
import { uploadMutations } from '../../dev/samples/upload-samples';
import { expect, test } from '../support/fixtures';
import { moveMap, tapMap } from '../support/map-steps';
import {
  openRoute,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';

async function chooseLayersAction(phone: Page, name: string) {
  await pressButton(phone, 'Layers');
  await pressButton(phone, name);
}

async function downloadAnotherArea(phone: Page) {
  await pressButton(phone, 'Choose an area on the map');
  await chooseLayersAction(phone, 'Save this area');
  await pressButton(phone, 'Download');
}

test.describe('with records', () => {
  let records: ReturnType<typeof createSampleRecords>;

  test.beforeEach(async ({ phone, server, team }, { line, testId }) => {
    const seed = parseInt(testId.slice(-6), 16) + line;
    records = createSampleRecords({ seed, waypointCount: 27 });
    const target = { serverUrl: server.url, teamId: team.id, accessToken: team.admin.accessToken };
    await uploadMutations(target, [...records.forms, ...records.waypoints, ...records.tracks]);
    await syncPhone(phone);
    const gpsPosition = { ...getStreetPosition(-100, -60), accuracyM: 18, altitudeM: 89 };
    await setDeviceState(phone, { gpsPosition });
    await openTab(phone, 'Map');
    await moveMap(phone, sampleOrigin, 16);
  });

  test('base maps', async ({ phone }) => {
    await captureScreen(phone, 'map/street');
    await phone.getByRole('radio', { name: 'Satellite' }).click();
    await captureScreen(phone, 'map/satellite');
    await phone.getByRole('radio', { name: 'Street' }).click();
    await moveMap(phone, sampleOrigin, 14);
    await captureScreen(phone, 'map/clusters');
    await setDeviceState(phone, { isAirplaneMode: true });
    await expect(phone.getByText('Offline.', { exact: false })).toBeVisible();
    await captureScreen(phone, 'map/offline');
  });

  test('details', async ({ phone }) => {
    await moveMap(phone, sampleOrigin, 11.5);
    await tapMap(phone, sampleOrigin);
    await captureScreen(phone, 'map/details-choice');
    await pressButton(phone, 'Close details');
    const [trackLon = 0, trackLat = 0] = records.tracks[0]?.payload.simplifiedLine[0]?.[0] ?? [];
    const targets = {
      worksite: sampleOrigin,
      waypoint: records.waypoints[1]?.payload,
      form: records.forms.find(({ payload }) => payload.templateId === 'sector-assessment')?.payload
        .values.position as Coordinates,
      track: { lat: trackLat, lon: trackLon },
    };
    for (const [name, target = sampleOrigin] of Object.entries(targets)) {
      await moveMap(phone, target, 17);
      await tapMap(phone, target);
      await captureScreen(phone, `map/details-${name}`);
      await pressButton(phone, 'Close details');
    }
  });

  test('layers and list', async ({ phone }) => {
    await pressButton(phone, 'Layers');
    await phone.getByRole('checkbox', { name: /^Team tracks/ }).click();
    await captureScreen(phone, 'map/layers');
    await pressButton(phone, 'Close');
    await captureScreen(phone, 'map/layers-hidden');
    await chooseLayersAction(phone, 'List by distance');
    await captureScreen(phone, 'map/list');
    await setDeviceState(phone, { hasMapboxToken: false });
    await restartApp(phone);
    await openTab(phone, 'Map');
    await captureScreen(phone, 'map/no-token');
  });
});

test('empty map', async ({ phone }) => {
  await setDeviceState(phone, { locationPermission: 'denied', hasMapboxToken: false });
  await restartApp(phone);
  await openTab(phone, 'Map');
  await captureScreen(phone, 'map/no-token-empty');
});

test('offline maps', async ({ phone }) => {
  await openRoute(phone, '/offline-maps');
  await captureScreen(phone, 'map/packs-empty');
  await pressButton(phone, 'Choose an area on the map');
  await moveMap(phone, sampleOrigin, 7);
  await chooseLayersAction(phone, 'Save this area');
  await captureScreen(phone, 'map/download-too-large');
  await pressButton(phone, 'Close');

  await moveMap(phone, sampleOrigin, 13);
  await chooseLayersAction(phone, 'Save this area');
  await captureScreen(phone, 'map/download');
  await pressButton(phone, 'Download');
  await expect(phone.getByText('Ready', { exact: true })).toBeVisible();

  await setDeviceState(phone, { isStorageFull: true });
  await downloadAnotherArea(phone);
  await expect(phone.getByText('did not finish')).toBeVisible();
  await setDeviceState(phone, { isStorageFull: false });
  await captureScreen(phone, 'map/packs-failed');

  await setDeviceState(phone, { networkType: 'cellular' });
  await downloadAnotherArea(phone);
  await expect(phone.getByText('did not finish')).toBeHidden();
  await captureScreen(phone, 'map/packs');
});

test('unreachable base map', async ({ phone }) => {
  await setDeviceState(phone, { isMapServerDown: true });
  await openTab(phone, 'Map');
  await expect(phone.getByRole('button', { name: /Retry$/ })).toBeVisible();
  await captureScreen(phone, 'map/unreachable');
});

test('area saved in the other base map', async ({ phone }) => {
  await openTab(phone, 'Map');
  await moveMap(phone, sampleOrigin, 15);
  await chooseLayersAction(phone, 'Save this area');
  await pressButton(phone, 'Download');
  await expect(phone.getByText('Ready', { exact: true })).toBeVisible();
  await pressButton(phone, 'Choose an area on the map');
  await setDeviceState(phone, { isAirplaneMode: true });
  await phone.getByRole('radio', { name: 'Satellite' }).click();
  await expect(phone.getByRole('button', { name: /Street$/ })).toBeVisible();
  await captureScreen(phone, 'map/other-saved');
});

test('unreadable tile pack store', async ({ phone }) => {
  await phone.evaluate((key) => localStorage.setItem(key, 'not JSON'), TILE_PACKS_STORAGE_KEY);
  await openRoute(phone, '/offline-maps');
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(phone, 'map/packs-unreadable');
});
