import type { StoredRecord } from './definitions';

/**
 * A record of any type is deleted by its author, on any of their phones. The server also accepts an
 * admin's delete, which only the manager offers.
 */
export function canDeleteRecord({ authorId, accountId }: StoredRecord): boolean {
  return authorId === accountId;
}
