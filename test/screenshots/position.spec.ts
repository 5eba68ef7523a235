import { sampleOrigin } from '../../dev/samples/sample-source';
import { expect, test } from '../support/fixtures';
import {
  getVisibleText,
  openRoute,
  pressButton,
  restartApp,
  setDeviceState,
} from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';

const noFixTimeout = { timeout: 45_000 };

test('GPS panel with a position', async ({ phone }) => {
  await openRoute(phone, '/gps');
  await captureScreen(phone, 'position/gps-fix');
  await setDeviceState(phone, { gpsPosition: { ...sampleOrigin, accuracyM: 85, altitudeM: null } });
  await captureScreen(phone, 'position/gps-weak');
  await setDeviceState(phone, { gpsMode: 'none' });
  await expect(getVisibleText(phone, 'external GPS receiver')).toBeVisible(noFixTimeout);
  await captureScreen(phone, 'position/gps-last-known');
  await setDeviceState(phone, { gpsMode: 'approximate' });
  await expect(getVisibleText(phone, 'Approximate position')).toBeVisible();
  await captureScreen(phone, 'position/gps-approximate');
});

test('GPS panel without a position', async ({ phone }) => {
  await setDeviceState(phone, { gpsMode: 'none' });
  await restartApp(phone);
  await openRoute(phone, '/gps');
  await captureScreen(phone, 'position/gps-searching');
  await expect(getVisibleText(phone, 'external GPS receiver')).toBeVisible(noFixTimeout);
  await captureScreen(phone, 'position/gps-no-fix');
  await setDeviceState(phone, { gpsMode: 'servicesOff' });
  await expect(getVisibleText(phone, 'Location services are off')).toBeVisible();
  await captureScreen(phone, 'position/gps-services-off');
  await setDeviceState(phone, { gpsMode: 'fix', locationPermission: 'denied' });
  await expect(getVisibleText(phone, 'Location permission is off')).toBeVisible();
  await captureScreen(phone, 'position/gps-denied');
});

test('position field', async ({ phone }) => {
  await openRoute(phone, '/waypoints/new');
  await captureScreen(phone, 'position/field-fix');

  await pressButton(phone, 'Type or paste');
  const input = phone.getByRole('textbox', { name: 'Coordinates or map link' });
  await input.fill('36,20');
  await pressButton(phone, 'Use this position');
  await captureScreen(phone, 'position/entry-unreadable');
  await input.fill('36.2041, -36.1622');
  await captureScreen(phone, 'position/entry-far');
  await pressButton(phone, 'Close');

  await pressButton(phone, 'Pick on map');
  await captureScreen(phone, 'position/picker');
  await pressButton(phone, 'Use this position');

  await setDeviceState(phone, { gpsMode: 'none' });
  await phone.waitForTimeout(3000);
  await pressButton(phone, 'Use my position');
  await expect(getVisibleText(phone, 'external GPS receiver')).toBeVisible(noFixTimeout);
  await phone.getByRole('button', { name: 'Pick on map' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'position/field-no-fix');
});

test('location permission not yet given', async ({ phone }) => {
  await setDeviceState(phone, { locationPermission: 'undetermined' });
  await restartApp(phone);
  await captureScreen(phone, 'home/location-undetermined');
  await openRoute(phone, '/gps');
  await expect(phone.getByRole('button', { name: 'Allow location' })).toBeVisible();
  await captureScreen(phone, 'position/gps-undetermined');
  await openRoute(phone, '/waypoints/new');
  await phone.getByRole('button', { name: 'Pick on map' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'position/field-undetermined');
});
