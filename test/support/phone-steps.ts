import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/device-state';
import type { Account } from '../../dev/team-setup';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

type TabName = 'Home' | 'Forms' | 'Map' | 'Chat' | 'Outbox';

/** Finds text on the screen in front. Screens under it stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp, options?: { exact: boolean }) {
  return page.getByText(text, options).filter({ visible: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function waitForApp(phone: Page) {
  await expect(phone.getByRole('heading').first()).toBeVisible({ timeout: 90_000 });
}

/** Kills the app and opens it again on Home. Its storage and the device state remain. */
export async function restartApp(phone: Page) {
  await phone.goto('/');
  await waitForApp(phone);
}

/** Follows a deep link, such as `/waypoints`, without a restart. */
export async function openRoute(phone: Page, path: string) {
  await phone.evaluate((href) => window.sectormarkDev.router.navigate(href), path);
}

export async function setDeviceState(phone: Page, change: Partial<DeviceState>) {
  await phone.evaluate((state) => window.sectormarkDev.setDeviceState(state), change);
}

/** Runs one sync now, instead of waiting for the next timer, and sends what is due. */
export async function syncPhone(phone: Page) {
  await phone.evaluate(async () => {
    const { teamSync, uploadQueue } = window.sectormarkDev.services;
    await teamSync.sync();
    await uploadQueue.flush();
  });
}

export async function signInWithoutScreen(phone: Page, { email, password }: Account) {
  await phone.evaluate((credentials) => window.sectormarkDev.services.session.signIn(credentials), {
    email,
    password,
  });
  await expect(phone.getByRole('button', { name: /New Form|Ask to join/ })).toBeVisible();
  await syncPhone(phone);
}

export async function openTab(phone: Page, name: TabName) {
  await phone.getByRole('tab', { name: new RegExp(`^${name}(, \\d+)?$`) }).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button that opens the share sheet, which the preview replaces with a download. */
export async function readSharedFile(phone: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    pressButton(phone, buttonName),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
