import { and, eq, ne, type SQL } from 'drizzle-orm';

import { outbox, type OutboxItem } from '@/db/schema/outbox';
import { photos } from '@/db/schema/photos';

import type { RepositoryContext, TeamKey } from './context';
import { recordDefinitions } from './definitions';
import {
  matchOutboxItem,
  matchOwnedPhotos,
  mirrorOutboxState,
  type RecordKey,
} from './record-rows';

export const freshAttempts = { attemptCount: 0, errorCode: null } as const;

export function matchTeamItems({ accountId, teamId }: TeamKey): SQL | undefined {
  return and(eq(outbox.accountId, accountId), eq(outbox.teamId, teamId));
}

/** Joins an outbox item to the photos that its revision lists. */
export function matchListedPhotos(): SQL | undefined {
  return and(
    eq(photos.accountId, outbox.accountId),
    eq(photos.ownerId, outbox.recordId),
    eq(photos.isListed, true),
  );
}

/** Changes the matching outbox items and the state that their records show. */
export function updateOutboxItems(
  context: RepositoryContext,
  condition: SQL | undefined,
  changes: Partial<OutboxItem>,
): void {
  const { database } = context;
  database.runTransaction(() => {
    const items = database.orm.update(outbox).set(changes).where(condition).returning().all();
    for (const item of items) mirrorOutboxState(context, recordDefinitions[item.recordType], item);
  });
}

/** An accepted record becomes `uploaded` once none of the photos that it lists is left. */
export function completeAcceptedItem(context: RepositoryContext, key: RecordKey): void {
  const unsentPhoto = context.database.orm
    .select({ id: photos.id })
    .from(photos)
    .where(and(matchOwnedPhotos(key), eq(photos.isListed, true), ne(photos.state, 'uploaded')))
    .get();
  if (unsentPhoto) return;
  updateOutboxItems(context, and(matchOutboxItem(key), eq(outbox.state, 'accepted')), {
    state: 'uploaded',
  });
}
