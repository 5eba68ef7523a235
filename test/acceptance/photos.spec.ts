import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test } from '../support/fixtures';
import { fillTriage, markComplete, openSection, storeDraft } from '../support/form-steps';
import { createFormContent } from '../support/form-values';
import {
  getVisibleText,
  openRoute,
  pressButton,
  restartApp,
  setDeviceState,
} from '../support/phone-steps';
import {
  attachPhotos,
  chooseLibraryFiles,
  createJpeg,
  getThumbnails,
  readStoredPhotos,
  takeCameraPhoto,
} from '../support/photo-steps';

async function openPhotos(phone: Page, formId: string) {
  await openRoute(phone, `/forms/${formId}/edit`);
  await openSection(phone, 'Photos');
}

async function openNewDraft(phone: Page): Promise<string> {
  const formId = await storeDraft(phone, createFormContent('structure-triage'));
  await openPhotos(phone, formId);
  return formId;
}

test('a sideways 4032 x 3024 photo is stored upright at 1536 x 2048, and a 900-pixel one is not enlarged', async ({
  phone,
}) => {
  const formId = await openNewDraft(phone);
  await chooseLibraryFiles(phone, [
    await createJpeg({ width: 4032, height: 3024, orientation: 6 }),
    await createJpeg({ width: 900, height: 600 }),
  ]);
  await expect(getThumbnails(phone)).toHaveCount(2);

  const files = await readStoredPhotos(phone, formId);
  const metadata = await Promise.all(files.map((file) => sharp(file).metadata()));
  expect(
    metadata.map(({ format, width, height, orientation }) => [format, width, height, orientation]),
  ).toEqual([
    ['jpeg', 1536, 2048, undefined],
    ['jpeg', 900, 600, undefined],
  ]);
});

test('a photo survives a process that is killed with the camera open', async ({ phone }) => {
  const formId = await openNewDraft(phone);
  await takeCameraPhoto(phone);

  await restartApp(phone);
  await openPhotos(phone, formId);

  await expect(getThumbnails(phone).locator('img')).toHaveJSProperty('naturalHeight', 2048);
});

test('a missing file is a visible error', async ({ phone }) => {
  const formId = await openNewDraft(phone);
  await attachPhotos(phone, 1);
  await phone.evaluate((id) => {
    const { repositories, adapters } = window.sectormarkDev.services;
    const [photo] = repositories.forms.get(id)?.photos ?? [];
    adapters.files.deleteFile(`photos/${photo?.id}.jpg`);
  }, formId);

  await restartApp(phone);
  await openPhotos(phone, formId);

  await expect(getVisibleText(phone, 'File missing')).toBeVisible();
});

test('a file that is not an image is reported, and the next one is still added', async ({
  phone,
}) => {
  await openNewDraft(phone);
  await chooseLibraryFiles(phone, [Buffer.from('<html>'), await createJpeg()]);

  await expect(getThumbnails(phone)).toHaveCount(1);
  await expect(getVisibleText(phone, 'A photo was not added')).toBeVisible();
});

test('with the camera denied the strip links to settings, and the form still saves', async ({
  phone,
}) => {
  await setDeviceState(phone, { cameraPermission: 'denied' });
  await fillTriage(phone);
  await openSection(phone, 'Photos');
  await pressButton(phone, 'Camera');

  await expect(getVisibleText(phone, 'Camera access is off')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await markComplete(phone);
});

test('the viewer removes the photo that a swipe has turned to', async ({ phone }) => {
  const formId = await openNewDraft(phone);
  await attachPhotos(phone, 3);
  const [firstFile, , thirdFile] = await readStoredPhotos(phone, formId);

  await getThumbnails(phone).first().click();
  await expect(phone.getByRole('img', { name: 'Photo 1 of 3' })).toBeVisible();
  await phone.mouse.move(320, 420);
  await phone.mouse.down();
  await phone.mouse.move(60, 420, { steps: 8 });
  await phone.mouse.up();
  await expect(phone.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
  await pressButton(phone, 'Remove photo');
  await pressButton(phone, 'Remove');

  await expect(phone.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  expect(await readStoredPhotos(phone, formId)).toEqual([firstFile, thirdFile]);
});

test('the viewer zooms with its button', async ({ phone }) => {
  await openNewDraft(phone);
  await attachPhotos(phone, 1);
  await getThumbnails(phone).click();
  await pressButton(phone, 'Zoom in');

  const image = phone.getByRole('img', { name: 'Photo 1 of 1' }).last();
  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(900);
});
