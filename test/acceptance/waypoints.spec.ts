import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getTableRows } from '../support/manager-steps';
import { listRenderedMarkers, tapMap, waitForMap } from '../support/map-steps';
import {
  getTextbox,
  getVisibleText,
  openRoute,
  openTab,
  PHONE_VIEWPORT,
  pressButton,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { attachPhotos, getThumbnails } from '../support/photo-steps';
import {
  getWaypointCard,
  markWaypoint,
  openWaypoint,
  openWaypointEditor,
  resolveWaypoint,
  saveWaypoint,
  waitForEditorPosition,
} from '../support/waypoint-steps';

const gpsPosition = { lat: 36.2025, lon: 36.1606, accuracyM: 4, altitudeM: 89 };

async function expectMarker(phone: Page, marker: { symbolId: string; isDimmed?: boolean }) {
  await openTab(phone, 'Map');
  await waitForMap(phone);
  await expect.poll(() => listRenderedMarkers(phone)).toMatchObject([marker]);
}

/** Scrolls the list in the middle of the screen, which renders only the rows near its viewport. */
async function expectAfterScrolling(phone: Page, target: Locator) {
  await phone.mouse.move(PHONE_VIEWPORT.width / 2, PHONE_VIEWPORT.height / 2);
  await expect(async () => {
    await phone.mouse.wheel(0, 4000);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test(
  'a waypoint with a humanitarian icon is on the map with that icon, also after a restart',
  { tag: '@check-06' },
  async ({ phone }) => {
    await markWaypoint(phone, { icon: 'Bridge destroyed', shouldUpload: false });
    await expectMarker(phone, { symbolId: 'ocha-bridge-destroyed' });

    await restartApp(phone);

    await expectMarker(phone, { symbolId: 'ocha-bridge-destroyed' });
  },
);

test('three taps from Home send a waypoint to the manager', async ({
  phone,
  team,
  openManager,
}) => {
  await openWaypointEditor(phone);
  await phone.getByRole('radio', { name: 'Victim confirmed' }).click();
  await waitForEditorPosition(phone);
  await pressButton(phone, 'Save and upload');
  await syncPhone(phone);

  const manager = await openManager(team.admin, '/waypoints');
  await expect(getTableRows(manager, 'Waypoints')).toContainText(['Victim confirmed']);
});

test('an unsaved entry keeps its text, photo and position through a restart', async ({ phone }) => {
  await openWaypointEditor(phone);
  await waitForEditorPosition(phone);
  await phone.getByRole('radio', { name: 'Victim detected' }).click();
  await getTextbox(phone, 'Note').fill('Dog alert at the north corner');
  await attachPhotos(phone, 1);
  await setDeviceState(phone, { gpsPosition: { ...gpsPosition, lat: 36.3 } });

  await restartApp(phone);
  await openWaypointEditor(phone);
  await phone.getByRole('button', { name: /Not saved/ }).click();

  await expect(phone.getByRole('radio', { name: 'Victim detected' })).toBeChecked();
  await expect(getTextbox(phone, 'Note')).toHaveValue('Dog alert at the north corner');
  await expect(getThumbnails(phone)).toHaveCount(1);
  await expect(getVisibleText(phone, /36\.20250/)).toBeVisible();
});

test('a waypoint that a teammate resolves is dimmed on the author’s phone', async ({
  phone,
  team,
  openPhone,
}) => {
  await markWaypoint(phone, { name: 'North stairwell' });
  await syncPhone(phone);
  const teammatePhone = await openPhone({ account: await team.addMember('Ana Ruiz') });

  await openWaypoint(teammatePhone, 'North stairwell');
  await resolveWaypoint(teammatePhone, 'Extricated alive');
  await syncPhone(teammatePhone);
  await syncPhone(phone);

  await expectMarker(phone, { symbolId: 'sar-victim-confirmed', isDimmed: true });
  await tapMap(phone, gpsPosition);
  await expect(getVisibleText(phone, /Resolved by Ana Ruiz · Today \d\d:\d\d/)).toBeVisible();
});

test('an edit shows in the list with distance and bearing', async ({ phone }) => {
  await markWaypoint(phone, { icon: 'Victim detected' });
  await setDeviceState(phone, { gpsPosition: { ...gpsPosition, lat: 36.2016 } });

  await openWaypoint(phone, 'Victim detected');
  await pressButton(phone, 'Edit');
  await saveWaypoint(phone, { icon: 'Victim confirmed' });
  await pressButton(phone, 'Back');

  await expect(getWaypointCard(phone, 'Victim confirmed')).toContainText('100 m N');
});

test('deleting an uploaded waypoint asks first, and removes it for the team', async ({
  phone,
  team,
  openPhone,
}) => {
  await markWaypoint(phone, { name: 'North stairwell' });
  await syncPhone(phone);
  const adminPhone = await openPhone({ account: team.admin });
  await openRoute(adminPhone, '/waypoints');
  await expect(getWaypointCard(adminPhone, 'North stairwell')).toBeVisible();

  await openWaypoint(phone, 'North stairwell');
  await pressButton(phone, 'Delete waypoint');
  await expect(getVisibleText(phone, /deleted for your whole team/)).toBeVisible();
  await pressButton(phone, 'Delete');
  await syncPhone(phone);
  await syncPhone(adminPhone);

  await expect(adminPhone.getByRole('heading', { name: 'No waypoints yet' })).toBeVisible();
});

test('the list pages to its oldest waypoint', async ({ phone }) => {
  await markWaypoint(phone, { name: 'Oldest' });
  await phone.evaluate(({ lat, lon }) => {
    const { waypoints } = window.sectormarkDev.services.repositories;
    for (let index = 0; index < 60; index += 1) {
      waypoints.save({ iconId: 'sar-fire', name: `Fire ${index}`, note: '', lat, lon });
    }
  }, gpsPosition);

  await openRoute(phone, '/waypoints');

  await expectAfterScrolling(phone, getWaypointCard(phone, 'Oldest'));
});

test('the picker scrolls to the last humanitarian icon', async ({ phone }) => {
  await openWaypointEditor(phone);
  await pressButton(phone, 'All icons');

  await phone.getByRole('tab', { name: 'Humanitarian' }).click();

  await expectAfterScrolling(phone, phone.getByRole('radio', { name: 'Safety and security' }));
});
