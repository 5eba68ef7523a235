import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/chromium';

export default defineConfig({
  globalSetup: './test/support/build-clients.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--enable-unsafe-swiftshader',
        // A page closes within seconds, before V8's optimizing compilers repay their CPU time.
        '--js-flags=--no-maglev --no-turbofan --no-wasm-tier-up --no-wasm-dynamic-tiering',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000 },
  ],
});
