import { SECOND_MS } from '@/lib/time';
import type { TeamLink } from '@/services/session/active-account';
import { reportSyncFailure } from '@/services/sync/sync-context';
import { arePhotosHeld } from '@/services/sync/sync-state';

import { getRetryKey, throttleKey } from './retry-schedule';
import { sendBatch } from './send-batch';
import { sendPhoto } from './send-photo';
import type { QueueContext, SendOutcome } from './upload-outcomes';

const MAX_TRANSFER_COUNT = 2;
/**
 * Two transfers that start together end together, and the link then idles for a round trip. Offset
 * by more than a satellite's round trip, each fills the other's gap.
 */
const STAGGER_MS = SECOND_MS;

/** The second sender: tracks, then photos. */
export interface BulkSender {
  /** Starts transfers, and goes on starting them as others end, until none is due. */
  resume(): void;
  /** Starts nothing more until `resume`. Transfers in flight go on. */
  halt(): void;
  /** Resolves when no transfer is in flight. */
  waitUntilIdle(): Promise<void>;
}

interface Transfer {
  key: string;
  send(): Promise<SendOutcome>;
}

export function createBulkSender(
  context: QueueContext,
  isRecordSenderBusy: () => boolean,
): BulkSender {
  const { queue, schedule, store, settings, activeAccount } = context;
  const transfers = new Map<string, Promise<void>>();
  let isHalted = true;
  let staggerTimer: ReturnType<typeof setTimeout> | null = null;

  function findNextTransfer(link: TeamLink): Transfer | null {
    const limit = schedule.countWaiting() + MAX_TRANSFER_COUNT;
    const isDue = (key: string) => !schedule.isWaiting(key) && !transfers.has(key);

    const track = queue.listQueuedTracks(link, limit).find((item) => isDue(getRetryKey(item)));
    if (track) return { key: getRetryKey(track), send: () => sendBatch(context, link, [track]) };

    const photos = queue.listQueuedPhotos(link, limit);
    if (photos.length === 0) store.setState({ isPhotoHoldLifted: false, sentPhotoCount: 0 });
    const { holdsPhotosUntilWifi } = settings.store.getState();
    if (arePhotosHeld(store.getState(), holdsPhotosUntilWifi)) return null;
    const photo = photos.find((candidate) => isDue(getRetryKey(candidate)));
    return photo ? { key: getRetryKey(photo), send: () => sendPhoto(context, link, photo) } : null;
  }

  function clearStagger() {
    if (staggerTimer !== null) clearTimeout(staggerTimer);
    staggerTimer = null;
  }

  async function runTransfer({ key, send }: Transfer) {
    const outcome = await send().catch((error: unknown) => {
      reportSyncFailure(context, 'A transfer failed', error);
      return 'halt';
    });
    transfers.delete(key);
    if (outcome === 'halt') isHalted = true;
    if (transfers.size === 0) clearStagger();
    startNextTransfer();
  }

  function startNextTransfer() {
    const link = activeAccount.getTeamLink();
    const hasFreeSlot = transfers.size < MAX_TRANSFER_COUNT && staggerTimer === null;
    const isPaused = isHalted || isRecordSenderBusy() || schedule.isWaiting(throttleKey);
    const transfer = link && hasFreeSlot && !isPaused ? findNextTransfer(link) : null;
    if (!transfer) return;
    staggerTimer = setTimeout(() => {
      staggerTimer = null;
      startNextTransfer();
    }, STAGGER_MS);
    transfers.set(transfer.key, runTransfer(transfer));
  }

  return {
    resume() {
      isHalted = false;
      startNextTransfer();
    },
    halt() {
      isHalted = true;
      clearStagger();
    },
    async waitUntilIdle() {
      while (transfers.size > 0) await Promise.all(transfers.values());
    },
  };
}
