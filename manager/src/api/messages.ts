import { useTeam } from '@manager/hooks/use-team';
import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { MessagePage, MessageRecord } from '@/api/generated/schema';

import { client, readResponse } from './client';

const MESSAGE_POLL_INTERVAL_MS = 3000;

interface MessageFilter {
  receivedAfter?: string;
  receivedBefore?: string;
  search?: string;
}

function fetchMessages(teamId: string, incidentId: string, filter: MessageFilter) {
  return readResponse(
    client.GET('/api/v1/teams/{teamId}/messages', {
      params: { path: { teamId }, query: { incidentId, ...filter } },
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

/** Pages into the past from `receivedBefore`, or from the newest message. The data is oldest first. */
function useMessageHistoryOptions({ receivedBefore, search }: MessageFilter) {
  const { teamId, incident } = useTeam();
  return infiniteQueryOptions({
    queryKey: ['teams', teamId, 'messageHistory', incident.id, receivedBefore, search],
    queryFn: ({ pageParam }) =>
      fetchMessages(teamId, incident.id, { receivedBefore: pageParam, search }),
    initialPageParam: receivedBefore,
    getNextPageParam: (page) => (page.hasMore ? page.messages[0]?.receivedAt : undefined),
    select: ({ pages }) => pages.toReversed().flatMap(({ messages }) => messages),
  });
}

/** Loads nothing until `fetchNextPage` is called. */
export function useOlderMessages(receivedBefore?: string): UseInfiniteQueryResult<MessageRecord[]> {
  return useInfiniteQuery({ ...useMessageHistoryOptions({ receivedBefore }), enabled: false });
}

/** Searches every message of the incident. The last matches stay while the next ones load. */
export function useMessageSearch(search: string): UseInfiniteQueryResult<MessageRecord[]> {
  return useInfiniteQuery({
    ...useMessageHistoryOptions({ search }),
    placeholderData: keepPreviousData,
    refetchInterval: MESSAGE_POLL_INTERVAL_MS,
  });
}
