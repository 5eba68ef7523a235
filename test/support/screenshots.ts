import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getMap, waitForMap } from './map-steps';
import { PHONE_VIEWPORT } from './phone-steps';

const GAP = 16;
const LAYOUT_DELAY_MS = 500;

const defaultVariant = {
  ...PHONE_VIEWPORT,
  scheme: 'light',
  language: 'en',
  textScale: 1,
} as const;

const variants = [
  defaultVariant,
  { ...defaultVariant, scheme: 'dark' },
  { ...defaultVariant, width: 320, height: 640, language: 'fr' },
  { ...defaultVariant, width: 430, height: 932, textScale: 2 },
] as const;

async function applyVariant(page: Page, variant: (typeof variants)[number]) {
  await page.emulateMedia({ colorScheme: variant.scheme });
  // The media query reports its change in the next frame, and a render before that can lose it.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(({ language, textScale }) => {
    window.sectormarkDev.setDeviceState({ textScale });
    window.sectormarkDev.services.settings.update({ language });
  }, variant);
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // A change of theme mounts a new map.
  if (await getMap(page).count()) await waitForMap(page);
}

/**
 * Writes `screenshots/{name}.png`: the current screen in light, in dark, at 320 points in French,
 * and at 430 points with 200% text.
 */
export async function captureScreen(page: Page, name: string) {
  const images = [];
  let left = GAP;
  for (const variant of variants) {
    await applyVariant(page, variant);
    const input = await page.screenshot({ style: '#dev-panel { visibility: hidden }' });
    images.push({ input, left, top: GAP });
    left += variant.width + GAP;
  }
  await applyVariant(page, defaultVariant);

  const path = `screenshots/${name}.png`;
  const height = Math.max(...variants.map((variant) => variant.height)) + 2 * GAP;
  mkdirSync(dirname(path), { recursive: true });
  await sharp({ create: { width: left, height, channels: 3, background: '#CBD5E1' } })
    .composite(images)
    .toFile(path);
}
