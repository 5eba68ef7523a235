import { and, eq, inArray, isNull, or } from 'drizzle-orm';

import type { RepositoryContext, TeamKey } from '@/db/records/context';
import { freshAttempts, matchTeamItems, updateOutboxItems } from '@/db/records/outbox-rows';
import { outbox } from '@/db/schema/outbox';
import { photos } from '@/db/schema/photos';

/**
 * Finds what a restored server has lost. Between the two calls the whole feed is read, and each
 * own record and photo in it is confirmed. Call both inside a transaction.
 */
export interface RecoveryRepository {
  markUnconfirmed(team: TeamKey): void;
  requeueUnconfirmed(team: TeamKey): void;
}

export function createRecoveryRepository(context: RepositoryContext): RecoveryRepository {
  const { orm } = context.database;

  function matchTeamPhotos(team: TeamKey) {
    const ownerIds = orm.select({ id: outbox.recordId }).from(outbox).where(matchTeamItems(team));
    return and(
      eq(photos.accountId, team.accountId),
      eq(photos.isListed, true),
      inArray(photos.ownerId, ownerIds),
    );
  }

  function requeueLostPhotos(team: TeamKey) {
    const isLost = and(eq(photos.state, 'uploaded'), isNull(photos.remotePath));
    const lostPhotos = orm
      .update(photos)
      .set({ ...freshAttempts, state: 'local' })
      .where(and(matchTeamPhotos(team), or(isLost, eq(photos.errorCode, 'photo_not_found'))))
      .returning({ ownerId: photos.ownerId })
      .all();
    for (const { ownerId } of lostPhotos) {
      updateOutboxItems(
        context,
        and(matchTeamItems(team), eq(outbox.recordId, ownerId), eq(outbox.state, 'uploaded')),
        { state: 'accepted' },
      );
    }
  }

  return {
    markUnconfirmed(team) {
      orm
        .update(outbox)
        .set({ isUnconfirmed: true })
        .where(and(matchTeamItems(team), inArray(outbox.state, ['accepted', 'uploaded'])))
        .run();
      orm.update(photos).set({ remotePath: null }).where(matchTeamPhotos(team)).run();
    },
    requeueUnconfirmed(team) {
      updateOutboxItems(context, and(matchTeamItems(team), eq(outbox.isUnconfirmed, true)), {
        ...freshAttempts,
        state: 'queued',
        isUnconfirmed: false,
      });
      requeueLostPhotos(team);
    },
  };
}
