import { and, gt, ne } from 'drizzle-orm';

import type { RepositoryContext } from '@/db/records/context';
import { messageDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import { type Message, messages } from '@/db/schema/messages';

export type MessageInput = RecordInput<typeof messages>;

export interface MessageRepository extends RecordRepository<Message, MessageInput> {
  /** Counts teammates' messages whose `receivedAt` is after `receivedAfter`. */
  countReceivedFromOthers(receivedAfter: string): number;
}

export function createMessageRepository(context: RepositoryContext): MessageRepository {
  const records = createRecordRepository<Message, MessageInput>(context, messageDefinition);
  return {
    ...records,
    countReceivedFromOthers: (receivedAfter) =>
      records.count(
        and(gt(messages.receivedAt, receivedAfter), ne(messages.authorId, messages.accountId)),
      ),
  };
}
