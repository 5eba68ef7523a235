import type { OutboxItem } from '@/db/schema/outbox';
import type { TeamLink } from '@/services/session/active-account';

import { getRetryKey, throttleKey } from './retry-schedule';
import { sendBatch } from './send-batch';
import type { QueueContext, SendOutcome } from './upload-outcomes';

/** Of JSON, before compression. A larger record travels alone. */
const MAX_BATCH_BYTE_COUNT = 64_000;
const MAX_BATCH_ITEM_COUNT = 200;
/** An upper bound for the JSON around a payload. */
const ENVELOPE_BYTE_COUNT = 140;

function listDueItems({ queue, schedule }: QueueContext, link: TeamLink) {
  const items = queue.listQueuedRecords(link, MAX_BATCH_ITEM_COUNT + schedule.countWaiting());
  const isDue = (item: OutboxItem) => !schedule.isWaiting(getRetryKey(item));
  const dueItems = items.filter(isDue);
  // A new message takes the waiting ones along, so that it does not overtake them.
  const firstDueMessage = dueItems.find((item) => item.recordType === 'message');
  const earlierMessages = items.filter(
    (item) => item.recordType === 'message' && item.sequence < (firstDueMessage?.sequence ?? 0),
  );
  return earlierMessages.length < MAX_BATCH_ITEM_COUNT
    ? [...earlierMessages, ...dueItems]
    : dueItems;
}

function selectBatch(context: QueueContext, link: TeamLink): OutboxItem[] {
  const encoder = new TextEncoder();
  const batch: OutboxItem[] = [];
  let byteCount = 0;
  let hasDueItem = false;
  for (const item of listDueItems(context, link)) {
    byteCount += encoder.encode(item.payload ?? '').length + ENVELOPE_BYTE_COUNT;
    if (hasDueItem && (byteCount > MAX_BATCH_BYTE_COUNT || batch.length >= MAX_BATCH_ITEM_COUNT))
      break;
    batch.push(item);
    hasDueItem ||= !context.schedule.isWaiting(getRetryKey(item));
  }
  return batch;
}

/** The first sender: sends batches of records until none is due. */
export async function sendDueRecords(context: QueueContext): Promise<SendOutcome> {
  for (;;) {
    const link = context.activeAccount.getTeamLink();
    if (!link || context.schedule.isWaiting(throttleKey)) return 'halt';
    // Each batch is chosen afresh, so that a live-victim form goes into the very next request.
    const batch = selectBatch(context, link);
    if (batch.length === 0) return 'continue';
    if ((await sendBatch(context, link, batch)) === 'halt') return 'halt';
  }
}
