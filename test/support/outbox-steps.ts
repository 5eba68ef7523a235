import type { Locator, Page } from '@playwright/test';

import type { ErrorCode } from '@/api/generated/schema';
import type { FormInput } from '@/db/repositories/forms';
import type { WaypointInput } from '@/db/repositories/waypoints';

import { createFormContent } from './form-values';
import { createJpeg } from './photo-steps';

export function getOutboxEntry(phone: Page, recordId: string): Locator {
  return phone.getByTestId(`outbox-entry-${recordId}`);
}

interface StoredFormOptions {
  content?: Omit<FormInput, 'state'>;
  photoCount?: number;
  isQueued?: boolean;
}

/** Stores a complete form without using a screen, and returns its id. */
export async function storeForm(
  phone: Page,
  {
    content = createFormContent('structure-triage'),
    photoCount = 0,
    isQueued = true,
  }: StoredFormOptions = {},
): Promise<string> {
  const jpegUri = `data:image/jpeg;base64,${(await createJpeg()).toString('base64')}`;
  return phone.evaluate(
    async (form) => {
      const { adapters, repositories } = window.sectormarkDev.services;
      const id = adapters.ids.createId();
      const owner = { ownerType: 'form', ownerId: id } as const;
      const photos = [];
      while (photos.length < form.photoCount) {
        const localPath = `photos/${adapters.ids.createId()}.jpg`;
        const takenAt = new Date().toISOString();
        await adapters.files.importFile(form.jpegUri, localPath);
        photos.push(
          repositories.photos.add({ ...owner, localPath, width: 800, height: 600, takenAt }),
        );
      }
      repositories.forms.save({ ...form.content, id, photos, state: 'complete' });
      if (form.isQueued) repositories.forms.enqueue(id);
      return id;
    },
    { content, photoCount, isQueued, jpegUri },
  );
}

/** Stores and queues a waypoint without using a screen, and returns its id. */
export function storeWaypoint(phone: Page, changes: Partial<WaypointInput> = {}): Promise<string> {
  const waypoint = {
    iconId: 'ocha-road-barrier',
    name: 'Road barrier, north gate',
    note: '',
    lat: 36.2025,
    lon: 36.1606,
  };
  return phone.evaluate(
    (input) => window.sectormarkDev.services.repositories.waypoints.saveAndEnqueue(input).id,
    { ...waypoint, ...changes },
  );
}

/** Answers the phone's uploads of records with an error, until `phone.unrouteAll()`. */
export async function refuseMutations(phone: Page, status: number, code: ErrorCode): Promise<void> {
  await phone.route('**/mutations', (route) =>
    route.fulfill({ status, json: { code, detail: code } }),
  );
}

export async function showLoginPage(phone: Page): Promise<void> {
  await phone.route('**/api/v1/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  );
}
