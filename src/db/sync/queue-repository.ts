import { and, asc, eq, gt, inArray, lt, ne, type SQL, sql } from 'drizzle-orm';

import type { DeleteMutation, UpsertMutation } from '@/api/generated/schema';
import type { RepositoryContext, TeamKey } from '@/db/records/context';
import {
  completeAcceptedItem,
  freshAttempts,
  matchListedPhotos,
  matchTeamItems,
  updateOutboxItems,
} from '@/db/records/outbox-rows';
import { matchPhoto } from '@/db/records/photo-rows';
import { matchOutboxItem, matchOwnedPhotos } from '@/db/records/record-rows';
import { selectTrackPoints } from '@/db/records/track-point-rows';
import {
  outbox,
  type OutboxItem,
  type UploadErrorCode,
  uploadPriorities,
} from '@/db/schema/outbox';
import { type Photo, photos } from '@/db/schema/photos';

export type Mutation = UpsertMutation | Omit<DeleteMutation, 'payload'>;

/** Records the outcome of sending one outbox item or one photo. */
export interface UploadOutcomeRepository<Upload> {
  /** Counts a failed attempt and returns the number of attempts so far. */
  countAttempt(upload: Upload, errorCode: UploadErrorCode): number;
  /** Marks the upload `failed` because its attempts are used up. */
  exhaust(upload: Upload): void;
  /** Marks the upload `failed` for a reason that waiting does not cure. */
  reject(upload: Upload, errorCode: UploadErrorCode): void;
}

/** The upload queue's view of the database. */
export interface QueueRepository {
  items: UploadOutcomeRepository<OutboxItem> & { accept(item: OutboxItem): void };
  photos: UploadOutcomeRepository<Photo> & {
    accept(photo: Photo, remotePath: string): void;
    setUploading(photo: Photo, isUploading: boolean): void;
  };
  /** Everything but tracks, in sending order. */
  listQueuedRecords(team: TeamKey, limit: number): OutboxItem[];
  listQueuedTracks(team: TeamKey, limit: number): OutboxItem[];
  /** Unsent photos whose owner's revision the server has accepted, in sending order. */
  listQueuedPhotos(team: TeamKey, limit: number): Photo[];
  buildMutation(item: OutboxItem): Mutation;
  /** Gives everything that met a timeout or a server error its attempts back. */
  resetAttempts(accountId: string): void;
  /** Queues again what failed because the account was not an approved member. */
  requeueUnapproved(team: TeamKey): void;
  /** Queues a record and its photos again, whatever made them fail. */
  retryRecord(accountId: string, recordId: string): void;
}

const unsentItemStates = ['queued', 'failed'] as const;

// A response changes an item only if no later revision or feed change has replaced it meanwhile.
function matchQueuedItem({ sequence }: OutboxItem) {
  return and(eq(outbox.sequence, sequence), eq(outbox.state, 'queued'));
}

function matchUnsentPhoto(photo: Photo) {
  return and(matchPhoto(photo), eq(photos.isListed, true), ne(photos.state, 'uploaded'));
}

