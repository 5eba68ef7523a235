import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { drawCollapseScene } from '../../dev/collapse-scene';

interface JpegOptions {
  /** The size of the stored pixels, before `orientation` is applied. */
  width?: number;
  height?: number;
  /** The EXIF orientation; 6 means that a viewer turns the image clockwise. */
  orientation?: number;
  /** Selects the scene. */
  seed?: number;
}

/** Returns a real JPEG file of a drawn scene. */
export function createJpeg({
  width = 800,
  height = 600,
  orientation = 1,
  seed = 1,
}: JpegOptions = {}): Promise<Buffer> {
  const scene = Buffer.from(drawCollapseScene(seed, width, height));
  return sharp(scene).withMetadata({ orientation }).jpeg().toBuffer();
}

/** Hands `files` to the photo strip on screen, through its Library button. */
export async function chooseLibraryFiles(page: Page, files: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library', exact: true }).click();
  await (
    await fileChooser
  ).setFiles(
    files.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

export function getThumbnails(page: Page): ReturnType<Page['getByRole']> {
  return page.getByRole('button', { name: /^Photo \d+ of \d+$/ });
}

/** Adds `photoCount` different JPEGs to the photo strip on screen, and waits until they are stored. */
export async function attachPhotos(page: Page, photoCount: number): Promise<void> {
  const files = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => createJpeg({ seed: index + 1 })),
  );
  await expect(page.getByRole('button', { name: 'Library', exact: true })).toBeVisible();
  const expectedCount = (await getThumbnails(page).count()) + photoCount;
  await chooseLibraryFiles(page, files);
  await expect(getThumbnails(page)).toHaveCount(expectedCount);
}

/** Takes one photo with the simulated camera, and leaves the camera open. */
export async function takeCameraPhoto(page: Page, expectedCount = 1): Promise<void> {
  await page.getByRole('button', { name: 'Camera', exact: true }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText(`Saved: ${expectedCount} of 10`)).toBeVisible();
}

/** Returns the files of a form's photos, in the order of its list. */
export async function readStoredPhotos(page: Page, formId: string): Promise<Buffer[]> {
  const encodedFiles = await page.evaluate((id) => {
    const { repositories, adapters } = window.sectormarkDev.services;
    const paths = (repositories.forms.get(id)?.photos ?? []).map(
      (photo) => repositories.photos.get(photo.id)?.localPath ?? '',
    );
    return Promise.all(
      paths.map(async (path) => {
        const bytes = await adapters.files.readBytes(path);
        return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      }),
    );
  }, formId);
  return encodedFiles.map((base64) => Buffer.from(base64, 'base64'));
}
