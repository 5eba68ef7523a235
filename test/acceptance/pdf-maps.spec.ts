import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect } from '../support/fixtures';
import {
  downloadPdfMap,
  getViewer,
  sectorMapPath,
  test,
  waitForSharpPage,
} from '../support/pdf-map-steps';
import {
  getVisibleText,
  openRoute,
  openTab,
  pressButton,
  restartApp,
  setDeviceState,
} from '../support/phone-steps';
import { deleteFromMenu, renameFromMenu } from '../support/track-steps';

const coordinatePattern = /\d+\.\d{3,}°?/;

async function openLoadSheet(phone: Page) {
  await openRoute(phone, '/pdf-maps');
  await pressButton(phone, 'Load PDF map');
}

async function openMap(phone: Page, url: string) {
  await openLoadSheet(phone);
  await downloadPdfMap(phone, url);
  await waitForSharpPage(phone);
}

/** Counts the pixels in the color that only the sample map's destroyed buildings have. */
async function countRedPixels(phone: Page) {
  const pixels = await sharp(await getViewer(phone).screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.filter(
    (red, index) => index % 3 === 0 && red > 200 && (pixels[index + 1] ?? 0) < 90,
  ).length;
}

async function getViewerCenter(phone: Page) {
  const { x = 0, y = 0, width = 0, height = 0 } = (await getViewer(phone).boundingBox()) ?? {};
  return { x: x + width / 2, y: y + height / 2 };
}

async function pinchOpen(phone: Page, factor: number) {
  // Unlike a raw touch, a hover waits until the loading state no longer covers the viewer.
  await getViewer(phone).hover();
  const { x, y } = await getViewerCenter(phone);
  const session = await phone.context().newCDPSession(phone);
  const createTouches = (radius: number) => [
    { id: 0, x: x - radius, y },
    { id: 1, x: x + radius, y },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: createTouches(25),
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: createTouches(25 * factor),
  });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The share of pure black and pure white among the pixels at the center of the viewer. */
async function measureStripeSharpness(phone: Page) {
  const { x, y } = await getViewerCenter(phone);
  const image = await phone.screenshot({ clip: { x: x - 30, y: y - 5, width: 60, height: 10 } });
  const pixels = await sharp(image).greyscale().raw().toBuffer();
  const blackCount = pixels.filter((value) => value < 20).length;
  const whiteCount = pixels.filter((value) => value > 235).length;
  return (2 * Math.min(blackCount, whiteCount)) / pixels.length;
}

test(
  'a PDF map from an https address shows without toggle or coordinates',
  { tag: '@check-08' },
  async ({ phone, pdfServer }) => {
    await openTab(phone, 'Map');
    await expect(getVisibleText(phone, 'Satellite')).toBeVisible();
    await expect(getVisibleText(phone, coordinatePattern).first()).toBeVisible();

    await pressButton(phone, /PDF map/);
    await downloadPdfMap(phone, pdfServer.url + sectorMapPath);
    await waitForSharpPage(phone);

    await expect(phone.getByRole('heading', { name: 'Sector B damage map' })).toBeVisible();
    expect(await countRedPixels(phone)).toBeGreaterThan(1000);
    await expect(getVisibleText(phone, /Street|Satellite/)).toHaveCount(0);
    await expect(getVisibleText(phone, coordinatePattern)).toHaveCount(0);
  },
);

test('an A0 sheet stays sharp when pinched open', async ({ phone, pdfServer }) => {
  await openMap(phone, pdfServer.url + sectorMapPath);

  await pinchOpen(phone, 6);
  await pinchOpen(phone, 6);

  await expect.poll(() => measureStripeSharpness(phone)).toBeGreaterThan(0.6);
});

test('a saved map opens offline after a restart and turns its pages', async ({
  phone,
  pdfServer,
}) => {
  await openMap(phone, pdfServer.url + sectorMapPath);
  await setDeviceState(phone, { isAirplaneMode: true });
  await restartApp(phone);

  await openRoute(phone, '/pdf-maps');
  await pressButton(phone, /^Sector B damage map/);
  await waitForSharpPage(phone);
  const firstPageRedCount = await countRedPixels(phone);
  await pressButton(phone, 'Next page');

  await expect(getVisibleText(phone, 'Page 2 of 2')).toBeVisible();
  await expect
    .poll(async () => [0, firstPageRedCount].includes(await countRedPixels(phone)))
    .toBe(false);
});

test('a map can be renamed and deleted', async ({ phone, pdfServer }) => {
  await openMap(phone, pdfServer.url + sectorMapPath);

  await renameFromMenu(phone, /^More actions/, 'Old town');
  await deleteFromMenu(phone, 'More actions: Old town');

  await expect(getVisibleText(phone, 'No PDF maps yet')).toBeVisible();
});

test("a PDF's script does not run and its link leads nowhere", async ({ phone, pdfServer }) => {
  const dialogMessages: string[] = [];
  phone.on('dialog', (dialog) => dialogMessages.push(dialog.message()));
  await openMap(phone, `${pdfServer.url}/interactive.pdf`);

  await getViewer(phone).tap();
  await pressButton(phone, 'Zoom in');
  await waitForSharpPage(phone);

  expect(dialogMessages).toEqual([]);
  expect(pdfServer.requestedPaths).toEqual(['/interactive.pdf']);
});

test('a map shows in a WebView that allows no worker', async ({ phone, pdfServer }) => {
  await phone.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));

  await openMap(phone, pdfServer.url + sectorMapPath);

  expect(await countRedPixels(phone)).toBeGreaterThan(1000);
});

test('each refused address gets its own message', async ({ phone, pdfServer }) => {
  const messagesByAddress = {
    [pdfServer.url.replace('https', 'http') + sectorMapPath]: 'must start with https://',
    [`${pdfServer.url}/insecure-redirect.pdf`]: 'forwards to one that is not https',
    [`${pdfServer.url}/web-page.pdf`]: 'a web page or another file, not a PDF',
    [`${pdfServer.url}/absent.pdf`]: 'no file at this address',
  };
  await openLoadSheet(phone);

  for (const [address, message] of Object.entries(messagesByAddress)) {
    await downloadPdfMap(phone, address);
    await expect(getVisibleText(phone, message)).toBeVisible();
  }
});

test('an encrypted and a damaged PDF each get their own message and are not kept', async ({
  phone,
  pdfServer,
}) => {
  const messagesByPath = {
    '/encrypted.pdf': 'This PDF needs a password',
    '/damaged.pdf': 'This PDF is damaged',
  };

  for (const [path, message] of Object.entries(messagesByPath)) {
    await openLoadSheet(phone);
    await downloadPdfMap(phone, pdfServer.url + path);
    await expect(getVisibleText(phone, message)).toBeVisible();
    await pressButton(phone, 'Close');
    await expect(getVisibleText(phone, 'No PDF maps yet')).toBeVisible();
  }
});
