import type { Change, MessageRecord, PhotoRecord } from '@/api/generated/schema';
import { toPhotoReference } from '@/db/records/definitions';

/** A record as the server returned it, split into what its author wrote and what the server added. */
export interface RemoteRecord {
  id: string;
  revision: number;
  origin: { authorId: string; authorName: string | null; incidentId: string; receivedAt: string };
  /** The columns of the record type's table. */
  content: { createdAt: string; updatedAt: string };
  photos: PhotoRecord[];
}

/** Lists sort instants as text, so all of them have to be in one format. */
function normalizeInstant(instant: string): string {
  return new Date(instant).toISOString();
}

function createTimestamps(createdAt: string, updatedAt = createdAt) {
  return { createdAt: normalizeInstant(createdAt), updatedAt: normalizeInstant(updatedAt) };
}

function readOrigin(origin: RemoteRecord['origin']): RemoteRecord['origin'] {
  const { authorId, authorName, incidentId, receivedAt } = origin;
  return { authorId, authorName, incidentId, receivedAt: normalizeInstant(receivedAt) };
}

function readContent({ recordType, payload }: Change) {
  if (!payload) return null;
  switch (recordType) {
    case 'form':
    case 'waypoint': {
      const photos = payload.photos.map(toPhotoReference);
      return { ...payload, photos, ...createTimestamps(payload.createdAt, payload.updatedAt) };
    }
    case 'track':
      return { ...payload, ...createTimestamps(payload.startedAt, payload.endedAt) };
    case 'marking': {
      const { formId, createdAt, updatedAt, ...rest } = payload;
      const { authorId, authorName, incidentId, receivedAt, ...fields } = rest;
      return { formId, fields, ...createTimestamps(createdAt, updatedAt) };
    }
    case 'annotation':
      return { ...payload, ...createTimestamps(payload.createdAt) };
  }
}

/** Returns null for a deletion. */
export function parseChange(change: Change): RemoteRecord | null {
  const { recordId, revision, payload } = change;
  const content = readContent(change);
  if (!payload || !content) return null;
  const photos = 'photos' in payload ? payload.photos : [];
  return { id: recordId, revision, origin: readOrigin(payload), content, photos };
}

export function parseMessage(message: MessageRecord): RemoteRecord {
  const { id, revision, text, sentAt } = message;
  const content = { text, sentAt, ...createTimestamps(sentAt) };
  return { id, revision, origin: readOrigin(message), content, photos: [] };
}
