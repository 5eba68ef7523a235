import { useRecentMessages } from '@manager/api/messages';
import { ExportButton } from '@manager/components/export/export-button';
import { Page } from '@manager/components/layout/page';
import { FilterBar } from '@manager/components/lists/filter-bar';
import { Button } from '@manager/components/ui/button';
import { Card } from '@manager/components/ui/card';
import { QueryContent } from '@manager/components/ui/error-state';
import { useTeam } from '@manager/hooks/use-team';
import { useMarkMessagesRead } from '@manager/hooks/use-unread-messages';
import { useUrlParameters } from '@manager/hooks/use-url-parameters';
import { useRef } from 'react';

import { MessageComposer } from './message-composer';
import { MessageHistory, MessageSearchResults } from './message-lists';

export function ChatPage() {
  const { isPastIncident } = useTeam();
  const parameters = useUrlParameters();
  const recentMessages = useRecentMessages();
  const logRef = useRef<HTMLDivElement>(null);
  const search = parameters.get('search');
  // Search results hide the messages that arrive meanwhile.
  useMarkMessagesRead(!search);

  function showNewestMessage() {
    // The send can finish after the user has left the page.
    if (!logRef.current) return;
    if (search) parameters.update({ search: undefined });
    logRef.current.scrollTo({ top: 0 });
  }

  return (
    <Page title="Chat" actions={<ExportButton />}>
      <FilterBar searchLabel="Search all messages and their authors" />
      <Card isFlush className="min-h-96 flex-1">
        {search ? (
          <div className="flex items-center justify-between gap-3 border-b py-1 pe-1 ps-4">
            <p className="text-muted">Only matching messages are shown.</p>
            <Button variant="ghost" className="!text-accent-text" onClick={showNewestMessage}>
              Show all
            </Button>
          </div>
        ) : null}
        <div className="relative flex-1">
          {/* A reversed column starts scrolled to its end, and stays there as messages arrive. */}
          <div
            ref={logRef}
            role="log"
            aria-label="Messages"
            tabIndex={0}
            className="absolute inset-0 flex flex-col-reverse overflow-y-auto rounded-t-card"
          >
            {search ? (
              <MessageSearchResults search={search} />
            ) : (
              <QueryContent query={recentMessages}>
                {(recentPage) => <MessageHistory recentPage={recentPage} />}
              </QueryContent>
            )}
          </div>
        </div>
        {isPastIncident ? (
          <p className="border-t p-4 text-muted">Chat is closed in a past incident.</p>
        ) : (
          <MessageComposer onSent={showNewestMessage} />
        )}
      </Card>
    </Page>
  );
}
