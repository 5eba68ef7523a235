import type { RepositoryContext } from '@/db/records/context';
import { messageDefinition } from '@/db/records/definitions';
import {
  createRecordRepository,
  type RecordInput,
  type RecordRepository,
} from '@/db/records/record-repository';
import type { Message, messages } from '@/db/schema/messages';

export type MessageInput = RecordInput<typeof messages>;

export type MessageRepository = RecordRepository<Message, MessageInput>;

export function createMessageRepository(context: RepositoryContext): MessageRepository {
  return createRecordRepository(context, messageDefinition);
}
