import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import type { Message } from '@/db/schema/messages';
import { useLocalQuery } from '@/hooks/use-local-query';
import { buildChatRows, type ChatRow } from '@/lib/chat-rows';
import { useSyncStore } from '@/stores/sync-store';
import { useServices } from '@/stores/use-services';

import { LAST_READ_KEY } from './use-unread-count';

const PAGE_SIZE = 50;

interface ChatMessages {
  /** Oldest first. */
  rows: ChatRow<Message>[];
  olderStatus: 'idle' | 'loading' | 'failed';
  showOlderMessages: () => void;
}

/** While the screen is focused, polls at the fast rate and marks what arrives as read. */
export function useChatMessages(): ChatMessages {
  const { teamSync, repositories, logger } = useServices();
  const hasOlderOnServer = useSyncStore((state) => state.hasOlderMessages);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [olderStatus, setOlderStatus] = useState<ChatMessages['olderStatus']>('idle');
  const newestFirst = useLocalQuery({
    key: ['messages', limit],
    tables: ['messages'],
    read: ({ messages }) => messages.list({ limit }),
  });
  const newestReceivedAt = newestFirst.find((message) => message.receivedAt)?.receivedAt;

  useFocusEffect(teamSync.watchChat);
  useFocusEffect(
    useCallback(() => {
      const { preferences } = repositories;
      const lastReadAt = preferences.get<string>(LAST_READ_KEY) ?? '';
      if (!newestReceivedAt || newestReceivedAt <= lastReadAt) return;
      try {
        preferences.set(LAST_READ_KEY, newestReceivedAt);
      } catch (error) {
        logger.logFailure('Storing the last read message failed', error);
      }
    }, [repositories, logger, newestReceivedAt]),
  );

  function showOlderMessages() {
    if (olderStatus === 'loading') return;
    const showNextPage = () => {
      setOlderStatus('idle');
      setLimit(newestFirst.length + PAGE_SIZE);
    };
    if (repositories.messages.count() > newestFirst.length) {
      showNextPage();
    } else if (hasOlderOnServer) {
      setOlderStatus('loading');
      teamSync.loadOlderMessages().then(showNextPage, () => setOlderStatus('failed'));
    }
  }

  const rows = useMemo(() => buildChatRows([...newestFirst].reverse()), [newestFirst]);
  return { rows, olderStatus, showOlderMessages };
}
