import { DeleteRecordDialog } from '@manager/components/records/record-dialogs';
import { Avatar } from '@manager/components/ui/avatar';
import { Badge } from '@manager/components/ui/badge';
import { DialogButton } from '@manager/components/ui/dialog-button';
import { useTeam } from '@manager/hooks/use-team';
import { formatAuthor } from '@manager/lib/format';
import { clsx } from 'clsx';
import { Clock, Trash2 } from 'lucide-react';

import type { MessageRecord } from '@/api/generated/schema';
import { formatInstant, formatTime, MINUTE_MS } from '@/lib/time';

/** A message that waited longer on its phone may describe a situation that has passed. */
const MAX_UNLABELLED_DELAY_MS = 5 * MINUTE_MS;

export function MessageItem({ message }: { message: MessageRecord }) {
  const { user, isAdmin } = useTeam();
  const isOwn = message.authorId === user.id;
  const authorName = formatAuthor(message);
  const delayMs = Date.parse(message.receivedAt) - Date.parse(message.sentAt);

  return (
    <article className={clsx('flex items-end gap-2.5', isOwn && 'flex-row-reverse')}>
      {isOwn ? null : <Avatar name={authorName} />}
      <div className={clsx('flex max-w-[min(38rem,75%)] flex-col gap-1', isOwn && 'items-end')}>
        <p className="flex flex-wrap items-center gap-x-2 px-1 text-caption text-muted">
          <span className="user-text font-semibold text-foreground">
            {isOwn ? 'You' : authorName}
          </span>
          <time dateTime={message.receivedAt}>{formatTime(message.receivedAt)}</time>
          {delayMs > MAX_UNLABELLED_DELAY_MS ? (
            <Badge tone="warning" icon={Clock}>
              Written {formatInstant(message.sentAt, 'en')}
            </Badge>
          ) : null}
        </p>
        <p
          className={clsx(
            'user-text w-fit rounded-2xl px-3.5 py-2.5',
            isOwn ? 'rounded-ee-md bg-accent text-on-accent' : 'rounded-es-md bg-inset',
          )}
        >
          {message.text}
        </p>
      </div>
      {isOwn || isAdmin ? (
        <DialogButton
          variant="ghost"
          icon={Trash2}
          aria-label={`Delete message from ${authorName}`}
          className="!px-3 text-muted [@media(hover:hover)]:[article:not(:hover,:focus-within)_&]:opacity-0"
          renderDialog={(close) => (
            <DeleteRecordDialog recordType="message" recordId={message.id} onClose={close} />
          )}
        />
      ) : null}
    </article>
  );
}
