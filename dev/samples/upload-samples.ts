import type { MutationBatch, MutationResults } from '@/api/generated/schema';

import type { SampleRecords } from '../sample-records';
import { drawSamplePhoto } from './sample-photo';

const BATCH_SIZE = 500;

/** An approved member of `teamId`, signed in to the server at `serverUrl`. */
export interface UploadTarget {
  serverUrl: string;
  teamId: string;
  accessToken: string;
}

async function sendTeamRequest(target: UploadTarget, path: string, init: RequestInit) {
  const response = await fetch(`${target.serverUrl}/api/v1/teams/${target.teamId}${path}`, {
    ...init,
    headers: { ...init.headers, Authorization: `Bearer ${target.accessToken}` },
  });
  if (!response.ok) {
    throw new Error(`${init.method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Throws when the server rejects any of `mutations`. */
export async function uploadMutations(
  target: UploadTarget,
  mutations: MutationBatch['mutations'],
): Promise<void> {
  for (let startIndex = 0; startIndex < mutations.length; startIndex += BATCH_SIZE) {
    const { results }: MutationResults = await sendTeamRequest(target, '/mutations', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ mutations: mutations.slice(startIndex, startIndex + BATCH_SIZE) }),
    });
    const rejection = results.find(({ status }) => status === 'rejected');
    if (rejection) throw new Error(`A mutation was rejected: ${JSON.stringify(rejection)}`);
  }
}

export async function uploadSamplePhoto(target: UploadTarget, photoId: string): Promise<void> {
  const jpeg = await drawSamplePhoto(parseInt(photoId.slice(0, 7), 16));
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  await sendTeamRequest(target, `/photos/${photoId}`, { method: 'PUT', body });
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
