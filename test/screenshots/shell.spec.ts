import { signUpAccount } from '../../dev/team-setup';
import { expect, test } from '../support/fixtures';
import {
  getVisibleText,
  openRoute,
  openTab,
  pressButton,
  setDeviceState,
  syncPhone,
} from '../support/phone-steps';
import { captureScreen } from '../support/screenshots';

test('account screens', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScreen(phone, 'auth/sign-in');
  await pressButton(phone, /^Server/);
  await captureScreen(phone, 'auth/server-address');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Forgot password?');
  await captureScreen(phone, 'auth/forgot-password');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Create account');
  await pressButton(phone, 'Create account');
  await captureScreen(phone, 'auth/sign-up-errors');
});

test('join team', async ({ openPhone, server, team }) => {
  const account = await signUpAccount(server.url, 'Ana Ruiz');
  const phone = await openPhone({ account });
  await phone.getByRole('textbox', { name: 'Team code' }).fill('NOSUCH12');
  await pressButton(phone, 'Ask to join');
  await captureScreen(phone, 'team/join-unknown-code');
  await phone.getByRole('textbox', { name: 'Team code' }).fill(team.code);
  await pressButton(phone, 'Ask to join');
  await expect(getVisibleText(phone, 'Awaiting approval')).toBeVisible();
  await captureScreen(phone, 'team/join-pending');

  const { id } = await account.sendRequest<{ id: string }>('GET', '/memberships/current');
  await team.updateMembership(
    { ...account, membershipId: id },
    { state: 'declined', declineReason: 'This code is for the Hatay rotation only.' },
  );
  await syncPhone(phone);
  await captureScreen(phone, 'team/join-declined');
  await pressButton(phone, 'Continue without a team');
  await captureScreen(phone, 'home/declined');
});

test('home and team', async ({ openPhone, team, member }) => {
  await team.addApplicant('Ana Ruiz');
  await member.sendRequest('POST', `/teams/${team.id}/admin-request`);
  const phone = await openPhone({ account: team.admin });
  await captureScreen(phone, 'home/online');
  await pressButton(phone, 'Team');
  await captureScreen(phone, 'team/admin');
  await pressButton(phone, 'Back');

  await team.admin.sendRequest('POST', `/teams/${team.id}/incidents`, {
    name: 'Southern Quake 27',
    isExercise: true,
  });
  await syncPhone(phone);
  await setDeviceState(phone, { isAirplaneMode: true });
  await captureScreen(phone, 'home/exercise-offline');
});

test('settings', async ({ phone }) => {
  for (const path of [
    'team',
    'settings',
    'settings/profile',
    'settings/password',
    'settings/delete-account',
    'settings/about',
  ]) {
    await openRoute(phone, `/${path}`);
    await captureScreen(phone, `settings/${path.split('/').at(-1)}`);
    await pressButton(phone, 'Back');
  }
  await pressButton(phone, 'Settings');
  await pressButton(phone, /^Coordinates/);
  await captureScreen(phone, 'settings/coordinates');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Sign out');
  await captureScreen(phone, 'settings/sign-out');
});

test('crash screen', async ({ phone }) => {
  await phone.evaluate(() => {
    window.sectormarkDev.services.adapters.map.isAvailable = () => {
      throw new Error('Simulated render failure');
    };
  });
  await openTab(phone, 'Map');
  await expect(getVisibleText(phone, 'Something went wrong')).toBeVisible();
  await captureScreen(phone, 'shell/crash');
});
