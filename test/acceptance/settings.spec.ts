import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { postMessages, readChatTexts } from '../support/chat-steps';
import { expect, test } from '../support/fixtures';
import {
  getVisibleText,
  openTab,
  pressButton,
  readSharedFile,
  setDeviceState,
  signInWithoutScreen,
  syncPhone,
} from '../support/phone-steps';
import { markWaypoint } from '../support/waypoint-steps';

test("a removed member loses the team's data and exports their unsent records", async ({
  phone,
  member,
  team,
}) => {
  await postMessages(team, team.admin, ['Meet at the base']);
  await syncPhone(phone);
  await setDeviceState(phone, { isAirplaneMode: true });
  await markWaypoint(phone, { name: 'Voice in the stairwell' });

  await team.updateMembership(member, { state: 'removed' });
  await setDeviceState(phone, { isAirplaneMode: false });
  await openTab(phone, 'Chat');
  await expect(getVisibleText(phone, 'Removed from the team').first()).toBeVisible();
  expect(await readChatTexts(phone)).toEqual([]);

  await openTab(phone, 'Home');
  await pressButton(phone, 'Settings');
  const { content } = await readSharedFile(phone, /^Export my records/);
  const archiveText = Object.values(unzipSync(content))
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(archiveText).toContain('Voice in the stairwell');
  expect(archiveText).not.toContain('Meet at the base');
});

test('signing out names what is unsent, and it uploads after the next sign-in', async ({
  phone,
  member,
  team,
}) => {
  await setDeviceState(phone, { isAirplaneMode: true });
  await markWaypoint(phone, { name: 'North gate' });
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Sign out');
  const dialog = phone.getByRole('dialog');
  await expect(dialog).toContainText('1 item has not reached your team');
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await setDeviceState(phone, { isAirplaneMode: false });
  await signInWithoutScreen(phone, member);

  expect(await team.admin.sendRequest('GET', `/teams/${team.id}/changes`)).toMatchObject({
    changes: [{ payload: { name: 'North gate' } }],
  });
});

test('a changed password signs in', async ({ phone, member, openPhone, team }) => {
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Change password');
  await phone.getByRole('textbox', { name: 'Current password' }).fill(member.password);
  await phone.getByRole('textbox', { name: 'New password' }).fill('a longer passphrase');
  await pressButton(phone, 'Save');
  await expect(phone.getByRole('alert')).toHaveText('Password changed.');

  const secondPhone = await openPhone({ account: { ...member, password: 'a longer passphrase' } });

  await expect(secondPhone.getByRole('heading', { name: team.name })).toBeVisible();
});

test.describe('deleting the account', () => {
  async function submitDeletion(phone: Page, password: string) {
    await pressButton(phone, 'Settings');
    await pressButton(phone, 'Delete account');
    await phone.getByRole('textbox', { name: 'Password' }).fill(password);
    await pressButton(phone, 'Delete my account');
  }

  test('returns a member to sign-in', async ({ phone, member }) => {
    await submitDeletion(phone, member.password);

    await expect(phone.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('is refused for the last admin', async ({ openPhone, team }) => {
    const phone = await openPhone({ account: team.admin });
    await submitDeletion(phone, team.admin.password);

    await expect(phone.getByRole('alert')).toContainText('You are your team’s only admin');
  });
});
