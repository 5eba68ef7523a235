import { createSerialTask } from '@/services/serial-task';
import { reportSyncFailure, type SyncContext } from '@/services/sync/sync-context';

import { createBulkSender } from './bulk-sender';
import { sendDueRecords } from './record-sender';
import { createRetrySchedule, getRetryKey } from './retry-schedule';
import type { QueueContext, SendOutcome } from './upload-outcomes';

/** Sends the outbox of the signed-in account to its team. No promise here rejects. */
export interface UploadQueue {
  /** Resolves when the due records have been sent. Tracks and photos follow on their own. */
  sendRecords(): Promise<void>;
  /** Resolves when nothing that is due is left, or the server cannot be reached. */
  flush(): Promise<void>;
  /** Ends every wait and restores the attempts that timeouts and server errors used. */
  resetAttempts(): void;
  /** The user's Retry: queues the record and its photos again with all their attempts. */
  retryRecord(recordId: string): void;
  /** Sends the photos that are waiting now, although they are held until Wi-Fi. */
  liftPhotoHold(): void;
  stop(): void;
}

export function createUploadQueue(syncContext: SyncContext): UploadQueue {
  const { activeAccount, queue, repositories, store } = syncContext;
  const schedule = createRetrySchedule(store, () => void sendRecords());
  const context: QueueContext = { ...syncContext, schedule };
  let lastOutcome: SendOutcome = 'halt';

  const recordSender = createSerialTask(async () => {
    lastOutcome = await sendDueRecords(context).catch((error: unknown) => {
      reportSyncFailure(context, 'Sending records failed', error);
      return 'halt';
    });
  });
  const bulkSender = createBulkSender(context, recordSender.isRunning);

  async function sendRecords() {
    await recordSender.run();
    if (lastOutcome === 'continue') bulkSender.resume();
    else bulkSender.halt();
  }

  return {
    sendRecords,
    async flush() {
      do {
        await sendRecords();
        await bulkSender.waitUntilIdle();
      } while (recordSender.isRunning() && lastOutcome === 'continue');
    },
    resetAttempts() {
      const link = activeAccount.getLink();
      schedule.release();
      try {
        if (link) queue.resetAttempts(link.accountId);
      } catch (error) {
        reportSyncFailure(context, 'Resetting attempts failed', error);
      }
    },
    retryRecord(recordId) {
      queue.retryRecord(activeAccount.requireLink().accountId, recordId);
      const item = repositories.outbox.get(recordId);
      const photos = repositories.outbox.listPendingPhotos(recordId);
      schedule.release([...(item ? [item] : []), ...photos].map(getRetryKey));
      void sendRecords();
    },
    liftPhotoHold() {
      store.setState({ isPhotoHoldLifted: true });
      void sendRecords();
    },
    stop() {
      schedule.stop();
      bulkSender.halt();
    },
  };
}
