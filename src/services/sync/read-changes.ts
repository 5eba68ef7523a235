import { ApiError } from '@/api/api-error';
import type { ChangePage } from '@/api/generated/schema';
import type { TeamLink } from '@/services/session/active-account';

import type { SyncContext } from './sync-context';

/** A page is stored in one transaction, during which the screen cannot update. */
const PAGE_SIZE = 100;

async function fetchChangePage(link: TeamLink, cursor: number) {
  const page = await link.connection.request((client) =>
    client.GET('/api/v1/teams/{teamId}/changes', {
      params: { path: { teamId: link.teamId }, query: { cursor, limit: PAGE_SIZE } },
    }),
  );
  if (!Array.isArray(page.changes)) throw new ApiError('captive_portal');
  // openapi-fetch's result type omits a property that is always null, such as a message's payload.
  return page as ChangePage;
}

/** The server's database is not the one that the cursors refer to, so everything is read again. */
function beginRecovery(context: SyncContext, link: TeamLink, databaseEpoch: string) {
  context.recovery.markUnconfirmed(link);
  context.repositories.accounts.updateTeam(link, {
    databaseEpoch,
    isRecovering: true,
    changeCursor: 0,
    newestMessageAt: null,
    oldestMessageAt: null,
  });
}

/** Reads the change feed to its end. A page and the cursor after it are stored together. */
export async function readChanges(context: SyncContext, link: TeamLink): Promise<void> {
  const { database, feed, monitor, activeAccount } = context;
  const { accounts } = context.repositories;

  for (let hasMore = true; hasMore;) {
    const cursor = accounts.findTeam(link)?.changeCursor ?? 0;
    const page = await monitor.observeRequest(fetchChangePage(link, cursor));
    if (!activeAccount.isCurrent(link)) return;

    hasMore = database.runTransaction(() => {
      const team = accounts.findTeam(link);
      // The first read counts too: the server may have been restored since the first upload.
      const isNewEpoch = page.databaseEpoch !== team?.databaseEpoch;
      // The sequence only goes back after a restore that the operator has not marked.
      if (isNewEpoch || page.nextCursor < cursor) beginRecovery(context, link, page.databaseEpoch);
      if (accounts.findTeam(link)?.changeCursor !== cursor) return true;
      feed.applyChanges(link, page.changes);
      if (page.nextCursor !== cursor) accounts.updateTeam(link, { changeCursor: page.nextCursor });
      return page.hasMore;
    });
  }
}

/** Once the feed and the newest messages have been read, queues what was not among them. */
export function finishRecovery(context: SyncContext, link: TeamLink): void {
  const { accounts } = context.repositories;
  if (!accounts.findTeam(link)?.isRecovering) return;
  context.database.runTransaction(() => {
    context.recovery.requeueUnconfirmed(link);
    accounts.updateTeam(link, { isRecovering: false });
  });
}
