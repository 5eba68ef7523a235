import { useLocalQuery } from '@/hooks/use-local-query';

/** The preference that holds the `receivedAt` of the newest message that Chat has shown. */
export const LAST_READ_KEY = 'chat.lastReadAt';

export function useUnreadCount(): number {
  return useLocalQuery({
    key: ['unreadCount'],
    tables: ['messages', 'preferences'],
    read: ({ messages, preferences }) =>
      messages.countReceivedFromOthers(preferences.get<string>(LAST_READ_KEY) ?? ''),
  });
}
