import type { Page } from '@playwright/test';

import type { Coordinates } from '@/lib/coordinates/coordinates';

import { getStreetPosition, sampleOrigin } from '../../dev/samples/sample-source';
import { expect, test } from '../support/fixtures';
import {
  getMap,
  listRenderedClusterSizes,
  listRenderedMarkers,
  longPressMap,
  moveMap,
  tapMap,
} from '../support/map-steps';
import {
  getVisibleText,
  openRoute,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
} from '../support/phone-steps';

const nearbyPoint = getStreetPosition(60, -40);

async function saveWaypoints(phone: Page, waypoints: (Coordinates & { iconId: string })[]) {
  await phone.evaluate((inputs) => {
    const { repositories } = window.sectormarkDev.services;
    for (const input of inputs)
      repositories.waypoints.save({ name: input.iconId, note: '', ...input });
  }, waypoints);
}

async function listRenderedSymbols(phone: Page): Promise<string[]> {
  return (await listRenderedMarkers(phone)).map(({ symbolId }) => symbolId).sort();
}

async function markWaypointByLongPress(phone: Page, point: Coordinates) {
  await longPressMap(phone, point);
  await phone.getByRole('radio', { name: 'Victim detected' }).click();
  await pressButton(phone, 'Save');
}

test(
  'with location denied the GPS panel explains, and a long-press still creates a waypoint',
  { tag: '@check-10' },
  async ({ phone }) => {
    await setDeviceState(phone, { locationPermission: 'denied' });
    await restartApp(phone);

    await pressButton(phone, /^GPS/);
    await expect(phone.getByRole('heading', { name: 'Location permission is off' })).toBeVisible();
    await expect(phone.getByRole('button', { name: 'Open settings' })).toBeVisible();

    await pressButton(phone, 'Map');
    await moveMap(phone, sampleOrigin, 17);
    await markWaypointByLongPress(phone, nearbyPoint);

    await expect
      .poll(() => listRenderedMarkers(phone))
      .toMatchObject([
        {
          symbolId: 'sar-victim-detected',
          lat: expect.closeTo(nearbyPoint.lat, 4),
          lon: expect.closeTo(nearbyPoint.lon, 4),
        },
      ]);
  },
);

test('offline with no tile pack, a blank map has a notice, markers and long-press', async ({
  phone,
}) => {
  await setDeviceState(phone, { isAirplaneMode: true });
  await saveWaypoints(phone, [{ iconId: 'sar-fire', ...getStreetPosition(-60, 40) }]);
  await openTab(phone, 'Map');

  await expect(getVisibleText(phone, 'Offline, with no saved map')).toBeVisible();
  await expect(getMap(phone)).toHaveAttribute('data-base-map', 'blank');
  await markWaypointByLongPress(phone, nearbyPoint);
  await expect.poll(() => listRenderedSymbols(phone)).toEqual(['sar-fire', 'sar-victim-detected']);
});

test('a cluster never takes in a live-victim marker', async ({ phone }) => {
  const iconIds = ['sar-fire', 'sar-victim-confirmed', 'sar-damaged', 'sar-failed'];
  await saveWaypoints(
    phone,
    iconIds.map((iconId, index) => ({ iconId, ...getStreetPosition(index * 20, 0) })),
  );
  await openTab(phone, 'Map');
  await moveMap(phone, sampleOrigin, 11);

  await expect.poll(() => listRenderedClusterSizes(phone)).toEqual([3]);
  expect(await listRenderedSymbols(phone)).toEqual(['sar-victim-confirmed']);
});

test('a tap on two markers at one position reaches either of them', async ({ phone }) => {
  await saveWaypoints(phone, [
    { iconId: 'sar-victim-confirmed', ...nearbyPoint },
    { iconId: 'sar-fire', ...nearbyPoint },
  ]);
  await openTab(phone, 'Map');
  await expect.poll(() => listRenderedMarkers(phone)).toHaveLength(2);
  await tapMap(phone, nearbyPoint);
  await pressButton(phone, /^sar-fire/);

  const panel = phone.getByRole('dialog', { name: 'Details' });
  await expect(panel.getByRole('button', { name: 'Mark resolved' })).toBeVisible();
  await expect(panel).toContainText('sar-fire');
});

test('"Show on map" centers the map on the position', async ({ phone }) => {
  await saveWaypoints(phone, [{ iconId: 'sar-fire', lat: 36.25, lon: 36.1 }]);
  await openRoute(phone, '/waypoints');
  await pressButton(phone, /^sar-fire/);
  await pressButton(phone, 'Show on map');

  await expect(
    phone.getByRole('button', { name: 'Copy map centre: 36.25000, 36.10000' }),
  ).toBeVisible();
  await expect.poll(() => listRenderedSymbols(phone)).toEqual(['sar-fire']);
});

test('a saved area opens offline after a restart, until it is deleted', async ({ phone }) => {
  await openTab(phone, 'Map');
  await moveMap(phone, sampleOrigin, 14);
  await pressButton(phone, 'Layers');
  await pressButton(phone, 'Save this area');
  await pressButton(phone, 'Download');
  await expect(getVisibleText(phone, 'Ready', { exact: true })).toBeVisible();

  await setDeviceState(phone, { isAirplaneMode: true });
  await restartApp(phone);
  await openTab(phone, 'Map');
  await moveMap(phone, nearbyPoint, 16);
  await expect(getMap(phone)).toHaveAttribute('data-base-map', 'street');

  await openRoute(phone, '/offline-maps');
  await pressButton(phone, 'Delete');
  await phone.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getVisibleText(phone, 'No saved areas')).toBeVisible();
});
