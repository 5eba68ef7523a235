import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { expect } from '@playwright/test';
import { SMTPServer } from 'smtp-server';

import { findFreePort } from '../../dev/runner/ports';
import { startTestServer } from './server';

function readResetCode(message: string): string {
  const [, encodedText = ''] = /base64\r\n(?:.+\r\n)*\r\n([\w+/=\r\n]+)/.exec(message) ?? [];
  const [code] = /^\d{8}/m.exec(Buffer.from(encodedText, 'base64').toString()) ?? [];
  if (!code) throw new Error(`The message holds no reset code:\n${message}`);
  return code;
}

/** Starts the real server, set up to send its mail to an SMTP server on loopback. */
export async function startMailingServer() {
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
  return {
    url: server.url,
    async waitForResetCode() {
      await expect.poll(() => messages).toHaveLength(1);
      return readResetCode(messages.join());
    },
    async stop() {
      await server.stop();
      smtpServer.close();
    },
  };
}

export type MailingServer = Awaited<ReturnType<typeof startMailingServer>>;
