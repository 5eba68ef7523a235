import type { Page } from '@playwright/test';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import { createSampleRecords } from '../../dev/sample-records';
import { createWalkFixes } from '../../dev/samples/sample-track';
import { uploadMutations } from '../../dev/samples/upload-samples';
import { expect, test } from '../support/fixtures';
import {
  getVisibleText,
  openRoute,
  pressButton,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { waypointInput } from '../support/record-inputs';
import { captureScreen } from '../support/screenshots';
import {
  moveTo,
  renameFromMenu,
  skipTime,
  startTrackFromHome,
  stopTrack,
} from '../support/track-steps';

const walk = createWalkFixes({ seed: 5, fixCount: 240, startedAtMs: 0 }).filter(
  (_, index) => index % 5 === 0,
);

async function walkAlong(phone: Page, positions: typeof walk) {
  for (const position of positions) {
    await skipTime(phone, 40 * SECOND_MS);
    await moveTo(phone, position);
  }
}

test('before a recording', async ({ phone }) => {
  await openRoute(phone, '/tracks');
  await captureScreen(phone, 'tracks/list-empty');
  await phone.getByRole('tab', { name: /^Team/ }).click();
  await captureScreen(phone, 'tracks/list-team-empty');
  await openRoute(phone, '/tracks/record');
  await captureScreen(phone, 'tracks/record-ready');
  await openRoute(phone, '/tracks/absent');
  await captureScreen(phone, 'tracks/detail-missing');

  const deviceStates = {
    reason: { locationPermission: 'whileUsing' },
    denied: { locationPermission: 'denied' },
    approximate: { locationPermission: 'always', gpsMode: 'approximate' },
    'services-off': { gpsMode: 'servicesOff' },
  } as const;
  for (const [name, deviceState] of Object.entries(deviceStates)) {
    await setDeviceState(phone, deviceState);
    await restartApp(phone);
    await pressButton(phone, /^Start Track/);
    await captureScreen(phone, `tracks/record-${name}`);
  }
});

test('a recording and its track', async ({ phone }) => {
  await setDeviceState(phone, { gpsMode: 'none' });
  await startTrackFromHome(phone);
  await captureScreen(phone, 'tracks/record-waiting');
  await setDeviceState(phone, { gpsMode: 'fix' });
  await walkAlong(phone, walk.slice(0, 32));
  await phone.evaluate(
    (input) => window.sectormarkDev.services.repositories.waypoints.save(input),
    { ...waypointInput, lat: walk[14]?.lat ?? 0, lon: walk[14]?.lon ?? 0 },
  );
  await captureScreen(phone, 'tracks/record-live');

  await setDeviceState(phone, { gpsMode: 'none' });
  await skipTime(phone, 6 * MINUTE_MS);
  await expect(getVisibleText(phone, /^No GPS position/)).toBeVisible();
  await captureScreen(phone, 'tracks/record-no-signal');
  await walkAlong(phone, walk.slice(36, 37));
  await setDeviceState(phone, { gpsMode: 'fix', hasMapboxToken: false });
  await walkAlong(phone, walk.slice(37));
  await captureScreen(phone, 'tracks/record-without-map');

  await setDeviceState(phone, { locationPermission: 'whileUsing', hasMapboxToken: true });
  await restartApp(phone);
  await openRoute(phone, '/tracks/record');
  await captureScreen(phone, 'tracks/record-recovered-while-using');
  await setDeviceState(phone, { isStorageFull: true });
  await expect(getVisibleText(phone, 'New points are not being saved')).toBeVisible();
  // A capture saves the language, so it needs space. The warning stays until the next point.
  await setDeviceState(phone, { isStorageFull: false, gpsMode: 'none' });
  await captureScreen(phone, 'tracks/record-storage-full');

  await stopTrack(phone);
  await renameFromMenu(phone, 'More actions', 'Sector B sweep');
  await captureScreen(phone, 'tracks/detail');
  await pressButton(phone, 'Enlarge the map');
  await captureScreen(phone, 'tracks/detail-map');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'More actions');
  await captureScreen(phone, 'tracks/menu');
  await pressButton(phone, 'Rename');
  await captureScreen(phone, 'tracks/rename');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'More actions');
  await pressButton(phone, 'Delete');
  await captureScreen(phone, 'tracks/delete');
  await pressButton(phone, 'Cancel');
  await setDeviceState(phone, { apiMode: '403' });
  await pressButton(phone, 'Upload');
  await expect(getVisibleText(phone, 'Failed', { exact: true })).toBeVisible();
  await captureScreen(phone, 'tracks/detail-failed');

  await openRoute(phone, '/waypoints');
  await pressButton(phone, 'Export waypoints');
  await captureScreen(phone, 'tracks/export-waypoints');
});

test("own and teammates' tracks", async ({ phone, server, team, member }) => {
  const { tracks } = createSampleRecords({ seed: 89, trackCount: 6 });
  const target = { serverUrl: server.url, teamId: team.id };
  await uploadMutations({ ...target, accessToken: member.accessToken }, tracks.slice(0, 3));
  await uploadMutations({ ...target, accessToken: team.admin.accessToken }, tracks.slice(3));
  await syncPhone(phone);
  await startTrackFromHome(phone);
  await walkAlong(phone, walk.slice(0, 12));

  await pressButton(phone, 'All tracks');
  await captureScreen(phone, 'tracks/list');
  await phone.getByRole('tab', { name: /^Team/ }).click();
  await captureScreen(phone, 'tracks/list-team');
  await setDeviceState(phone, { isAirplaneMode: true });
  await phone
    .getByRole('button', { name: /Mere Tahana/ })
    .first()
    .click();
  await captureScreen(phone, 'tracks/detail-teammate-offline');
  await setDeviceState(phone, { isAirplaneMode: false });
  await expect(phone.getByRole('button', { name: 'Export GPX' })).toBeEnabled();
  await captureScreen(phone, 'tracks/detail-teammate');
});
