import { ApiError, hasErrorCode } from '@/api/api-error';
import type { OutboxItem, UploadErrorCode } from '@/db/schema/outbox';
import type { Photo } from '@/db/schema/photos';
import type { UploadOutcomeRepository } from '@/db/sync/queue-repository';
import { MINUTE_MS } from '@/lib/time';
import { reportSyncFailure, type SyncContext } from '@/services/sync/sync-context';

import {
  computeRetryDelayMs,
  getRetryKey,
  type RetrySchedule,
  throttleKey,
} from './retry-schedule';

/** The wait of an upload whose outcome could not be stored. */
const UNRECORDED_DELAY_MS = MINUTE_MS;

export interface QueueContext extends SyncContext {
  schedule: RetrySchedule;
}

/** `halt` stops the sender until the queue is run again. */
export type SendOutcome = 'continue' | 'halt';

type Upload = OutboxItem | Photo;

/** Whether the fault may lie with one item of the batch, so that halving the batch isolates it. */
export function isItemFault(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status === 500 || (error.status < 500 && ![403, 429].includes(error.status));
}

/**
 * Stores an outcome. With full storage the uploads wait and are sent again, which is safe, and
 * the queue goes on to the others: the server gets every record even if the phone cannot note it.
 */
export function recordOutcome(context: QueueContext, uploads: Upload[], write: () => void): void {
  try {
    context.database.runTransaction(write);
    context.store.setState({ isStorageFull: false });
  } catch (error) {
    context.schedule.postpone(uploads.map(getRetryKey), UNRECORDED_DELAY_MS);
    reportSyncFailure(context, 'Storing an upload outcome failed', error);
  }
}

function countAttempts<Item extends Upload>(
  { schedule }: QueueContext,
  outcomes: UploadOutcomeRepository<Item>,
  uploads: Item[],
  errorCode: UploadErrorCode,
) {
  // A message that was sent early, to keep the chat in order, keeps its wait and its count.
  for (const upload of uploads.filter((item) => !schedule.isWaiting(getRetryKey(item)))) {
    const delayMs = computeRetryDelayMs(outcomes.countAttempt(upload, errorCode));
    if (delayMs === null) outcomes.exhaust(upload);
    else schedule.postpone([getRetryKey(upload)], delayMs);
  }
}

/** Applies the effect of a failed request to the uploads in it. See docs/sync-protocol.md. */
export function handleUploadFailure<Item extends Upload>(
  context: QueueContext,
  outcomes: UploadOutcomeRepository<Item>,
  uploads: Item[],
  error: unknown,
): SendOutcome {
  const { schedule, monitor } = context;
  reportSyncFailure(context, 'An upload failed', error);

  if (hasErrorCode(error, 'sign_in_required', 'secure_storage_unavailable', 'cancelled')) {
    return 'halt';
  }
  if (hasErrorCode(error, 'no_connection', 'captive_portal')) {
    if (!monitor.isReachable()) return 'halt';
    schedule.noteInterruption(uploads.map(getRetryKey));
    return 'continue';
  }
  const apiError = error instanceof ApiError ? error : new ApiError('internal_error');
  const { code, status, retryAfterMs } = apiError;
  if (retryAfterMs !== null) {
    schedule.postpone([throttleKey], retryAfterMs);
    return 'halt';
  }
  recordOutcome(context, uploads, () => {
    if (status !== null && status < 500) uploads.forEach((upload) => outcomes.reject(upload, code));
    else countAttempts(context, outcomes, uploads, code);
  });
  return 'continue';
}
