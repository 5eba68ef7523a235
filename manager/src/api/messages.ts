import { useTeam } from '@manager/hooks/use-team';
import {
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { MessagePage, MessageRecord } from '@/api/generated/schema';

import { client, readResponse } from './client';

const MESSAGE_POLL_INTERVAL_MS = 3000;

interface MessageRange {
  receivedAfter?: string;
  receivedBefore?: string;
}

function fetchMessages(teamId: string, incidentId: string, range: MessageRange) {
  return readResponse(
    client.GET('/api/v1/teams/{teamId}/messages', {
      params: { path: { teamId }, query: { incidentId, ...range } },
    }),
  );
}

/** The newest page at the first load, then everything since. `hasMore` refers to older messages. */
function useRecentMessagesOptions() {
  const { teamId, incident } = useTeam();
  return queryOptions({
    queryKey: ['teams', teamId, 'messages', incident.id],
    async queryFn({ client: queryClient, queryKey }): Promise<MessagePage> {
      const loadedPage = queryClient.getQueryData<MessagePage>(queryKey);
      const receivedAfter = loadedPage?.messages.at(-1)?.receivedAt;
      const newPage = await fetchMessages(teamId, incident.id, { receivedAfter });
      if (!loadedPage || !receivedAfter) return newPage;
      return { ...loadedPage, messages: [...loadedPage.messages, ...newPage.messages] };
    },
    staleTime: MESSAGE_POLL_INTERVAL_MS,
  });
}

/** Call once: each caller would start its own timer. */
export function useMessagePolling(): void {
  useQuery({
    ...useRecentMessagesOptions(),
    refetchInterval: MESSAGE_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

export function useRecentMessages(): UseQueryResult<MessagePage> {
  return useQuery(useRecentMessagesOptions());
}

/** Loads nothing until `fetchNextPage` is called. The data is oldest first. */
export function useOlderMessages(receivedBefore?: string): UseInfiniteQueryResult<MessageRecord[]> {
  const { teamId, incident } = useTeam();
  return useInfiniteQuery({
    queryKey: ['teams', teamId, 'olderMessages', incident.id, receivedBefore],
    queryFn: ({ pageParam }) => fetchMessages(teamId, incident.id, { receivedBefore: pageParam }),
    initialPageParam: receivedBefore,
    getNextPageParam: (page) => (page.hasMore ? page.messages[0]?.receivedAt : undefined),
    select: ({ pages }) => pages.toReversed().flatMap(({ messages }) => messages),
    enabled: false,
  });
}
