import { useOlderMessages, useRecentMessages } from '@manager/api/messages';
import { useSnapshot } from '@manager/api/snapshot';
import { Page } from '@manager/components/layout/page';
import { Button } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { EmptyState } from '@manager/components/ui/empty-state';
import { ErrorNotice, QueryContent } from '@manager/components/ui/error-state';
import { SearchField } from '@manager/components/ui/search-field';
import { useTeam } from '@manager/hooks/use-team';
import { useMarkMessagesRead } from '@manager/hooks/use-unread-messages';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import { formatDate } from '@manager/lib/format';
import { matchesSearch } from '@manager/lib/search';
import { MessageSquare, SearchX } from 'lucide-react';
import { Fragment, useRef } from 'react';

import type { MessagePage, MessageRecord } from '@/api/generated/schema';

import { MessageComposer } from './message-composer';
import { MessageItem } from './message-item';

function MessagesByDay({ messages }: { messages: MessageRecord[] }) {
  const days = messages.map(({ receivedAt }) => formatDate(receivedAt));
  return messages.map((message, index) => (
    <Fragment key={message.id}>
      {days[index] === days[index - 1] ? null : (
        <h2 className="self-center rounded-full bg-inset px-3 py-1 font-semibold text-caption text-muted">
          {days[index]}
        </h2>
      )}
      <MessageItem message={message} />
    </Fragment>
  ));
}

function MessageHistory({ recentPage, search }: { recentPage: MessagePage; search: string }) {
  const olderMessages = useOlderMessages(recentPage.messages[0]?.receivedAt);
  const deletedIds = useSnapshot()?.deletedMessageIds;
  const hasOlderMessages = olderMessages.data ? olderMessages.hasNextPage : recentPage.hasMore;
  const messages = [...(olderMessages.data ?? []), ...recentPage.messages].filter(
    ({ id, text, authorName }) => !deletedIds?.has(id) && matchesSearch([text, authorName], search),
  );

  if (messages.length === 0 && !hasOlderMessages) {
    return search ? (
      <EmptyState icon={SearchX} title="No messages match" message="Try other words." />
    ) : (
      <EmptyState
        icon={MessageSquare}
        title="No messages yet"
        message="What you write reaches each phone at its next sync."
      />
    );
  }
  return (
    <div className="flex flex-col gap-3 p-4">
      {hasOlderMessages ? (
        <Button
          className="self-center"
          isPending={olderMessages.isFetching}
          onClick={() => void olderMessages.fetchNextPage()}
        >
          {search ? 'Search earlier messages' : 'Load earlier messages'}
        </Button>
      ) : null}
      <ErrorNotice error={olderMessages.error} />
      <MessagesByDay messages={messages} />
    </div>
  );
}

export function ChatPage() {
  useMarkMessagesRead();
  const { isPastIncident } = useTeam();
  const parameters = useUrlParameters();
  const recentMessages = useRecentMessages();
  const logRef = useRef<HTMLDivElement>(null);
  const search = parameters.get('search') ?? '';

  return (
    <Page
      title="Chat"
      actions={
        <SearchField
          label="Search messages"
          value={search}
          onChange={(value) => parameters.update({ search: value })}
        />
      }
    >
      <Card isFlush className="min-h-96 flex-1">
        <div className="relative flex-1">
          {/* A reversed column starts scrolled to its end, and stays there as messages arrive. */}
          <div
            ref={logRef}
            role="log"
            aria-label="Messages"
            tabIndex={0}
            className="absolute inset-0 flex flex-col-reverse overflow-y-auto rounded-t-card"
          >
            <QueryContent query={recentMessages}>
              {(recentPage) => <MessageHistory recentPage={recentPage} search={search} />}
            </QueryContent>
          </div>
        </div>
        {isPastIncident ? (
          <p className="border-t p-4 text-muted">Chat is closed in a past incident.</p>
        ) : (
          <MessageComposer onSent={() => logRef.current?.scrollTo({ top: 0 })} />
        )}
      </Card>
    </Page>
  );
}
