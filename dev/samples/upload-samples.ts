import type { MutationBatch, MutationResults } from '@/api/generated/schema';

import { sendApiRequest } from '../api-request';
import type { SampleRecords } from '../sample-records';
import { drawSamplePhoto } from './sample-photo';

const BATCH_SIZE = 500;

/** An approved member of `teamId`, signed in to the server at `serverUrl`. */
export interface UploadTarget {
  serverUrl: string;
  teamId: string;
  accessToken: string;
}

/** Throws when the server rejects any of `mutations`. */
export async function uploadMutations(
  { serverUrl, teamId, accessToken }: UploadTarget,
  mutations: MutationBatch['mutations'],
): Promise<void> {
  for (let startIndex = 0; startIndex < mutations.length; startIndex += BATCH_SIZE) {
    const { results } = await sendApiRequest<MutationResults>(
      serverUrl,
      'POST',
      `/teams/${teamId}/mutations`,
      {
        accessToken,
        body: { mutations: mutations.slice(startIndex, startIndex + BATCH_SIZE) },
      },
    );
    const rejection = results.find(({ status }) => status === 'rejected');
    if (rejection) throw new Error(`A mutation was rejected: ${JSON.stringify(rejection)}`);
  }
}

export async function uploadSamplePhoto(
  { serverUrl, teamId, accessToken }: UploadTarget,
  photoId: string,
): Promise<void> {
  const jpeg = await drawSamplePhoto(parseInt(photoId.slice(0, 7), 16));
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  await sendApiRequest(serverUrl, 'PUT', `/teams/${teamId}/photos/${photoId}`, {
    accessToken,
    body,
  });
}

/** Uploads `records` and their photos. The members in `targets` take turns as the author. */
export async function uploadSampleRecords(
  targets: UploadTarget[],
  records: SampleRecords,
): Promise<void> {
  const { forms, waypoints, tracks, markings, messages } = records;
  for (const upserts of [waypoints, tracks, markings, forms, messages]) {
    // Few records go one at a time, so that neighbors in a list have different authors.
    const turnSize = Math.ceil(upserts.length / 20);
    for (let startIndex = 0; startIndex < upserts.length; startIndex += turnSize) {
      const target = targets[(startIndex / turnSize) % targets.length];
      if (!target) throw new Error('targets must not be empty');
      const turn = upserts.slice(startIndex, startIndex + turnSize);
      await uploadMutations(target, turn);
      const photos = turn.flatMap(({ payload }) => ('photos' in payload ? payload.photos : []));
      await Promise.all(photos.map(({ id }) => uploadSamplePhoto(target, id)));
    }
  }
}
