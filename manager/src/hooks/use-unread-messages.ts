import { useRecentMessages } from '@manager/api/messages';
import { useSnapshot } from '@manager/api/snapshot';
import { useEffect } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { useTeam } from './use-team';

/** The `receivedAt` of the last message read in this browser, by membership id. */
const useLastReadStore = create(
  persist<Record<string, string>>(() => ({}), { name: 'sectormark.lastReadMessage' }),
);

export function useUnreadMessageCount(): number {
  const { user, membership, isPastIncident } = useTeam();
  const lastReadAt = useLastReadStore((state) => state[membership.id] ?? '');
  const messages = useRecentMessages().data?.messages ?? [];
  const deletedIds = useSnapshot()?.deletedMessageIds;
  if (isPastIncident) return 0;
  return messages.filter(
    ({ id, authorId, receivedAt }) =>
      receivedAt > lastReadAt && authorId !== user.id && !deletedIds?.has(id),
  ).length;
}

/** Marks messages as read while the calling component is mounted and `isShowingMessages`. */
export function useMarkMessagesRead(isShowingMessages: boolean): void {
  const { membership, isPastIncident } = useTeam();
  const lastReceivedAt = useRecentMessages().data?.messages.at(-1)?.receivedAt;
  useEffect(() => {
    if (isShowingMessages && lastReceivedAt && !isPastIncident) {
      useLastReadStore.setState({ [membership.id]: lastReceivedAt });
    }
  }, [isShowingMessages, lastReceivedAt, isPastIncident, membership.id]);
}
