import type { FormRecord } from '@/db/schema/forms';

/** `change` edits a completed form that was never queued; `correction` one that was. */
export type EditorMode = 'draft' | 'change' | 'correction';

export function getEditorMode(form: FormRecord | null): EditorMode {
  if (!form || form.state === 'draft') return 'draft';
  return form.revision > 0 ? 'correction' : 'change';
}
