import { once } from 'node:events';
import { text } from 'node:stream/consumers';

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
