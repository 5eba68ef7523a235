import { expect, type Page } from '@playwright/test';

import type { Coordinates } from '@/lib/coordinates/coordinates';

import { getVisibleText, pressButton, setDeviceState } from './phone-steps';

export async function startTrackFromHome(phone: Page) {
  await pressButton(phone, /^Start Track/);
  await expect(getVisibleText(phone, /^Recording since/)).toBeVisible();
}

export async function stopTrack(phone: Page) {
  await pressButton(phone, 'Stop and save');
  await expect(phone.getByRole('button', { name: 'Export GPX' })).toBeEnabled();
}

/** Moves the phone's clock forward without waiting. */
export async function skipTime(phone: Page, durationMs: number) {
  await phone.clock.setSystemTime((await phone.evaluate(() => Date.now())) + durationMs);
}

export async function moveTo(phone: Page, { lat, lon }: Coordinates) {
  await setDeviceState(phone, { gpsPosition: { lat, lon, accuracyM: 4, altitudeM: 89 } });
}

export async function renameFromMenu(phone: Page, menuName: string | RegExp, name: string) {
  await pressButton(phone, menuName);
  await pressButton(phone, 'Rename');
  await phone.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(phone, 'Save');
}

export async function deleteFromMenu(phone: Page, menuName: string | RegExp) {
  await pressButton(phone, menuName);
  await pressButton(phone, 'Delete');
  await phone
    .getByRole('dialog', { name: /^Delete this/ })
    .getByRole('button', { name: 'Delete' })
    .click();
}
