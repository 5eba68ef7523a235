import type { Page } from '@playwright/test';

import { createTeam, signUpAccount } from '../../dev/team-setup';
import { expect, test } from '../support/fixtures';
import { approveMember, declineMember } from '../support/manager-steps';
import { getVisibleText, pressButton, setDeviceState, syncPhone } from '../support/phone-steps';

async function submitTeamCode(phone: Page, teamCode: string) {
  await phone.getByRole('textbox', { name: 'Team code' }).fill(teamCode);
  await pressButton(phone, 'Ask to join');
}

test(
  'a request is pending until the admin approves it, then Home shows the team',
  { tag: '@check-01' },
  async ({ openPhone, openManager, server, team }) => {
    const phone = await openPhone({ account: await signUpAccount(server.url, 'Ana Ruiz') });
    await submitTeamCode(phone, ` ${team.code.slice(0, 4)}-${team.code.slice(4)} `.toLowerCase());
    await expect(phone.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();

    await approveMember(await openManager(team.admin), 'Ana Ruiz');
    await syncPhone(phone);

    await expect(phone.getByRole('heading', { name: team.name })).toBeVisible();
  },
);

test(
  'a declined member sees the reason and can enter another code',
  { tag: '@check-11' },
  async ({ openPhone, openManager, server, team }) => {
    const otherTeam = await createTeam(server, { name: 'AUS01 Queensland' });
    const phone = await openPhone({ account: await team.addApplicant('Ana Ruiz') });

    await declineMember(await openManager(team.admin), 'Ana Ruiz', 'You deploy with AUS01.');
    await syncPhone(phone);
    await expect(getVisibleText(phone, 'Reason: You deploy with AUS01.')).toBeVisible();

    await pressButton(phone, 'Enter another code');
    await submitTeamCode(phone, otherTeam.code);
    await expect(
      getVisibleText(phone, 'An admin of AUS01 Queensland has your request'),
    ).toBeVisible();
  },
);

test('an unknown team code is explained beside its field', async ({ openPhone, server }) => {
  const phone = await openPhone({ account: await signUpAccount(server.url, 'Ana Ruiz') });
  await submitTeamCode(phone, 'NOSUCH12');

  await expect(phone.getByRole('alert')).toContainText('No team has this code');
  await expect(phone.getByRole('textbox')).toHaveAttribute('aria-invalid', 'true');
});

test('a member asks for the admin role', async ({ phone }) => {
  await pressButton(phone, 'Team');
  await pressButton(phone, /^Ask for the admin role/);

  await expect(getVisibleText(phone, 'Admin role requested')).toBeVisible();
});

test('an admin reads the member list offline', async ({ openPhone, team }) => {
  await team.addApplicant('Ana Ruiz');
  const phone = await openPhone({ account: team.admin });
  await setDeviceState(phone, { isAirplaneMode: true });
  await pressButton(phone, 'Team');

  await expect(getVisibleText(phone, 'Ana Ruiz')).toBeVisible();
  await expect(getVisibleText(phone, 'Pending')).toBeVisible();
});

test('an exercise is labelled beyond Home', async ({ phone, team }) => {
  const incident = { name: 'Southern Quake', isExercise: true };
  await team.admin.sendRequest('POST', `/teams/${team.id}/incidents`, incident);
  await syncPhone(phone);
  await pressButton(phone, 'Settings');

  await expect(getVisibleText(phone, 'EXERCISE · Southern Quake')).toBeVisible();
});
