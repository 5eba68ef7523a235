import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import type { Page } from '@playwright/test';
import { SMTPServer } from 'smtp-server';

import { findFreePort } from '../../dev/runner/ports';
import { signUpAccount } from '../../dev/team-setup';
import { expect, test } from '../support/manager-fixtures';
import { signInToManager } from '../support/manager-steps';
import { startTestServer } from '../support/server';

test('without mail, the page says who can reset a password', async ({ openManager }) => {
  const manager = await openManager();

  await manager.getByRole('link', { name: 'Forgot password?' }).click();

  await expect(manager.getByText('Ask the person who runs it')).toBeVisible();
});

interface MailDeployment {
  serverUrl: string;
  /** What the server has mailed. */
  messages: string[];
  /** On the page "Forgot password". */
  manager: Page;
}

const mailTest = test.extend<{ deployment: MailDeployment }>({
  deployment: async ({ openManager }, use) => {
    const messages: string[] = [];
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, _, acknowledge) {
        messages.push(await text(stream));
        acknowledge();
      },
    });
    const port = await findFreePort();
    await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
    const server = await startTestServer({
      environment: {
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: String(port),
        SMTP_SECURITY: 'none',
        SMTP_FROM: 'sectormark@example.org',
      },
    });
    const manager = await openManager(undefined, `${server.url}/forgot-password`);
    await use({ serverUrl: server.url, messages, manager });
    await server.stop();
    smtpServer.close();
  },
});

function readResetCode(message: string): string {
  const [, encodedText = ''] = /base64\r\n(?:.+\r\n)*\r\n([\w+/=\r\n]+)/.exec(message) ?? [];
  const [code] = /^\d{8}/m.exec(Buffer.from(encodedText, 'base64').toString()) ?? [];
  if (!code) throw new Error(`The message holds no reset code:\n${message}`);
  return code;
}

mailTest('a mailed code sets a new password', async ({ deployment }) => {
  const { serverUrl, messages, manager } = deployment;
  const { email } = await signUpAccount(serverUrl, 'Hana Kimura');
  const password = 'a new long password';
  await manager.getByLabel('Email').fill(email);
  await manager.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => messages).toHaveLength(1);

  await manager.getByLabel('Code from the email').fill(readResetCode(messages.join()));
  await manager.getByLabel('New password').fill(password);
  await manager.getByRole('button', { name: 'Set password' }).click();
  await expect(manager.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await signInToManager(manager, { email, password });

  await expect(manager.getByRole('heading', { name: 'Join your team' })).toBeVisible();
});
