import type { Page } from '@playwright/test';

import { expect, expectNoAxeViolation, test } from '../support/manager-fixtures';
import {
  guestPagePaths,
  listDetailPagePaths,
  listPagePaths,
  waitForPageContent,
} from '../support/manager-pages';
import { getDialog, openManagerPage } from '../support/manager-steps';

const phoneViewport = { width: 390, height: 844 };
const tabletViewport = { width: 768, height: 1024 };

async function checkPages(manager: Page, paths: string[]) {
  for (const path of paths) {
    await manager.goto(path);
    await waitForPageContent(manager);
    await expect(manager.getByText(/not found|stopped working/)).toHaveCount(
      path === listPagePaths['not-found'] ? 1 : 0,
    );
    await expectNoAxeViolation(manager);
    const overflow = await manager.evaluate(() => document.body.scrollWidth - window.innerWidth);
    expect(overflow, `${path} scrolls sideways`).toBeLessThanOrEqual(0);
  }
}

test('every list page is accessible on a desktop in light', async ({ sampleTeam, openManager }) => {
  await checkPages(await openManager(sampleTeam.admin, '/account'), Object.values(listPagePaths));
});

test('every detail page is accessible on a tablet in dark', async ({ sampleTeam, openManager }) => {
  const manager = await openManager(sampleTeam.admin, '/account');
  await manager.setViewportSize(tabletViewport);
  await manager.emulateMedia({ colorScheme: 'dark' });

  await checkPages(manager, ['/', ...Object.values(listDetailPagePaths(sampleTeam.records))]);
});

test('no table is cut off on a phone', async ({ sampleTeam, openManager }) => {
  const manager = await openManager(sampleTeam.admin, '/account');
  await manager.setViewportSize(phoneViewport);

  for (const name of ['Worksites', 'Forms', 'Waypoints', 'Tracks', 'Members', 'Incidents']) {
    await openManagerPage(manager, name);
    await expect(manager.getByRole('heading', { level: 1 })).toHaveText(name);

    const overflow = await manager
      .getByRole('table')
      .locator('..')
      .evaluate((container) => container.scrollWidth - container.clientWidth);
    expect(overflow, name).toBe(0);
  }
});

test('every page for a guest is accessible', async ({ openManager }) => {
  await checkPages(await openManager(), Object.values(guestPagePaths));
});

test('a photo is reached, viewed and closed by keyboard', async ({ sampleTeam, openManager }) => {
  const manager = await openManager(sampleTeam.member, '/photos');
  const thumbnail = manager.getByRole('button', { name: /^Photo 1,/ });
  await expect(thumbnail).toBeVisible();

  await manager.keyboard.press('Tab');
  await expect(manager.getByRole('link', { name: 'Skip to content' })).toBeFocused();
  await manager.keyboard.press('Enter');
  // Past Export, the search field and four filters.
  for (let stopCount = 0; stopCount < 7; stopCount += 1) await manager.keyboard.press('Tab');
  await manager.keyboard.press('Enter');
  await manager.keyboard.press('ArrowRight');
  await expect(getDialog(manager)).toContainText('Photo 2 of');
  await expectNoAxeViolation(manager);
  await manager.keyboard.press('Escape');

  await expect(thumbnail).toBeFocused();
});

test('the chosen theme outlives a reload', async ({ sampleTeam, openManager }) => {
  const manager = await openManager(sampleTeam.member, '/account');

  await manager.getByRole('button', { name: 'Dark theme' }).click();
  await manager.reload();

  await expect(manager.locator('html')).toHaveAttribute('data-theme', 'dark');
});
