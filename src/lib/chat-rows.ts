import { isSameDay } from 'date-fns/isSameDay';

import { MINUTE_MS } from './time';

export const MAX_MESSAGE_LENGTH = 1000;

const LATE_THRESHOLD_MS = 2 * MINUTE_MS;
const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

interface ChatMessage {
  authorId: string;
  sentAt: string;
  receivedAt: string | null;
}

export interface ChatRow<Message extends ChatMessage> {
  message: Message;
  /** The server's time, or the author's for a message that has not arrived. */
  shownAt: string;
  startsDay: boolean;
  /** False for a message that closely follows one by the same author. */
  startsGroup: boolean;
  /** Written well before it arrived, so readers also need `sentAt`. */
  isLate: boolean;
}

function getShownAt(message: ChatMessage): string {
  return message.receivedAt ?? message.sentAt;
}

/** Adds day separators, author grouping and lateness to messages in the server's order. */
export function buildChatRows<Message extends ChatMessage>(
  messages: Message[],
): ChatRow<Message>[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const shownAt = getShownAt(message);
    const startsDay = !previous || !isSameDay(getShownAt(previous), shownAt);
    return {
      message,
      shownAt,
      startsDay,
      startsGroup:
        startsDay ||
        previous.authorId !== message.authorId ||
        Date.parse(shownAt) - Date.parse(getShownAt(previous)) > GROUP_INTERVAL_MS,
      isLate: Date.parse(shownAt) - Date.parse(message.sentAt) > LATE_THRESHOLD_MS,
    };
  });
}
