import { createUniqueEmail, TEST_PASSWORD } from '../../dev/team-setup';
import { expect, expectNoAxeViolation, test } from '../support/manager-fixtures';
import {
  approveMember,
  confirmDialog,
  declineMember,
  getDialog,
  getMemberRequest,
  getMemberRow,
  getTableRows,
  removeMember,
  signInToManager,
} from '../support/manager-steps';

test('a wrong password is refused, and the right one opens the requested page', async ({
  sampleTeam,
  openManager,
}) => {
  const manager = await openManager(undefined, '/tracks?search=sweep');
  await manager.getByLabel('Email').fill(sampleTeam.member.email);
  await manager.getByLabel('Password').fill('not the password');
  await manager.getByLabel('Password').press('Enter');
  await expect(manager.getByRole('alert')).toHaveText('Wrong email or password.');

  await signInToManager(manager, sampleTeam.member);

  await expect(manager).toHaveURL('/tracks?search=sweep');
});

test('a coordinator without the app signs up, joins and is let in', async ({
  team,
  openManager,
}) => {
  const manager = await openManager(undefined, '/sign-up');
  await manager.getByLabel('Your name').fill('Hana Kimura');
  await manager.getByLabel('Email').fill(createUniqueEmail());
  await manager.getByLabel('Password').fill(TEST_PASSWORD);
  await manager.getByRole('button', { name: 'Create account' }).click();
  await manager
    .getByLabel('Team code')
    .fill(` ${team.code.toLowerCase().replace(/^..../, '$&-')} `);
  await manager.getByRole('button', { name: 'Request to join' }).click();
  await expect(manager.getByText('Awaiting approval')).toBeVisible();
  await expectNoAxeViolation(manager);

  const adminManager = await openManager(team.admin, '/account');
  await expect(adminManager.getByRole('link', { name: 'Members 1 waiting' })).toBeVisible();
  await approveMember(adminManager, 'Hana Kimura');

  await expect(getMemberRow(adminManager, 'Hana Kimura')).toContainText('Mere Tahana');
  await expect(manager.getByRole('heading', { level: 1 })).toHaveText(team.name);
});

test('a declined applicant and the admins see the reason', async ({ team, openManager }) => {
  const applicant = await team.addApplicant('Luis Ortega');
  const adminManager = await openManager(team.admin, '/members');

  await declineMember(adminManager, 'Luis Ortega', 'Ask for the <NED01> code');

  await expect(getTableRows(adminManager, 'Declined and removed')).toHaveText([
    /Luis Ortega.*Declined.*Ask for the <NED01> code.*Mere Tahana/,
  ]);
  await expect((await openManager(applicant)).getByText('Ask for the <NED01> code')).toBeVisible();
});

test('a removed member’s open page closes', async ({ team, member, openManager }) => {
  const manager = await openManager(member, '/forms');
  await expect(manager.getByText('No forms yet')).toBeVisible();

  await removeMember(await openManager(team.admin, '/members'), member.displayName);

  await expect(manager.getByText(`You were removed from ${team.name}`)).toBeVisible();
});

test('a member is granted the admin role on request', async ({ team, member, openManager }) => {
  const manager = await openManager(member, '/members');
  await manager.getByRole('button', { name: 'Request admin role' }).click();
  await expect(manager.getByText('You have asked for the admin role')).toBeVisible();

  const adminManager = await openManager(team.admin, '/members');
  const request = getMemberRequest(adminManager, member.displayName);
  await request.getByRole('button', { name: 'Make admin' }).click();
  await confirmDialog(adminManager, 'Make admin');

  await expect(manager.getByText(team.code)).toBeVisible();
});

test('the last admin cannot step down', async ({ sampleTeam, openManager }) => {
  const manager = await openManager(sampleTeam.admin, '/members');

  await manager.getByRole('button', { name: 'Make member' }).click();
  await getDialog(manager).getByRole('button', { name: 'Make member' }).click();

  await expect(getDialog(manager).getByRole('alert')).toContainText('at least one admin');
});

test('the replaced team code is the one that gets copied', async ({ team, openManager }) => {
  const manager = await openManager(team.admin, '/members');
  await manager.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await manager.getByRole('button', { name: 'Replace' }).click();
  await confirmDialog(manager, 'Replace code');

  await manager.getByRole('button', { name: 'Copy team code' }).click();
  await expect(manager.getByText('Copied the team code')).toBeVisible();

  const { code } = await team.admin.sendRequest<{ code: string }>('GET', `/teams/${team.id}/code`);
  expect(code).not.toBe(team.code);
  expect(await manager.evaluate(() => navigator.clipboard.readText())).toBe(code);
});

test('a changed password is the one that signs in', async ({ team, openManager }) => {
  const password = 'a new long password';
  const manager = await openManager(team.admin, '/account');
  await manager.getByLabel('Current password').fill(team.admin.password);
  await manager.getByLabel('New password').fill(password);
  await manager.getByRole('button', { name: 'Change password' }).click();
  await expect(manager.getByText('Changed your password')).toBeVisible();

  await manager.getByRole('button', { name: 'Sign out' }).click();
  await expect(manager).toHaveURL('/sign-in');
  await signInToManager(manager, { email: team.admin.email, password });

  await expect(manager.getByRole('heading', { level: 1 })).toHaveText('Account');
});
