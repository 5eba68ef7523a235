import type { Photo } from '@/db/schema/photos';
import { getRetryKey, throttleKey } from '@/services/queue/retry-schedule';
import type { SessionState } from '@/services/session/session-state';
import { arePhotosHeld, type SyncState } from '@/services/sync/sync-state';

import type { OutboxEntry } from './outbox-entries';

/** What the queue is doing, or the first thing that keeps it from sending. */
export type OutboxStatus =
  | 'signInNeeded'
  | 'noTeam'
  | 'pending'
  | 'declined'
  | 'removed'
  | 'captivePortal'
  | 'offline'
  | 'unreachable'
  | 'throttled'
  | 'sendingRecords'
  | 'sendingPhotos'
  | 'photosHeld'
  | 'retrying'
  | 'idle';

export interface PhotoProgress {
  sentCount: number;
  totalCount: number;
  remainingByteCount: number;
  fraction: number;
}

function findAccountObstacle({ needsSignIn, membership }: SessionState): OutboxStatus | null {
  if (needsSignIn) return 'signInNeeded';
  if (!membership) return 'noTeam';
  return membership.state === 'approved' ? null : membership.state;
}

function findNetworkObstacle(sync: SyncState): OutboxStatus | null {
  if (sync.serverStatus === 'captivePortal') return 'captivePortal';
  if (sync.serverStatus === 'unreachable') {
    return sync.connectionType === 'none' ? 'offline' : 'unreachable';
  }
  return throttleKey in sync.retryDueAt ? 'throttled' : null;
}

function findActivity(waiting: OutboxEntry[], sync: SyncState, holdsPhotos: boolean): OutboxStatus {
  if (sync.sendingSequences.length > 0) return 'sendingRecords';
  // The photo statuses say that the answers have arrived, so an unsent form comes before them.
  const hasUnsentForm = waiting.some(
    ({ item }) =>
      item?.recordType === 'form' &&
      item.state === 'queued' &&
      getRetryKey(item) in sync.retryDueAt,
  );
  if (hasUnsentForm) return 'retrying';
  if (Object.keys(sync.photoProgress).length > 0) return 'sendingPhotos';
  if (waiting.length === 0) return 'idle';
  const hasPhotosLeft = waiting.some(({ item }) => item?.state === 'accepted');
  if (hasPhotosLeft && arePhotosHeld(sync, holdsPhotos)) return 'photosHeld';
  if (Object.keys(sync.retryDueAt).length > 0) return 'retrying';
  // Between two transfers, or before the first bytes of one have left.
  return hasPhotosLeft ? 'sendingPhotos' : 'sendingRecords';
}

export function determineOutboxStatus(
  waiting: OutboxEntry[],
  session: SessionState,
  sync: SyncState,
  holdsPhotosUntilWifi: boolean,
): OutboxStatus {
  return (
    findAccountObstacle(session) ??
    findNetworkObstacle(sync) ??
    findActivity(waiting, sync, holdsPhotosUntilWifi)
  );
}

export function computePhotoProgress(
  unsentPhotos: Photo[],
  { photoProgress, sentPhotoCount }: Pick<SyncState, 'photoProgress' | 'sentPhotoCount'>,
): PhotoProgress {
  let sentFractionSum = sentPhotoCount;
  let remainingByteCount = 0;
  for (const { id, byteCount } of unsentPhotos) {
    const fraction = photoProgress[id] ?? 0;
    sentFractionSum += fraction;
    remainingByteCount += byteCount * (1 - fraction);
  }
  const totalCount = sentPhotoCount + unsentPhotos.length;
  const fraction = totalCount === 0 ? 1 : sentFractionSum / totalCount;
  return { sentCount: sentPhotoCount, totalCount, remainingByteCount, fraction };
}
