import { useMessageSearch, useOlderMessages } from '@manager/api/messages';
import { useSnapshot } from '@manager/api/snapshot';
import { Button } from '@manager/components/ui/button';
import { EmptyState } from '@manager/components/ui/empty-state';
import { ErrorNotice, QueryContent } from '@manager/components/ui/error-state';
import { formatDate } from '@manager/lib/format';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { MessageSquare, SearchX } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';

import type { MessagePage, MessageRecord } from '@/api/generated/schema';

import { MessageItem } from './message-item';

interface MessageListProps {
  /** Oldest first. */
  messages: MessageRecord[];
  hasOlderMessages: boolean;
  /** Its next page holds the messages before `messages`. */
  historyQuery: UseInfiniteQueryResult<MessageRecord[]>;
  emptyState: ReactNode;
}

function MessageList({ messages, hasOlderMessages, historyQuery, emptyState }: MessageListProps) {
  const deletedIds = useSnapshot()?.deletedMessageIds;
  const visibleMessages = messages.filter(({ id }) => !deletedIds?.has(id));
  const days = visibleMessages.map(({ receivedAt }) => formatDate(receivedAt));

  if (visibleMessages.length === 0 && !hasOlderMessages) return emptyState;
  return (
    <div className="flex flex-col gap-3 p-4">
      {hasOlderMessages ? (
        <Button
          className="self-center"
          isPending={historyQuery.isFetchingNextPage}
          onClick={() => void historyQuery.fetchNextPage()}
        >
          Load earlier messages
        </Button>
      ) : null}
      <ErrorNotice error={historyQuery.error} />
      {visibleMessages.map((message, index) => (
        <Fragment key={message.id}>
          {days[index] === days[index - 1] ? null : (
            <h2 className="self-center rounded-full bg-inset px-3 py-1 font-semibold text-caption text-muted">
              {days[index]}
            </h2>
          )}
          <MessageItem message={message} />
        </Fragment>
      ))}
    </div>
  );
}

export function MessageHistory({ recentPage }: { recentPage: MessagePage }) {
  const historyQuery = useOlderMessages(recentPage.messages[0]?.receivedAt);
  return (
    <MessageList
      messages={[...(historyQuery.data ?? []), ...recentPage.messages]}
      hasOlderMessages={historyQuery.data ? historyQuery.hasNextPage : recentPage.hasMore}
      historyQuery={historyQuery}
      emptyState={
        <EmptyState
          icon={MessageSquare}
          title="No messages yet"
          message="What you write reaches each phone at its next sync."
        />
      }
    />
  );
}

export function MessageSearchResults({ search }: { search: string }) {
  const searchQuery = useMessageSearch(search);
  return (
    <QueryContent query={searchQuery}>
      {(messages) => (
        <MessageList
          messages={messages}
          hasOlderMessages={searchQuery.hasNextPage}
          historyQuery={searchQuery}
          emptyState={
            <EmptyState
              icon={SearchX}
              title="No messages match"
              message="No message of this incident has all these words in its text or its author’s name."
            />
          }
        />
      )}
    </QueryContent>
  );
}
