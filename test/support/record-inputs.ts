import type { PhotoReference } from '@/api/generated/schema';
import type { FormInput } from '@/db/repositories/forms';
import type { WaypointInput } from '@/db/repositories/waypoints';
import type { PhotoOwnerType } from '@/db/schema/photos';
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
