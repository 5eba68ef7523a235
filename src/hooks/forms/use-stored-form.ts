import type { FormRecord } from '@/db/schema/forms';
import { useLocalQuery } from '@/hooks/use-local-query';

/** Null without `formId`, and for a form that was deleted or is still a teammate's draft. */
export function useStoredForm(formId: string | null): FormRecord | null {
  return useLocalQuery({
    key: ['forms', 'one', formId],
    tables: ['forms'],
    read: ({ forms }) => (formId ? forms.get(formId) : null),
  });
}
