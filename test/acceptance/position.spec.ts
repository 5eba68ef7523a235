import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { moveMap } from '../support/map-steps';
import { getVisibleText, pressButton, restartApp, setDeviceState } from '../support/phone-steps';
import { openWaypointEditor } from '../support/waypoint-steps';

const noFixAdvice = 'an external GPS receiver is recommended';

async function openGpsPanel(phone: Page) {
  await pressButton(phone, /^GPS/);
  await expect(getVisibleText(phone, 'Your position · WGS84')).toBeVisible();
}

test.describe('in airplane mode', { tag: '@check-05' }, () => {
  test('GPS and Mark Waypoint show the fix', async ({ phone }) => {
    await setDeviceState(phone, { isAirplaneMode: true });

    await openGpsPanel(phone);
    for (const text of ['36.20250, 36.16060', '36°12′09.0″N 36°09′38.2″E', '±4 m', '89 m']) {
      await expect(getVisibleText(phone, text, { exact: true })).toBeVisible();
    }

    await pressButton(phone, 'Back');
    await openWaypointEditor(phone);
    await expect(getVisibleText(phone, /^GPS ±4 m · \d+ s ago$/)).toBeVisible();
  });

  test('GPS and Mark Waypoint give the "No fix" advice after 30 s', async ({ phone }) => {
    await setDeviceState(phone, { isAirplaneMode: true, gpsMode: 'none' });
    await phone.clock.install();
    await restartApp(phone);

    await openGpsPanel(phone);
    await phone.clock.fastForward(30_000);
    await expect(getVisibleText(phone, noFixAdvice)).toBeVisible();

    await pressButton(phone, 'Back');
    await openWaypointEditor(phone);
    await expect(getVisibleText(phone, noFixAdvice)).toBeVisible();
    await expect(getVisibleText(phone, 'No position yet')).toBeVisible();
  });
});

test('a position picked on the map is the one under the crosshair', async ({ phone }) => {
  await openWaypointEditor(phone);
  await pressButton(phone, 'Pick on map');
  await moveMap(phone, { lat: 36.20411, lon: 36.16222 }, 17);
  await expect(getVisibleText(phone, '36.20411, 36.16222')).toBeVisible();
  await pressButton(phone, 'Use this position');

  await expect(getVisibleText(phone, 'Typed, picked or copied')).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(phone, '36.20411, 36.16222')).toBeVisible();
});
