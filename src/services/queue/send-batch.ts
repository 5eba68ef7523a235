import { ApiError } from '@/api/api-error';
import type { MutationResult } from '@/api/generated/schema';
import type { OutboxItem } from '@/db/schema/outbox';
import type { TeamLink } from '@/services/session/active-account';

import {
  handleUploadFailure,
  isItemFault,
  type QueueContext,
  recordOutcome,
  type SendOutcome,
} from './upload-outcomes';

function isResultOf(result: MutationResult | undefined, item: OutboxItem): boolean {
  if (result?.status === 'rejected') return true;
  return result?.recordId === item.recordId && result.revision === item.revision;
}

async function postMutations({ queue }: QueueContext, link: TeamLink, items: OutboxItem[]) {
  const body = { mutations: items.map(queue.buildMutation) };
  const { results } = await link.connection.request((client) =>
    client.POST('/api/v1/teams/{teamId}/mutations', {
      params: {
        path: { teamId: link.teamId },
        header: { 'X-Device-Time': new Date().toISOString() },
      },
      headers: { 'content-encoding': 'gzip' },
      body,
    }),
  );
  // An item leaves the queue only for a result that names its record and revision.
  if (!Array.isArray(results) || !items.every((item, index) => isResultOf(results[index], item))) {
    throw new ApiError('captive_portal');
  }
  return results;
}

async function postTracked(context: QueueContext, link: TeamLink, items: OutboxItem[]) {
  const { store, monitor } = context;
  const sequences = items.map(({ sequence }) => sequence);
  store.setState((state) => ({ sendingSequences: [...state.sendingSequences, ...sequences] }));
  try {
    return await monitor.observeRequest(postMutations(context, link, items));
  } finally {
    store.setState((state) => ({
      sendingSequences: state.sendingSequences.filter((sequence) => !sequences.includes(sequence)),
    }));
  }
}

/** Sends `items` in one request, and in halves if one of them may have broken that request. */
export async function sendBatch(
  context: QueueContext,
  link: TeamLink,
  items: OutboxItem[],
): Promise<SendOutcome> {
  const outcomes = context.queue.items;
  try {
    const results = await postTracked(context, link, items);
    recordOutcome(context, items, () =>
      items.forEach((item, index) => {
        const { status, error } = results[index] ?? {};
        if (status === 'accepted') outcomes.accept(item);
        else outcomes.reject(item, error?.code ?? 'invalid_mutation');
      }),
    );
    return 'continue';
  } catch (error) {
    if (items.length === 1 || !isItemFault(error)) {
      return handleUploadFailure(context, outcomes, items, error);
    }
    const middle = Math.ceil(items.length / 2);
    const outcome = await sendBatch(context, link, items.slice(0, middle));
    return outcome === 'halt' ? outcome : sendBatch(context, link, items.slice(middle));
  }
}
