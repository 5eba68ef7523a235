import type { Page } from '@playwright/test';

import { queryDatabase } from '../../dev/runner/postgres';
import { createTeam } from '../../dev/team-setup';
import { expect, test } from '../support/fixtures';
import { submitTriage } from '../support/form-steps';
import { expectLoadedPhotos, getAnswer, openManagerForm } from '../support/manager-steps';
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

async function expectEmptyOutbox(phone: Page) {
  await expect(getVisibleText(phone, 'Nothing to send')).toBeVisible();
}

test(
  'a triage with two photos, queued in airplane mode, survives a restart and reaches the manager',
  { tag: '@check-03' },
  async ({ phone, team, openManager }) => {
    await setDeviceState(phone, { isAirplaneMode: true });
    const formId = await submitTriage(phone, {
      worksiteId: 'NZL01-0056',
      liveCount: 2,
      photoCount: 2,
    });

    await restartApp(phone);
    await openTab(phone, 'Outbox');
    await expect(getOutboxEntry(phone, formId)).toContainText(/NZL01-0056.*With 2 photos.*Queued/);
    await expect(getVisibleText(phone, 'No signal', { exact: true })).toBeVisible();

    await setDeviceState(phone, { isAirplaneMode: false });
    await expectEmptyOutbox(phone);
    await openTab(phone, 'Forms');
    await expect(phone.getByRole('button', { name: /NZL01-0056.*Uploaded/ })).toBeVisible();

    const manager = await openManager(team.admin);
    await openManagerForm(manager, 'NZL01-0056');
    await expect(getAnswer(manager, 'confirmedLiveCount')).toHaveText('2');
    await expectLoadedPhotos(manager, 2);
  },
);

test('the manager shows the answers while a photo is still pending', async ({
  phone,
  team,
  openManager,
}) => {
  await phone.route('**/photos/*', (route) => route.fulfill({ status: 500 }));
  const formId = await storeForm(phone, { photoCount: 1 });

  await openTab(phone, 'Outbox');
  await expect(getOutboxEntry(phone, formId)).toContainText(
    /Answers sent · 1 photo left.*Next try in/,
  );
  const manager = await openManager(team.admin, `/forms/${formId}`);
  await expect(manager.getByText('Photo pending')).toBeVisible();
});

test('Upload all sends the completed forms', async ({ phone }) => {
  await storeForm(phone, { isQueued: false });
  await storeForm(phone, { isQueued: false });
  await openTab(phone, 'Outbox');

  await pressButton(phone, 'Upload all (2)');

  await expectEmptyOutbox(phone);
});

test('Send now says that a completed form awaits Upload all', async ({ phone }) => {
  await storeForm(phone, { isQueued: false });
  await openTab(phone, 'Outbox');

  await pressButton(phone, 'Send now');

  await expect(phone.getByRole('alert')).toHaveText(
    '1 record is not sent until you tap Upload all.',
  );
});

test('Retry sends a failed record', async ({ phone }) => {
  await refuseMutations(phone, 413, 'request_too_large');
  const waypointId = await storeWaypoint(phone);
  await openTab(phone, 'Outbox');
  await expect(getOutboxEntry(phone, waypointId)).toContainText(/Failed.*too large for the server/);
  await phone.unrouteAll();

  await pressButton(phone, 'Retry');

  await expectEmptyOutbox(phone);
});

test('a rejected record opens for correction', async ({ phone }) => {
  await storeWaypoint(phone, { note: 'x'.repeat(501) });
  await openTab(phone, 'Outbox');

  await pressButton(phone, 'Correct');

  await expect(phone.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Road barrier, north gate',
  );
});

test('the Outbox says that a Wi-Fi login page is in the way', async ({ phone }) => {
  await showLoginPage(phone);
  const formId = await storeForm(phone);

  await openTab(phone, 'Outbox');

  await expect(getVisibleText(phone, 'This network wants a login')).toBeVisible();
  await expect(getOutboxEntry(phone, formId)).toContainText('Queued');
});

test('signing in from the Outbox resumes a paused queue', async ({ phone, member, server }) => {
  await queryDatabase(server.databaseUrl, 'delete from auth_sessions where user_id = $1', [
    member.userId,
  ]);
  await storeForm(phone);
  await openTab(phone, 'Outbox');

  await pressButton(phone, 'Sign in');
  await phone.getByRole('textbox', { name: 'Password' }).fill(member.password);
  await pressButton(phone, 'Sign in');

  await expectEmptyOutbox(phone);
});

test('changes to a record that an admin deleted can be saved as a new record', async ({
  phone,
  team,
}) => {
  await setDeviceState(phone, { isAirplaneMode: true });
  const recordId = await storeForm(phone);
  await team.admin.sendRequest('POST', `/teams/${team.id}/mutations`, {
    mutations: [{ recordType: 'form', recordId, revision: 1, operation: 'delete' }],
  });
  await setDeviceState(phone, { isAirplaneMode: false });
  await openTab(phone, 'Outbox');

  await pressButton(phone, 'Save as a new record');

  await expectEmptyOutbox(phone);
  await openTab(phone, 'Forms');
  await expect(phone.getByRole('button', { name: /Structure Triage.*Uploaded/ })).toBeVisible();
});

test('records of a former team go to the new one once the user confirms', async ({
  phone,
  member,
  team,
  server,
}) => {
  const newTeam = await createTeam(server, { name: 'AUS01 Heavy USAR' });
  await team.updateMembership(member, { state: 'removed' });
  const formId = await storeForm(phone);
  const { id } = await member.sendRequest<{ id: string }>('POST', '/memberships', {
    teamCode: newTeam.code,
  });
  await newTeam.updateMembership({ ...member, membershipId: id }, { state: 'approved' });
  await syncPhone(phone);
  await openTab(phone, 'Outbox');
  await expect(getVisibleText(phone, `Made for ${team.name}`)).toBeVisible();
  await expect(getOutboxEntry(phone, formId)).toBeHidden();

  await pressButton(phone, `Send to ${newTeam.name}`);
  await pressButton(phone, 'Send to this team');

  await expectEmptyOutbox(phone);
  const statement = 'select id from forms where team_id = $1';
  expect(await queryDatabase(server.databaseUrl, statement, [newTeam.id])).toHaveLength(1);
});
