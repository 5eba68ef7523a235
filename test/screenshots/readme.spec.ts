import { mkdirSync } from 'node:fs';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getStreetPosition, sampleOrigin } from '../../dev/samples/sample-source';
import { chooseOption, openSection, typeAnswers } from '../support/form-steps';
import { test } from '../support/manager-fixtures';
import { waitForPageContent } from '../support/manager-pages';
import { moveMap, tapMap, waitForMap } from '../support/map-steps';
import {
  openRoute,
  openTab,
  PHONE_VIEWPORT,
  pressButton,
  setDeviceState,
} from '../support/phone-steps';
import { getIconPicker, openWaypointEditor } from '../support/waypoint-steps';

// The README's pictures. Copy them from this directory to docs/images.
const OUTPUT_DIRECTORY = 'screenshots/readme';
const GAP = 24;
const PIXEL_RATIO = 1.5;
const LAYOUT_DELAY_MS = 1500;
const MAP_DELAY_MS = 4000;

const device = { gpsPosition: { ...getStreetPosition(-100, -60), accuracyM: 4, altitudeM: 89 } };

test.beforeAll(() => void mkdirSync(OUTPUT_DIRECTORY, { recursive: true }));

async function capturePhone(phone: Page): Promise<Buffer> {
  await phone.waitForTimeout(LAYOUT_DELAY_MS);
  return phone.screenshot({
    style: '#dev-panel { visibility: hidden } body { clip-path: inset(0 round 24px) }',
    omitBackground: true,
  });
}

async function writeSideBySide(name: string, images: Buffer[], background: string) {
  const columnWidth = PHONE_VIEWPORT.width * PIXEL_RATIO + GAP;
  const width = images.length * columnWidth + GAP;
  const height = PHONE_VIEWPORT.height * PIXEL_RATIO + 2 * GAP;
  await sharp({ create: { width, height, channels: 3, background } })
    .composite(images.map((input, index) => ({ input, left: GAP + index * columnWidth, top: GAP })))
    .png({ palette: true, dither: 0 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

test('phone', async ({ openPhone, sampleTeam }) => {
  const context = { deviceScaleFactor: PIXEL_RATIO };
  const phone = await openPhone({ account: sampleTeam.member, device, context });

  await pressButton(phone, /^New Form/);
  await pressButton(phone, /^Structure Triage/);
  await typeAnswers(phone, { worksiteId: 'NZL01-0057' });
  await pressButton(phone, 'Use my position');
  await openSection(phone, 'Victims');
  await typeAnswers(phone, { missingCount: '3', confirmedLiveCount: '1' });
  await chooseOption(phone, 'isRescueUnder12Hours', 'Yes');
  const editor = await capturePhone(phone);
  await pressButton(phone, 'Back');
  const home = await capturePhone(phone);

  await openWaypointEditor(phone);
  await pressButton(phone, 'All icons');
  await getIconPicker(phone).getByRole('radio', { name: 'Structure failed' }).click();
  const picker = await capturePhone(phone);
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  // Away from the draft, whose marker would lie under the position dot.
  await setDeviceState(phone, {
    gpsPosition: { ...device.gpsPosition, ...getStreetPosition(-40, -100) },
  });
  await openTab(phone, 'Map');
  await moveMap(phone, sampleOrigin, 15.8);
  await tapMap(phone, sampleOrigin);
  await waitForMap(phone);
  await writeSideBySide('phone', [home, editor, picker, await capturePhone(phone)], '#CBD5E1');
});

test('phone in the dark theme', async ({ openPhone, sampleTeam }) => {
  const context = { deviceScaleFactor: PIXEL_RATIO, colorScheme: 'dark' } as const;
  const phone = await openPhone({ account: sampleTeam.member, device, context });

  await openTab(phone, 'Chat');
  const chat = await capturePhone(phone);
  await openRoute(phone, '/worksites');
  const worksites = await capturePhone(phone);
  await pressButton(phone, /NZL01-0049/);
  const worksite = await capturePhone(phone);
  await openRoute(phone, '/markings');
  await pressButton(phone, /^NZL01-0056/);
  const marking = await capturePhone(phone);
  await writeSideBySide('phone-dark', [worksites, worksite, marking, chat], '#334155');
});

test('manager', async ({ openManager, sampleTeam }) => {
  const manager = await openManager(sampleTeam.admin);
  await waitForPageContent(manager);
  await manager.waitForTimeout(MAP_DELAY_MS);
  await manager.screenshot({ path: `${OUTPUT_DIRECTORY}/manager.png` });
});
