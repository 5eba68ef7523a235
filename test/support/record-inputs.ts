import type { PhotoReference } from '@/api/generated/schema';
import type { FormInput } from '@/db/repositories/forms';
import type { WaypointInput } from '@/db/repositories/waypoints';
import type { FormRecord } from '@/db/schema/forms';
import type { Message } from '@/db/schema/messages';
import type { PhotoOwnerType } from '@/db/schema/photos';
import { type Track, trackPoints } from '@/db/schema/tracks';
import type { FormValues } from '@/lib/forms/template';
import type { CoreServices } from '@/services/core-services';

export const waypointInput: WaypointInput = {
  iconId: 'ocha-road-barrier',
  name: 'Road barrier, north gate',
  note: '',
  lat: 36.2025,
  lon: 36.1606,
};

/** A complete triage form without live victims. */
export function createFormInput(values: FormValues = {}): FormInput {
  return {
    state: 'complete',
    templateId: 'structure-triage',
    templateVersion: 1,
    values: { worksiteId: 'NZL01-0056', ...values },
  };
}

/** A valid JPEG of 1 x 1 pixels. */
export const smallestJpeg = new Uint8Array(
  Buffer.from(
    '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AW//Z',
    'base64',
  ),
);

export async function addPhoto(
  { adapters, repositories }: CoreServices,
  ownerId: string,
  { ownerType = 'form' as PhotoOwnerType, content = smallestJpeg as Uint8Array } = {},
): Promise<PhotoReference> {
  const id = adapters.ids.createId();
  const localPath = `photos/${id}.jpg`;
  await adapters.files.writeFile(localPath, content);
  const takenAt = new Date().toISOString();
  return repositories.photos.add({
    id,
    ownerType,
    ownerId,
    localPath,
    width: 1,
    height: 1,
    takenAt,
  });
}

/** Saves and queues a complete form with `photoCount` photos. */
export async function enqueueForm(
  services: CoreServices,
  { photoCount = 0, values = {} as FormValues } = {},
): Promise<FormRecord> {
  const id = services.adapters.ids.createId();
  const photos: PhotoReference[] = [];
  while (photos.length < photoCount) photos.push(await addPhoto(services, id));
  return services.repositories.forms.saveAndEnqueue({ ...createFormInput(values), id, photos });
}

export function enqueueMessage({ repositories }: CoreServices, text: string): Message {
  return repositories.messages.saveAndEnqueue({ text, sentAt: new Date().toISOString() });
}

export function saveTrack(
  { database, repositories, getScope }: CoreServices,
  { id = undefined as string | undefined, name = 'Sector B sweep', pointCount = 3 } = {},
): Track {
  const time = new Date().toISOString();
  const track = repositories.tracks.save({ id, name, startedAt: time, endedAt: time, pointCount });
  const owner = { accountId: getScope().accountId, trackId: track.id };
  for (let seq = 0; seq < pointCount; seq += 1) {
    const point = { seq, segmentIndex: 0, lat: 36.2 + seq / 1e4, lon: 36.16, time, accuracyM: 4 };
    database.orm
      .insert(trackPoints)
      .values({ ...owner, ...point })
      .run();
  }
  return track;
}

export function enqueueTrack(services: CoreServices, pointCount = 3): Track {
  const track = saveTrack(services, { pointCount });
  services.repositories.tracks.enqueue(track.id);
  return track;
}
