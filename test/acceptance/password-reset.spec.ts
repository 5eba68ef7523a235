import { signUpAccount } from '../../dev/team-setup';
import { startPreviewGateway } from '../support/fixtures';
import { type MailingServer, startMailingServer } from '../support/mail-server';
import { expect, test as base } from '../support/manager-fixtures';
import { signInToManager } from '../support/manager-steps';
import { pressButton } from '../support/phone-steps';

const password = 'a new long password';

const test = base.extend<{ mailingServer: MailingServer }>({
  mailingServer: async ({}, use) => {
    const mailingServer = await startMailingServer();
    await use(mailingServer);
    await mailingServer.stop();
  },
});

test('without mail, the manager says who can reset a password', async ({ openManager }) => {
  const manager = await openManager();

  await manager.getByRole('link', { name: 'Forgot password?' }).click();

  await expect(manager.getByText('Ask the person who runs it')).toBeVisible();
});

test('a mailed code sets a new password on the manager', async ({ mailingServer, openManager }) => {
  const { email } = await signUpAccount(mailingServer.url, 'Hana Kimura');
  const manager = await openManager(undefined, `${mailingServer.url}/forgot-password`);
  await manager.getByLabel('Email').fill(email);
  await manager.getByRole('button', { name: 'Send code' }).click();

  await manager.getByLabel('Code from the email').fill(await mailingServer.waitForResetCode());
  await manager.getByLabel('New password').fill(password);
  await manager.getByRole('button', { name: 'Set password' }).click();
  await expect(manager.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await signInToManager(manager, { email, password });

  await expect(manager.getByRole('heading', { name: 'Join your team' })).toBeVisible();
});

test('a mailed code sets a new password in the app', async ({ mailingServer, openPhone }) => {
  const { email } = await signUpAccount(mailingServer.url, 'Hana Kimura');
  const gateway = await startPreviewGateway(mailingServer.url);
  const phone = await openPhone({ context: { baseURL: gateway.url } });
  await pressButton(phone, 'Forgot password?');
  await phone.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(phone, 'Send code');

  await phone.getByLabel('Code from the email').fill(await mailingServer.waitForResetCode());
  await phone.getByRole('textbox', { name: 'New password' }).fill(password);
  await pressButton(phone, 'Set password');

  await expect(phone.getByRole('heading', { name: 'Join a team' })).toBeVisible();
  gateway.stop();
});
