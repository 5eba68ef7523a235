import type * as Api from '@/api/generated/schema';

import { readJson } from './read-json';
import { FakeApiError, type FakeRecord, type FakeRoute, type FakeTeam } from './state';
import { requireApprovedMember, type TeamAccess } from './team-routes';

type Mutation = Api.MutationBatch['mutations'][number];

/** The position and the photo count stand for the real server's many checks. */
function isValidPayload(payload: FakeRecord['payload']): boolean {
  if (!payload) return false;
  const { lat, lon, photos = [] } = payload;
  return Math.abs(lat ?? 0) <= 90 && Math.abs(lon ?? 0) <= 180 && photos.length <= 10;
}

function storeRecord({ team, membership }: TeamAccess, mutation: Mutation) {
  const earlier = team.records.get(mutation.recordId);
  const payload = (mutation.payload ?? null) as FakeRecord['payload'];
  for (const { id } of earlier?.payload?.photos ?? []) {
    if (!payload?.photos?.some((photo) => photo.id === id)) team.photoFiles.delete(id);
  }
  team.lastReceivedAtMs = Math.max(Date.now(), team.lastReceivedAtMs + 1);
  team.records.set(mutation.recordId, {
    id: mutation.recordId,
    recordType: mutation.recordType,
    revision: Math.max(mutation.revision, earlier?.revision ?? 0),
    authorId: earlier?.authorId ?? membership.userId,
    receivedAt: earlier?.receivedAt ?? new Date(team.lastReceivedAtMs).toISOString(),
    changeSequence: ++team.changeSequence,
    payload,
  });
}

/** Checks in the server's order: access, tombstone, revision, validation. */
function applyMutation(access: TeamAccess, mutation: Mutation): Api.ErrorCode | null {
  const { userId, role } = access.membership;
  const stored = access.team.records.get(mutation.recordId);
  const isDelete = mutation.operation === 'delete';
  const mayWrite = !stored || stored.authorId === userId || (isDelete && role === 'teamAdmin');
  if (!mayWrite) return 'not_record_author';
  if (stored && !stored.payload) return isDelete ? null : 'record_deleted';
  if (!isDelete) {
    if (stored && mutation.revision < stored.revision) return null;
    if (stored && mutation.revision === stored.revision) {
      const isReplay = JSON.stringify(mutation.payload) === JSON.stringify(stored.payload);
      return isReplay ? null : 'revision_conflict';
    }
    if (!isValidPayload(mutation.payload as FakeRecord['payload'])) return 'invalid_payload';
  }
  storeRecord(access, mutation);
  return null;
}

function requirePhotoOwner(team: FakeTeam, photoId: string): FakeRecord {
  const owner = [...team.records.values()].find(({ payload }) =>
    payload?.photos?.some(({ id }) => id === photoId),
  );
  if (!owner) throw new FakeApiError(404, 'photo_not_found');
  return owner;
}

export function getRemotePath(team: FakeTeam, photoId: string): string | null {
  return team.photoFiles.has(photoId) ? `/api/v1/teams/${team.id}/photos/${photoId}` : null;
}

export const mutationRoutes: Record<string, FakeRoute> = {
  async 'POST /teams/{teamId}/mutations'(fakeRequest): Promise<Api.MutationResults> {
    const access = requireApprovedMember(fakeRequest);
    const { mutations } = await readJson<Api.MutationBatch>(fakeRequest.request);
    const results = mutations.map((mutation): Api.MutationResult => {
      const code = applyMutation(access, mutation);
      return {
        recordId: mutation.recordId,
        revision: mutation.revision,
        status: code ? 'rejected' : 'accepted',
        error: code && new FakeApiError(422, code).toBody(),
      };
    });
    return { results };
  },
  async 'PUT /teams/{teamId}/photos/{photoId}'(fakeRequest) {
    const { photoId = '' } = fakeRequest.pathParams;
    const { team, membership } = requireApprovedMember(fakeRequest);
    const form = (await fakeRequest.request.formData()) as unknown as { get(name: string): Blob };
    const bytes = new Uint8Array(await form.get('file').arrayBuffer());
    const owner = requirePhotoOwner(team, photoId);
    if (owner.authorId !== membership.userId) throw new FakeApiError(403, 'not_record_author');
    if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new FakeApiError(415, 'invalid_photo');
    if (!team.photoFiles.has(photoId)) {
      team.photoFiles.set(photoId, bytes);
      owner.changeSequence = ++team.changeSequence;
    }
    return { remotePath: getRemotePath(team, photoId) };
  },
  'GET /teams/{teamId}/photos/{photoId}'(fakeRequest) {
    const { photoId = '' } = fakeRequest.pathParams;
    const { team } = requireApprovedMember(fakeRequest);
    requirePhotoOwner(team, photoId);
    const bytes = team.photoFiles.get(photoId);
    if (!bytes) throw new FakeApiError(404, 'photo_pending');
    return new Response(bytes, { headers: { 'content-type': 'image/jpeg' } });
  },
};
