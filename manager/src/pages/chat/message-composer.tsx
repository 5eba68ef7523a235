import { describeError } from '@manager/api/errors';
import { useRecordMutation } from '@manager/api/mutations';
import { Button } from '@manager/components/ui/button';
import { Notice } from '@manager/components/ui/notice';
import { useTeam } from '@manager/hooks/use-team';
import { createId } from '@manager/lib/create-id';
import { formatCount } from '@manager/lib/format';
import { SendHorizontal } from 'lucide-react';
import { type KeyboardEvent, useRef, useState } from 'react';
import { create } from 'zustand';

import type { MessageUpsert } from '@/api/generated/schema';
import { stripInvalidCharacters } from '@/lib/text';

const MAX_MESSAGE_LENGTH = 1000;

/** Unsent text by membership id. It outlives a visit to another page. */
const useDraftStore = create<Record<string, string>>(() => ({}));

function validateMessage(text: string): string | null {
  if (text === '') return 'Write a message first.';
  const length = Array.from(text).length;
  if (length <= MAX_MESSAGE_LENGTH) return null;
  return `A message holds ${formatCount(MAX_MESSAGE_LENGTH)} characters; this has ${formatCount(length)}.`;
}

export function MessageComposer({ onSent }: { onSent: () => void }) {
  const sendMessage = useRecordMutation();
  const draftKey = useTeam().membership.id;
  const draft = useDraftStore((drafts) => drafts[draftKey] ?? '');
  const setDraft = (text: string) => useDraftStore.setState({ [draftKey]: text });
  const [problem, setProblem] = useState<string | null>(null);
  // Resent unchanged, so that a message whose response was lost does not arrive twice.
  const unconfirmedUpsertRef = useRef<MessageUpsert | null>(null);

  function submitMessage() {
    if (sendMessage.isPending) return;
    const text = stripInvalidCharacters(draft).trim();
    const validationProblem = validateMessage(text);
    setProblem(validationProblem);
    if (validationProblem) return;

    if (unconfirmedUpsertRef.current?.payload.text !== text) {
      unconfirmedUpsertRef.current = {
        operation: 'upsert',
        recordType: 'message',
        recordId: createId(),
        revision: 1,
        payload: { text, sentAt: new Date().toISOString() },
      };
    }
    // Not `mutate`, whose callbacks are skipped after the user has left the page.
    sendMessage.mutateAsync(unconfirmedUpsertRef.current).then(
      () => {
        unconfirmedUpsertRef.current = null;
        // Keeps what was typed while the message was on its way.
        const current = useDraftStore.getState()[draftKey] ?? '';
        setDraft(current.startsWith(draft) ? current.slice(draft.length) : current);
        onSent();
      },
      (error: Error) => setProblem(`Not sent. ${describeError(error)}`),
    );
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    submitMessage();
  }

  return (
    <div className="flex flex-col gap-3 border-t p-4">
      {problem ? (
        <Notice tone="danger" role="alert">
          {problem}
        </Notice>
      ) : null}
      <div className="flex items-end gap-2">
        <textarea
          aria-label="Message"
          placeholder="Message your team"
          rows={1}
          dir="auto"
          className="form-control max-h-40 min-w-0 flex-1 resize-none py-[11px] [field-sizing:content]"
          value={draft}
          onChange={(event) => setDraft(event.target.value)}
          onKeyDown={handleKeyDown}
        />
        <Button
          variant="primary"
          icon={SendHorizontal}
          isPending={sendMessage.isPending}
          onClick={submitMessage}
        >
          Send
        </Button>
      </div>
    </div>
  );
}