export function createQueueRepository(context: RepositoryContext): QueueRepository {
  const { orm, runTransaction } = context.database;

  function listQueuedItems(team: TeamKey, priority: SQL, limit: number) {
    return orm
      .select()
      .from(outbox)
      .where(and(matchTeamItems(team), eq(outbox.state, 'queued'), priority))
      .orderBy(asc(outbox.priority), asc(outbox.sequence))
      .limit(limit)
      .all();
  }

  function updatePhotos(condition: SQL | undefined, changes: Partial<Photo>) {
    orm.update(photos).set(changes).where(condition).run();
  }

  function requeue(itemCondition: SQL | undefined, photoCondition: SQL | undefined) {
    runTransaction(() => {
      updateOutboxItems(context, and(itemCondition, inArray(outbox.state, unsentItemStates)), {
        ...freshAttempts,
        state: 'queued',
      });
      updatePhotos(
        and(photoCondition, eq(photos.isListed, true), inArray(photos.state, ['local', 'failed'])),
        { ...freshAttempts, state: 'local' },
      );
    });
  }

  return {
    items: {
      accept: (item) =>
        runTransaction(() => {
          updateOutboxItems(context, matchQueuedItem(item), {
            ...freshAttempts,
            state: 'accepted',
          });
          completeAcceptedItem(context, { accountId: item.accountId, id: item.recordId });
        }),
      countAttempt: (item, errorCode) =>
        orm
          .update(outbox)
          .set({ errorCode, attemptCount: sql`${outbox.attemptCount} + 1` })
          .where(matchQueuedItem(item))
          .returning({ attemptCount: outbox.attemptCount })
          .get()?.attemptCount ?? 0,
      exhaust: (item) => updateOutboxItems(context, matchQueuedItem(item), { state: 'failed' }),
      reject: (item, errorCode) =>
        updateOutboxItems(context, matchQueuedItem(item), {
          state: 'failed',
          attemptCount: 0,
          errorCode,
        }),
    },
    photos: {
      accept: (photo, remotePath) =>
        runTransaction(() => {
          updatePhotos(matchUnsentPhoto(photo), {
            ...freshAttempts,
            state: 'uploaded',
            remotePath,
          });
          completeAcceptedItem(context, { accountId: photo.accountId, id: photo.ownerId });
        }),
      setUploading(photo, isUploading) {
        const previousState = isUploading ? 'local' : 'uploading';
        const state = isUploading ? 'uploading' : 'local';
        updatePhotos(and(matchPhoto(photo), eq(photos.state, previousState)), { state });
      },
      countAttempt: (photo, errorCode) =>
        orm
          .update(photos)
          .set({ errorCode, attemptCount: sql`${photos.attemptCount} + 1` })
          .where(matchUnsentPhoto(photo))
          .returning({ attemptCount: photos.attemptCount })
          .get()?.attemptCount ?? 0,
      exhaust: (photo) => updatePhotos(matchUnsentPhoto(photo), { state: 'failed' }),
      reject: (photo, errorCode) =>
        updatePhotos(matchUnsentPhoto(photo), { state: 'failed', attemptCount: 0, errorCode }),
    },
    listQueuedRecords: (team, limit) =>
      listQueuedItems(team, lt(outbox.priority, uploadPriorities.bulk), limit),
    listQueuedTracks: (team, limit) =>
      listQueuedItems(team, eq(outbox.priority, uploadPriorities.bulk), limit),
    listQueuedPhotos: (team, limit) =>
      orm
        .select({ photo: photos })
        .from(outbox)
        .crossJoin(photos)
        .where(
          and(
            matchTeamItems(team),
            eq(outbox.state, 'accepted'),
            matchListedPhotos(),
            inArray(photos.state, ['local', 'uploading']),
          ),
        )
        .orderBy(asc(outbox.priority), asc(outbox.sequence))
        .limit(limit)
        .all()
        .map(({ photo }) => photo),
    buildMutation(item) {
      const { recordType, recordId, revision, operation } = item;
      const payload = item.payload === null ? undefined : JSON.parse(item.payload);
      if (recordType === 'track' && payload) {
        payload.points = selectTrackPoints(context.database, {
          accountId: item.accountId,
          id: recordId,
        });
      }
      return { recordType, recordId, revision, operation, payload } as Mutation;
    },
    resetAttempts: (accountId) =>
      requeue(
        and(eq(outbox.accountId, accountId), gt(outbox.attemptCount, 0)),
        and(eq(photos.accountId, accountId), gt(photos.attemptCount, 0)),
      ),
    requeueUnapproved: (team) =>
      requeue(
        and(matchTeamItems(team), eq(outbox.errorCode, 'not_approved_member')),
        and(eq(photos.accountId, team.accountId), eq(photos.errorCode, 'not_approved_member')),
      ),
    retryRecord: (accountId, id) =>
      requeue(matchOutboxItem({ accountId, id }), matchOwnedPhotos({ accountId, id })),
  };
}
