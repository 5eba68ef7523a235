import type { FilesAdapter } from '@/adapters/files';
import type { IdsAdapter } from '@/adapters/ids';
import type { Database } from '@/db/database';

/** Whose data a repository reads and writes. */
export interface Scope {
  /** Empty while nobody is signed in: reads then find nothing, and writes throw. */
  accountId: string;
  authorName: string;
  /** The team that has approved the account, if any. */
  teamId: string | null;
  /** The incident that lists show. Null without a team. */
  incidentId: string | null;
}

/** One account in one team. The queue and the feed name it, so a sign-out cannot redirect them. */
export interface TeamKey {
  accountId: string;
  teamId: string;
}

export interface RepositoryContext {
  database: Database;
  files: FilesAdapter;
  ids: IdsAdapter;
  getScope(): Scope;
}

export function requireSignedInScope(context: RepositoryContext): Scope {
  const scope = context.getScope();
  if (!scope.accountId) throw new Error('A write needs a signed-in account');
  return scope;
}
