import { and, eq, isNull, lte, notInArray, or, sql } from 'drizzle-orm';

import type { Change, MessageRecord, TrackPoint } from '@/api/generated/schema';
import type { RepositoryContext, TeamKey } from '@/db/records/context';
import {
  messageDefinition,
  type RecordDefinition,
  recordDefinitions,
  trackDefinition,
} from '@/db/records/definitions';
import { completeAcceptedItem, freshAttempts, updateOutboxItems } from '@/db/records/outbox-rows';
import { deletePhotoRows, matchPhoto } from '@/db/records/photo-rows';
import {
  findOutboxItem,
  findRecord,
  matchOutboxItem,
  matchOwnedPhotos,
  matchRecord,
  matchTrackPoints,
  purgeRecord,
  type RecordKey,
} from '@/db/records/record-rows';
import { outbox } from '@/db/schema/outbox';
import { type PhotoOwnerType, photos } from '@/db/schema/photos';
import { trackPoints } from '@/db/schema/tracks';

import { parseChange, parseMessage, type RemoteRecord } from './remote-records';

/** Writes what the server returned. Call the `apply` methods inside a transaction. */
export interface FeedRepository {
  applyChanges(team: TeamKey, changes: Change[]): void;
  applyMessages(team: TeamKey, messages: MessageRecord[]): void;
  hasTrackPoints(track: RecordKey): boolean;
  storeTrackPoints(track: RecordKey, points: TrackPoint[]): void;
}

export function createFeedRepository(context: RepositoryContext): FeedRepository {
  const { orm } = context.database;

  function storeRemotePhotos(ownerType: PhotoOwnerType, owner: RecordKey, remote: RemoteRecord) {
    const photoIds = remote.photos.map(({ id }) => id);
    deletePhotoRows(context, and(matchOwnedPhotos(owner), notInArray(photos.id, photoIds)));
    for (const photo of remote.photos) {
      const { remotePath } = photo;
      const progress = { remotePath, state: remotePath ? 'uploaded' : 'local' } as const;
      orm
        .insert(photos)
        .values({
          ...photo,
          ...progress,
          accountId: owner.accountId,
          ownerType,
          ownerId: owner.id,
          addedAt: remote.origin.receivedAt,
        })
        .onConflictDoUpdate({ target: [photos.accountId, photos.id], set: progress })
        .run();
    }
  }

  function storeRemoteRecord(team: TeamKey, definition: RecordDefinition, remote: RemoteRecord) {
    const { table, recordType, uploadedState } = definition;
    const { id, revision, origin, content } = remote;
    const row = {
      ...content,
      ...definition.deriveColumns?.(content),
      ...origin,
      ...team,
      id,
      revision,
      isLocal: false,
      state: uploadedState,
      uploadedAt: origin.receivedAt,
    };
    orm
      .insert(table)
      .values(row)
      .onConflictDoUpdate({ target: [table.accountId, table.id], set: row })
      .run();
    if (recordType === 'form' || recordType === 'waypoint') {
      storeRemotePhotos(recordType, row, remote);
    }
  }

  function confirmLocalPhotos(owner: RecordKey, remote: RemoteRecord) {
    // On a very slow link a photo can arrive after its request has timed out. Then it is done.
    const isCurrent = findOutboxItem(context, owner)?.revision === remote.revision;
    const progress = isCurrent ? ({ ...freshAttempts, state: 'uploaded' } as const) : {};
    for (const { id, remotePath } of remote.photos) {
      if (!remotePath) continue;
      const photo = and(matchPhoto({ accountId: owner.accountId, id }), eq(photos.isListed, true));
      orm
        .update(photos)
        .set({ ...progress, remotePath })
        .where(photo)
        .run();
    }
    if (isCurrent && remote.photos.length > 0) completeAcceptedItem(context, owner);
  }

  /** This phone is the record's only writer, so only what the server added is taken. */
  function confirmLocalRecord(key: RecordKey, { table }: RecordDefinition, remote: RemoteRecord) {
    orm.update(table).set(remote.origin).where(matchRecord(table, key)).run();
    orm
      .update(outbox)
      .set({ isUnconfirmed: false })
      .where(
        and(
          matchOutboxItem(key),
          eq(outbox.isUnconfirmed, true),
          lte(outbox.revision, remote.revision),
        ),
      )
      .run();
    confirmLocalPhotos(key, remote);
  }

  function applyUpsert(team: TeamKey, definition: RecordDefinition, remote: RemoteRecord) {
    const key = { accountId: team.accountId, id: remote.id };
    const item = findOutboxItem(context, key);
    if (item?.operation === 'delete') return;
    if (findRecord(context, definition, key)?.isLocal) confirmLocalRecord(key, definition, remote);
    else storeRemoteRecord(team, definition, remote);
  }

  function applyDeletion(key: RecordKey, definition: RecordDefinition) {
    const record = findRecord(context, definition, key);
    const hasUnsentChanges =
      record?.isLocal && (record.state !== definition.uploadedState || Boolean(record.correction));
    if (hasUnsentChanges) {
      updateOutboxItems(context, matchOutboxItem(key), {
        state: 'failed',
        errorCode: 'record_deleted',
        attemptCount: 0,
        isUnconfirmed: false,
      });
      return;
    }
    // A local photo that no revision lists belongs to an unsaved edit, which outlives the record.
    const isSavedPhoto = or(eq(photos.isListed, true), isNull(photos.localPath));
    if (record) purgeRecord(context, definition, record, isSavedPhoto);
    // An own delete stays, to be sent again if a restored server brings the record back.
    orm
      .delete(outbox)
      .where(and(matchOutboxItem(key), eq(outbox.operation, 'upsert')))
      .run();
    orm.update(outbox).set({ isUnconfirmed: false }).where(matchOutboxItem(key)).run();
  }

  function hasTrackPoints(track: RecordKey) {
    const firstPoint = orm.select().from(trackPoints).where(matchTrackPoints(track)).limit(1).get();
    return firstPoint !== undefined;
  }

  return {
    applyChanges(team, changes) {
      for (const change of changes) {
        // A newer server may have record types that this build lacks.
        if (!(change.recordType in recordDefinitions)) continue;
        const definition = recordDefinitions[change.recordType];
        const remote = parseChange(change);
        if (remote) applyUpsert(team, definition, remote);
        else applyDeletion({ accountId: team.accountId, id: change.recordId }, definition);
      }
    },
    applyMessages(team, messages) {
      for (const message of messages) applyUpsert(team, messageDefinition, parseMessage(message));
    },
    hasTrackPoints,
    storeTrackPoints(track, points) {
      if (!findRecord(context, trackDefinition, track) || hasTrackPoints(track)) return;
      // SQLite unpacks the array itself: building 50,000 rows in JavaScript would freeze the screen.
      orm.run(sql`insert into ${trackPoints}
        (account_id, track_id, seq, segment_index, lat, lon, ele, time, accuracy_m)
        select ${track.accountId}, ${track.id}, value ->> 'seq', value ->> 'segmentIndex',
          value ->> 'lat', value ->> 'lon', value ->> 'ele', value ->> 'time', value ->> 'accuracyM'
        from json_each(${JSON.stringify(points)}) where true on conflict do nothing`);
    },
  };
}
