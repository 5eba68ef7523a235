import type { Repositories } from '@/db/repositories';
import type { RecordReference } from '@/db/repositories/outbox';
import type { OutboxItem, UploadErrorCode } from '@/db/schema/outbox';
import type { Photo } from '@/db/schema/photos';

export type UploadProblem =
  | 'serverError'
  | 'timeout'
  | 'serverStorageFull'
  | 'notApproved'
  | 'deleted'
  | 'notAuthor'
  | 'deleteRefused'
  | 'conflict'
  | 'invalid'
  | 'tooLarge'
  | 'photoFailed'
  | 'photoMissing'
  | 'photoRefused';

/** One record in the Outbox. */
export interface OutboxEntry extends RecordReference {
  /** Null for a finished record that the user has not queued. */
  item: OutboxItem | null;
  unsentPhotos: Photo[];
  /** Why the record needs the user, if it does. */
  problem: UploadProblem | null;
}

export interface OutboxSections {
  failed: OutboxEntry[];
  ready: OutboxEntry[];
  waiting: OutboxEntry[];
}

const problemsByCode: Partial<Record<UploadErrorCode, UploadProblem>> = {
  timeout: 'timeout',
  storage_full: 'serverStorageFull',
  not_approved_member: 'notApproved',
  record_deleted: 'deleted',
  not_record_author: 'notAuthor',
  revision_conflict: 'conflict',
  invalid_payload: 'invalid',
  invalid_mutation: 'invalid',
  invalid_request: 'invalid',
  request_too_large: 'tooLarge',
};

const photoProblemsByCode: Partial<Record<UploadErrorCode, UploadProblem>> = {
  storage_full: 'serverStorageFull',
  not_approved_member: 'notApproved',
  file_missing: 'photoMissing',
  invalid_photo: 'photoRefused',
  photo_too_large: 'photoRefused',
  request_too_large: 'photoRefused',
};

export function findUploadProblem(item: OutboxItem, photos: Photo[]): UploadProblem | null {
  if (item.state === 'failed') {
    const problem = (item.errorCode && problemsByCode[item.errorCode]) ?? 'serverError';
    return item.operation === 'delete' && problem === 'notAuthor' ? 'deleteRefused' : problem;
  }
  const errorCode = photos.find(({ state }) => state === 'failed')?.errorCode;
  return errorCode ? (photoProblemsByCode[errorCode] ?? 'photoFailed') : null;
}

/** No revision can be sent under the record's id, so only a new record helps. */
export function needsNewRecord(problem: UploadProblem | null): boolean {
  return problem === 'deleted' || problem === 'notAuthor';
}

export function readOutboxSections({ outbox }: Repositories): OutboxSections {
  const photosByOwner = new Map<string, Photo[]>();
  for (const photo of outbox.listPendingPhotos()) {
    if (photo.state === 'uploaded') continue;
    photosByOwner.set(photo.ownerId, [...(photosByOwner.get(photo.ownerId) ?? []), photo]);
  }
  const readyRecords = new Map(outbox.listReady().map((record) => [record.recordId, record]));
  const queuedEntries: OutboxEntry[] = [];

  for (const item of outbox.listPending()) {
    const { recordType, recordId } = item;
    const unsentPhotos = photosByOwner.get(recordId) ?? [];
    const problem = findUploadProblem(item, unsentPhotos);
    // A record that was edited after it was queued shows as its edit, which awaits Upload.
    if (needsNewRecord(problem)) readyRecords.delete(recordId);
    if (readyRecords.has(recordId)) continue;
    queuedEntries.push({ recordType, recordId, item, unsentPhotos, problem });
  }

  return {
    failed: queuedEntries.filter(({ problem }) => problem !== null),
    ready: [...readyRecords.values()].map((record) => ({
      ...record,
      item: null,
      unsentPhotos: [],
      problem: null,
    })),
    waiting: queuedEntries.filter(({ problem }) => problem === null),
  };
}
