import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { Language } from '@/translations/languages';

import { getMap, waitForMap } from './map-steps';
import { PHONE_VIEWPORT } from './phone-steps';

const GAP = 16;
const LAYOUT_DELAY_MS = 500;

interface Variant {
  width: number;
  height: number;
  scheme: 'light' | 'dark';
  language: Language;
  textScale: number;
}

const defaultVariant: Variant = {
  ...PHONE_VIEWPORT,
  scheme: 'light',
  language: 'en',
  textScale: 1,
};

const variants: Variant[] = [
  defaultVariant,
  { ...defaultVariant, width: 430, height: 932, scheme: 'dark' },
  { ...defaultVariant, width: 320, height: 640, language: 'fr' },
  // The app learns of a new text size from a change of the window's size, as on a phone.
  { ...defaultVariant, width: 393, height: 852, textScale: 2 },
];

async function applyVariant(page: Page, variant: Variant) {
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
 * Writes `screenshots/{name}.png`: the current screen at 390 points, at 430 points in dark, at 320
 * points in French, and at 393 points with 200% text. `language` replaces the language of all four.
 */
export async function captureScreen(page: Page, name: string, language?: Language) {
  const images = [];
  let left = GAP;
  for (const variant of variants) {
    await applyVariant(page, { ...variant, language: language ?? variant.language });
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
