import type { Page } from '@playwright/test';

import { createTeam, signUpAccount } from '../../dev/team-setup';
import { expect, test } from '../support/fixtures';
import { createFormContent } from '../support/form-values';
import {
  getOutboxEntry,
  refuseMutations,
  showLoginPage,
  storeForm,
  storeWaypoint,
} from '../support/outbox-steps';
import {
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';

const triage = createFormContent('structure-triage', {
  worksiteId: 'NZL01-0055',
  triageCategory: 'C',
});
const extrication = createFormContent('victim-extrication', {
  worksiteId: 'NZL01-0051',
  victimNumber: 2,
});

async function captureWhenShown(phone: Page, text: string, name: string) {
  await expect(getVisibleText(phone, text).first()).toBeVisible();
  await captureScreen(phone, `outbox/${name}`);
}

function storeOtherRecords(phone: Page) {
  return phone.evaluate(() => {
    const { messages, tracks, markings, waypoints } = window.sectormarkDev.services.repositories;
    const time = new Date().toISOString();
    messages.saveAndEnqueue({
      text: 'Crane needed at NZL01-0056, access from the north',
      sentAt: time,
    });
    tracks.saveAndEnqueue({
      name: 'Sector B sweep',
      startedAt: time,
      endedAt: time,
      distanceM: 2800,
    });
    markings.saveAndEnqueue({
      fields: { kind: 'victim', liveCounts: [2], deadCounts: [], worksiteId: 'NZL01-0056' },
    });
    const waypoint = { iconId: 'ocha-road-barrier', name: '', note: '', lat: 36.2, lon: 36.16 };
    waypoints.delete(waypoints.saveAndEnqueue(waypoint).id);
  });
}

test('sending', async ({ phone }) => {
  await phone.clock.install();
  await restartApp(phone);
  await openTab(phone, 'Outbox');
  await captureWhenShown(phone, 'Nothing to send', 'empty');

  await refuseMutations(phone, 500, 'internal_error');
  const waypointId = await storeWaypoint(phone);
  await captureWhenShown(phone, 'Next try in', 'retrying');
  for (const wait of ['00:10', '01:00', '05:00']) {
    await expect(getOutboxEntry(phone, waypointId)).toContainText('Next try in');
    await phone.clock.fastForward(wait);
    await syncPhone(phone);
  }
  await phone.unrouteAll();

  let photoCount = 0;
  await phone.route('**/photos/*', (route) => (++photoCount <= 3 ? route.continue() : undefined));
  await phone.evaluate(() =>
    window.sectormarkDev.services.settings.update({ holdsPhotosUntilWifi: true }),
  );
  await setDeviceState(phone, { networkType: 'cellular' });
  await storeForm(phone, { content: extrication, photoCount: 4 });
  await storeForm(phone, { content: triage, photoCount: 2 });
  await captureWhenShown(phone, 'Photos wait for Wi-Fi', 'photos-held');
  await pressButton(phone, 'Send photos now');
  await captureWhenShown(phone, '3 of 6 photos', 'sending-photos');
});

test('without a server', async ({ phone }) => {
  await setDeviceState(phone, { isAirplaneMode: true });
  await storeForm(phone, { content: triage, isQueued: false });
  await storeForm(phone, { content: extrication, photoCount: 2 });
  await storeOtherRecords(phone);
  await openTab(phone, 'Outbox');
  await captureWhenShown(phone, 'No signal', 'offline');

  await showLoginPage(phone);
  await setDeviceState(phone, { isAirplaneMode: false });
  await captureWhenShown(phone, 'This network wants a login', 'captive-portal');

  // Really full storage would refuse the language changes that a capture makes.
  await phone.evaluate(() =>
    window.sectormarkDev.services.teamSync.store.setState({ isStorageFull: true }),
  );
  await captureWhenShown(phone, 'storage is full', 'storage-full');

  await phone.evaluate(() =>
    window.sectormarkDev.services.teamSync.store.setState({ isStorageFull: false }),
  );
  await setDeviceState(phone, { apiMode: '401' });
  await syncPhone(phone);
  await captureWhenShown(phone, 'Sign in to send', 'sign-in-needed');
});

test('refused records', async ({ phone, team, member, server }) => {
  await setDeviceState(phone, { isAirplaneMode: true });
  await storeWaypoint(phone, { note: 'x'.repeat(501) });
  const recordId = await storeForm(phone, { content: triage });
  await team.admin.sendRequest('POST', `/teams/${team.id}/mutations`, {
    mutations: [{ recordType: 'form', recordId, revision: 1, operation: 'delete' }],
  });
  await setDeviceState(phone, { isAirplaneMode: false });
  await openTab(phone, 'Outbox');
  await captureWhenShown(phone, 'Save as a new record', 'rejected');

  await team.updateMembership(member, { state: 'removed' });
  await syncPhone(phone);
  await captureWhenShown(phone, 'No longer in the team', 'removed');

  const newTeam = await createTeam(server, { name: 'AUS01 Heavy USAR' });
  const { id } = await member.sendRequest<{ id: string }>('POST', '/memberships', {
    teamCode: newTeam.code,
  });
  await syncPhone(phone);
  await captureWhenShown(phone, 'Awaiting approval', 'pending');

  await newTeam.updateMembership({ ...member, membershipId: id }, { state: 'approved' });
  await syncPhone(phone);
  await captureWhenShown(phone, 'never sent', 'other-team');
  await pressButton(phone, `Send to ${newTeam.name}`);
  await captureWhenShown(phone, 'Send to this team', 'other-team-confirmation');
});

test('without a team', async ({ openPhone, server }) => {
  const phone = await openPhone({ account: await signUpAccount(server.url, 'Ana Ruiz') });
  await pressButton(phone, 'Continue without a team');
  await storeForm(phone, { content: triage });
  await openTab(phone, 'Outbox');
  await captureWhenShown(phone, 'first team that approves you', 'no-team');
});
