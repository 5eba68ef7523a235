import type { FormRecord } from '@/db/schema/forms';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useDeletedDraftStore } from '@/stores/forms/deleted-draft-store';

/** Returns the draft that was changed last, for Home. */
export function useLatestDraft(): FormRecord | null {
  const excludedIds = useDeletedDraftStore((state) => state.hiddenIds);
  return useLocalQuery({
    key: ['forms', 'latestDraft', excludedIds],
    tables: ['forms'],
    read: ({ forms }) => forms.listMatching({ stage: 'drafts', excludedIds }, 1)[0] ?? null,
  });
}
