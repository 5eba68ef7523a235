import type { Page } from '@playwright/test';

import { expect, test as base } from './fixtures';
import { type PdfServer, startPdfServer } from './pdf-server';
import { pressButton } from './phone-steps';

export const sectorMapPath = '/Sector_B_damage_map.pdf';

/** Adds an https server of PDF maps, and makes `phone` a touch screen that trusts it. */
export const test = base.extend<{ pdfServer: PdfServer }>({
  pdfServer: async ({}, use) => {
    const pdfServer = await startPdfServer();
    await use(pdfServer);
    pdfServer.stop();
  },
  phone: async ({ openPhone, member }, use) =>
    use(await openPhone({ account: member, context: { ignoreHTTPSErrors: true, hasTouch: true } })),
});

/** Submits `address` in the open "Load PDF map" sheet. */
export async function downloadPdfMap(phone: Page, address: string) {
  await phone.getByRole('textbox', { name: 'Web address' }).fill(address);
  await pressButton(phone, 'Download');
}

export function getViewer(phone: Page) {
  return phone.locator('iframe[title="PDF map"]');
}

/** Waits until the visible part of the page has been drawn at the screen's resolution. */
export async function waitForSharpPage(phone: Page) {
  await expect(getViewer(phone).contentFrame().locator('body')).toHaveAttribute(
    'aria-busy',
    'false',
    { timeout: 60_000 },
  );
}
