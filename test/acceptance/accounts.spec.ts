import type { Page } from '@playwright/test';

import { createUniqueEmail, signUpAccount, TEST_PASSWORD } from '../../dev/team-setup';
import { expect, test } from '../support/fixtures';
import { getVisibleText, pressButton, restartApp } from '../support/phone-steps';

async function submitSignIn(phone: Page, email: string, password: string) {
  await phone.getByRole('textbox', { name: 'Email' }).fill(email);
  await phone.getByRole('textbox', { name: 'Password' }).fill(password);
  await pressButton(phone, 'Sign in');
}

test('signing up leads to Join Team', async ({ openPhone }) => {
  const phone = await openPhone();
  await pressButton(phone, 'Create account');
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Ana Ruiz');
  await phone.getByRole('textbox', { name: 'Email' }).fill(createUniqueEmail());
  await phone.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await pressButton(phone, 'Create account');

  await expect(phone.getByRole('heading', { name: 'Join a team' })).toBeVisible();
});

test('an email with capitals and a trailing space signs in', async ({
  openPhone,
  member,
  team,
}) => {
  const phone = await openPhone();
  await submitSignIn(phone, `${member.email.toUpperCase()} `, member.password);

  await expect(phone.getByRole('heading', { name: team.name })).toBeVisible();
});

test('wrong credentials show a toast', async ({ openPhone }) => {
  const phone = await openPhone();
  await submitSignIn(phone, createUniqueEmail(), 'not-the-password');

  await expect(phone.getByRole('alert')).toHaveText('Wrong email or password.');
});

test('signing in without a network shows a toast', async ({ openPhone }) => {
  const phone = await openPhone({ device: { isAirplaneMode: true } });
  await submitSignIn(phone, createUniqueEmail(), TEST_PASSWORD);

  await expect(phone.getByRole('alert')).toContainText('No network');
});

test('the language can be changed before signing in', async ({ openPhone }) => {
  const phone = await openPhone({ context: { locale: 'es-MX' } });
  await pressButton(phone, /^Idioma/);
  await phone.getByRole('radio', { name: /Français/ }).click();

  await expect(phone.getByRole('button', { name: 'Se connecter' })).toBeVisible();
});

test('continuing without a team holds through a restart', async ({ openPhone, server }) => {
  const phone = await openPhone({ account: await signUpAccount(server.url, 'Ana Ruiz') });
  await pressButton(phone, 'Continue without a team');
  await expect(phone.getByRole('heading', { name: 'No team yet' })).toBeVisible();
  await restartApp(phone);

  await expect(getVisibleText(phone, 'You have not joined a team')).toBeVisible();
});
