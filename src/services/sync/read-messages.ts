import { ApiError } from '@/api/api-error';
import type { MessagePage } from '@/api/generated/schema';
import type { Team } from '@/db/schema/accounts';
import type { TeamLink } from '@/services/session/active-account';

import type { SyncContext } from './sync-context';

const PAGE_SIZE = 50;
const beforeFirstMessage = new Date(0).toISOString();

interface MessageRange {
  receivedAfter?: string;
  receivedBefore?: string;
}

async function fetchMessagePage(link: TeamLink, range: MessageRange) {
  const page = await link.connection.request((client) =>
    client.GET('/api/v1/teams/{teamId}/messages', {
      params: { path: { teamId: link.teamId }, query: { ...range, limit: PAGE_SIZE } },
    }),
  );
  if (!Array.isArray(page.messages)) throw new ApiError('captive_portal');
  return page;
}

function computeCursors({ messages, hasMore }: MessagePage, range: MessageRange): Partial<Team> {
  const newest = { newestMessageAt: messages.at(-1)?.receivedAt ?? beforeFirstMessage };
  const oldest = { oldestMessageAt: messages[0]?.receivedAt, hasOlderMessages: hasMore };
  if (range.receivedAfter) return newest;
  return range.receivedBefore ? oldest : { ...newest, ...oldest };
}

/** Stores one page with its cursors, and returns whether the range holds more. */
async function readMessagePage(context: SyncContext, link: TeamLink, range: MessageRange) {
  const { database, feed, monitor, activeAccount } = context;
  const { accounts } = context.repositories;
  const teamBefore = accounts.findTeam(link);
  const page = await monitor.observeRequest(fetchMessagePage(link, range));
  const team = activeAccount.isCurrent(link) ? accounts.findTeam(link) : null;
  // A recovery that began meanwhile has reset the cursors, and this page must not move them.
  const isStale = !team || (teamBefore?.newestMessageAt && !team.newestMessageAt);
  if (isStale || (page.messages.length === 0 && range.receivedAfter)) return false;

  database.runTransaction(() => {
    feed.applyMessages(link, page.messages);
    accounts.updateTeam(link, computeCursors(page, range));
  });
  return page.hasMore;
}

/** The first call reads the newest page only; later ones read all that arrived since. */
export async function readNewMessages(context: SyncContext, link: TeamLink): Promise<void> {
  for (;;) {
    const receivedAfter =
      context.repositories.accounts.findTeam(link)?.newestMessageAt ?? undefined;
    const hasMore = await readMessagePage(context, link, { receivedAfter });
    if (!hasMore || !receivedAfter) return;
  }
}

export async function readOlderMessages(context: SyncContext, link: TeamLink): Promise<void> {
  const team = context.repositories.accounts.findTeam(link);
  if (!team?.hasOlderMessages || !team.oldestMessageAt) return;
  await readMessagePage(context, link, { receivedBefore: team.oldestMessageAt });
}
