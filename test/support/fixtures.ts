import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';

import type { DeviceState } from '../../dev/device-state';
import { type Gateway, startGateway } from '../../dev/runner/gateway';
import { type Account, createTeam, type Member, type Team } from '../../dev/team-setup';
import { PHONE_VIEWPORT, setDeviceState, signInWithoutScreen, waitForApp } from './phone-steps';
import { startTestServer, type TestServer } from './server';

interface PhoneOptions {
  /** Signs this user in and waits for Home. Without it the phone is a fresh install. */
  account?: Account;
  device?: Partial<DeviceState>;
  context?: BrowserContextOptions;
}

interface TestFixtures {
  /** A new team with an admin, on the worker's server. */
  team: Team;
  /** An approved member of `team`. */
  member: Member;
  /** Opens a page in a new browser profile. An uncaught error in it fails the test. */
  openPage: (options: BrowserContextOptions) => Promise<Page>;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  /** The phone of `member`, on Home. */
  phone: Page;
  /** Opens the manager at `path`, signed in as `account` when one is given. */
  openManager: (account?: Account, path?: string) => Promise<Page>;
}

/** Serves the app's browser preview in front of the server at `serverUrl`. */
export function startPreviewGateway(serverUrl: string) {
  const metroUrl = process.env.METRO_URL;
  const app = metroUrl ? { metroUrl } : { exportDirectory: 'dev/dist' };
  return startGateway({ port: 0, serverUrl, app });
}

export const test = base.extend<TestFixtures, { server: TestServer; gateway: Gateway }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  gateway: [
    async ({ server }, use) => {
      const gateway = await startPreviewGateway(server.url);
      await use(gateway);
      gateway.stop();
    },
    { scope: 'worker' },
  ],

  team: async ({ server }, use) => use(await createTeam(server)),

  member: async ({ team }, use) => use(await team.addMember('Tom Ashby')),

  openPage: async ({ browser }, use) => {
    const pages: Page[] = [];
    const pageErrors: string[] = [];
    await use(async (options) => {
      const page = await browser.newPage({ reducedMotion: 'reduce', ...options });
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(pageErrors).toEqual([]);
  },

  openPhone: async ({ openPage, gateway }, use) =>
    use(async ({ account, device, context } = {}) => {
      const page = await openPage({
        baseURL: gateway.url,
        viewport: PHONE_VIEWPORT,
        locale: 'en-NZ',
        timezoneId: 'Europe/Istanbul',
        ...context,
      });
      await page.goto('/');
      await waitForApp(page);
      if (account) await signInWithoutScreen(page, account);
      if (device) await setDeviceState(page, device);
      return page;
    }),

  phone: async ({ openPhone, member }, use) => use(await openPhone({ account: member })),

  openManager: async ({ openPage, server }, use) =>
    use(async (account, path = '/') => {
      const page = await openPage({
        baseURL: server.url,
        viewport: { width: 1440, height: 900 },
        timezoneId: 'Europe/Istanbul',
      });
      if (account) {
        await page.request.post('/api/v1/auth/browser/sign-in', {
          data: { email: account.email, password: account.password },
          headers: { Origin: server.url },
          failOnStatusCode: true,
        });
      }
      await page.goto(path);
      return page;
    }),
});

export { expect };
