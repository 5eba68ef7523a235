import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createSampleRecords } from '../../dev/sample-records';
import { uploadMutations } from '../../dev/samples/upload-samples';
import { expect, test } from '../support/fixtures';
import { tapMap } from '../support/map-steps';
import { refuseMutations, storeWaypoint } from '../support/outbox-steps';
import {
  getTextbox,
  getVisibleText,
  openRoute,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';
import {
  getIconPicker,
  markWaypoint,
  openWaypoint,
  openWaypointEditor,
  resolveWaypoint,
  waitForEditorPosition,
} from '../support/waypoint-steps';

const markedPosition = { lat: 36.2025, lon: 36.1606 };
const note = 'Knocking from the second floor. Reach it by the north stairwell.';

function chooseTab(phone: Page, name: string) {
  return phone.getByRole('tab', { name, exact: true }).click();
}

test('icon picker', async ({ phone }) => {
  for (const icon of ['Hazardous material', 'Bridge destroyed', 'Road barrier']) {
    await markWaypoint(phone, { icon });
  }
  await restartApp(phone);
  await openWaypointEditor(phone);
  await pressButton(phone, 'All icons');
  await captureScreen(phone, 'waypoints/picker-without-selection');
  await getIconPicker(phone).getByRole('radio', { name: 'Structure failed' }).click();
  await captureScreen(phone, 'waypoints/picker');
  await chooseTab(phone, 'Humanitarian');
  await captureScreen(phone, 'waypoints/picker-humanitarian');
  await chooseTab(phone, 'Clusters');
  await captureScreen(phone, 'waypoints/picker-group');
  await getIconPicker(phone).getByRole('searchbox').fill('brigde');
  await getIconPicker(phone).getByRole('radio', { name: 'Bridge destroyed' }).click();
  await captureScreen(phone, 'waypoints/picker-search');
  await getIconPicker(phone).getByRole('searchbox').fill('zeppelin');
  await captureScreen(phone, 'waypoints/picker-no-results');
});

test('waypoint editor', async ({ phone }) => {
  await openWaypointEditor(phone);
  await waitForEditorPosition(phone);
  await captureScreen(phone, 'waypoints/editor-empty');
  await phone.getByRole('radio', { name: 'Victim confirmed' }).click();
  await captureScreen(phone, 'waypoints/editor');
  await getTextbox(phone, 'Note').fill(note);
  await phone.getByRole('button', { name: /library/i }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'waypoints/editor-text');
  await setDeviceState(phone, { locationPermission: 'denied' });
  await restartApp(phone);
  await openWaypointEditor(phone);
  await captureScreen(phone, 'waypoints/editor-unsaved-entry');
  await phone.getByRole('radio', { name: 'Route blocked' }).click();
  await pressButton(phone, 'Save');
  await captureScreen(phone, 'waypoints/editor-location-denied');
  await phone.getByRole('button', { name: /Not saved/ }).click();
  await captureScreen(phone, 'waypoints/editor-restored');
  await pressButton(phone, 'Discard what I entered');
  await captureScreen(phone, 'waypoints/editor-discard');
});

test('waypoint list and detail', async ({ phone, server, team }) => {
  await openRoute(phone, '/waypoints');
  await captureScreen(phone, 'waypoints/list-empty');
  await pressButton(phone, 'Back');
  await markWaypoint(phone, { name: 'North stairwell', note, photoCount: 2 });
  await openTab(phone, 'Map');
  await tapMap(phone, markedPosition);
  await captureScreen(phone, 'waypoints/map-summary');
  const target = { serverUrl: server.url, teamId: team.id, accessToken: team.admin.accessToken };
  await uploadMutations(target, createSampleRecords({ seed: 87 }).waypoints);
  await markWaypoint(phone, { icon: 'Victim detected' });
  await markWaypoint(phone, { icon: 'Road barrier', name: 'North gate', shouldUpload: false });
  await syncPhone(phone);
  await setDeviceState(phone, {
    gpsPosition: { lat: 36.2016, lon: 36.1595, accuracyM: 4, altitudeM: 89 },
  });
  await restartApp(phone);

  await openWaypoint(phone, 'North stairwell');
  await captureScreen(phone, 'waypoints/detail');
  await pressButton(phone, 'Delete waypoint');
  await captureScreen(phone, 'waypoints/detail-delete');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Mark resolved');
  await captureScreen(phone, 'waypoints/detail-resolve');
  await pressButton(phone, 'Cancel');
  await resolveWaypoint(phone, 'Extricated alive, handed to the ambulance.');
  await captureScreen(phone, 'waypoints/detail-resolved');
  await pressButton(phone, 'Back');
  await captureScreen(phone, 'waypoints/list');
  await phone.getByRole('searchbox').fill('zeppelin');
  await captureScreen(phone, 'waypoints/list-no-match');
  await setDeviceState(phone, { locationPermission: 'denied' });
  await restartApp(phone);
  await openRoute(phone, '/waypoints');
  await pressButton(phone, 'Sort');
  await phone.getByRole('radio', { name: 'Nearest first' }).click();
  await captureScreen(phone, 'waypoints/list-nearest-without-fix');
  await openWaypoint(phone, 'North gate');
  await captureScreen(phone, 'waypoints/detail-not-uploaded');
  await openRoute(phone, `/waypoints/${randomUUID()}`);
  await captureScreen(phone, 'waypoints/detail-missing');
});

test('failed upload', async ({ phone }) => {
  await refuseMutations(phone, 403, 'not_approved_member');
  await openRoute(phone, `/waypoints/${await storeWaypoint(phone)}`);
  await expect(getVisibleText(phone, 'Upload failed')).toBeVisible();
  await captureScreen(phone, 'waypoints/detail-failed');
});
