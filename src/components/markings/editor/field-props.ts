import type { MarkingEntry } from '@/lib/markings/marking-entry';
import type { MarkingSite } from '@/lib/markings/marking-site';
import type { MarkingErrorPath } from '@/lib/markings/validate-entry';

/** What each group of the generator's fields receives. */
export interface EntryFieldsProps {
  entry: MarkingEntry;
  site: MarkingSite;
  updateEntry: (changes: Partial<MarkingEntry>) => void;
  /** Returns the message to show under a field, if it has one. */
  getError: (path: MarkingErrorPath) => string | undefined;
}
