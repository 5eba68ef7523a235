import { and, eq, inArray, isNull, ne, or } from 'drizzle-orm';

import type { PhotoReference, RecordType } from '@/api/generated/schema';
import { type RepositoryContext, requireSignedInScope } from '@/db/records/context';
import {
  type RecordDefinition,
  recordDefinitions,
  type StoredRecord,
} from '@/db/records/definitions';
import { freshAttempts } from '@/db/records/outbox-rows';
import { listOwnAccounts } from '@/db/records/own-accounts';
import { matchPhoto } from '@/db/records/photo-rows';
import {
  enqueueUpsert,
  findRecord,
  matchOutboxItem,
  matchOwnedPhotos,
  matchRecord,
  matchTrackPoints,
} from '@/db/records/record-rows';
import { teams } from '@/db/schema/accounts';
import { markings } from '@/db/schema/markings';
import { outbox } from '@/db/schema/outbox';
import { photos } from '@/db/schema/photos';
import { trackPoints } from '@/db/schema/tracks';

/** Unsent records that were made for another team, or by the same email on another server. */
export interface TransferableGroup {
  accountId: string;
  teamId: string | null;
  teamName: string | null;
  /** Null when the records were made on the current server. */
  serverUrl: string | null;
  recordCount: number;
}

/** Sends records somewhere that they were not made for. Only the user's choice may call it. */
export interface TransferRepository {
  /** Empty while no team has approved the account. */
  listTransferable(): TransferableGroup[];
  moveToCurrentTeam(group: TransferableGroup): void;
  /** Replaces a record that the server refuses under its id with a new one. Returns the new id. */
  saveAsNew(recordType: RecordType, recordId: string): string;
  /** Drops a delete that the server refused. The record comes back with the next sync. */
  discardDelete(recordId: string): void;
}

interface TypedRecord {
  definition: RecordDefinition;
  record: StoredRecord;
}

// An annotation's target does not exist in another team.
const movableTypes = ['form', 'waypoint', 'track', 'marking', 'message'] as const;

export function createTransferRepository(context: RepositoryContext): TransferRepository {
  const { database, ids, getScope } = context;
  const { orm, runTransaction } = database;

  function listTransferableRecords(): TypedRecord[] {
    const { accountId, teamId } = getScope();
    if (teamId === null) return [];
    const accountIds = listOwnAccounts(context).map(({ id }) => id);
    return movableTypes.flatMap((recordType) => {
      const definition = recordDefinitions[recordType];
      const { table, readyState } = definition;
      const records = orm
        .select()
        .from(table)
        .where(
          and(
            inArray(table.accountId, accountIds),
            inArray(table.state, ['draft', readyState, 'queued', 'failed']),
            or(ne(table.accountId, accountId), ne(table.teamId, teamId), isNull(table.teamId)),
          ),
        )
        .all() as StoredRecord[];
      return records.map((record) => ({ definition, record }));
    });
  }

  function describeGroup({ accountId, teamId }: StoredRecord): TransferableGroup {
    const team = orm
      .select()
      .from(teams)
      .where(and(eq(teams.accountId, accountId), eq(teams.id, teamId ?? '')))
      .get();
    const otherAccount = listOwnAccounts(context).find(
      ({ id }) => id === accountId && id !== getScope().accountId,
    );
    const serverUrl = otherAccount?.serverUrl ?? null;
    return { accountId, teamId, teamName: team?.name ?? null, serverUrl, recordCount: 0 };
  }

  /** Returns a function that rewrites a list of the record's photos to their new ids. */
  function reassignPhotos(record: StoredRecord, owner: { accountId: string; ownerId: string }) {
    const newIds = new Map<string, string>();
    for (const photo of orm.select().from(photos).where(matchOwnedPhotos(record)).all()) {
      const id = ids.createId();
      newIds.set(photo.id, id);
      orm
        .update(photos)
        .set({ ...owner, ...freshAttempts, id, state: 'local', isListed: false, remotePath: null })
        .where(matchPhoto(photo))
        .run();
    }
    return (references: PhotoReference[]) =>
      references.map((photo) => ({ ...photo, id: newIds.get(photo.id) ?? photo.id }));
  }

  /** The old id may have a tombstone or belong to another team, so the record gets a new one. */
  function reassignRecord({ definition, record }: TypedRecord) {
    const { table, readyState } = definition;
    const { accountId, authorName, teamId } = requireSignedInScope(context);
    const id = ids.createId();
    const rewritePhotos = reassignPhotos(record, { accountId, ownerId: id });
    const { correction } = record;
    orm
      .update(table)
      .set({
        accountId,
        id,
        teamId,
        incidentId: null,
        authorId: accountId,
        authorName,
        revision: 0,
        state: record.state === 'draft' ? 'draft' : readyState,
        uploadedAt: null,
        receivedAt: null,
        photos: record.photos && rewritePhotos(record.photos),
        correction: correction && { ...correction, photos: rewritePhotos(correction.photos) },
      })
      .where(matchRecord(table, record))
      .run();
    orm.update(trackPoints).set({ accountId, trackId: id }).where(matchTrackPoints(record)).run();
    orm
      .update(markings)
      .set({ formId: id })
      .where(and(eq(markings.accountId, record.accountId), eq(markings.formId, record.id)))
      .run();
    orm.delete(outbox).where(matchOutboxItem(record)).run();
    return id;
  }

  function transferRecord(typedRecord: TypedRecord) {
    const { definition, record } = typedRecord;
    const id = reassignRecord(typedRecord);
    const newRecord = findRecord(context, definition, { accountId: getScope().accountId, id });
    if (newRecord && record.revision > 0 && record.state !== 'draft') {
      enqueueUpsert(context, definition, newRecord);
    }
    return id;
  }

  /** Queues the sent markings of `formId` again, because their payloads hold the form's old id. */
  function resendMarkings(formId: string) {
    const { accountId, teamId } = getScope();
    const sentMarkings = orm
      .select()
      .from(markings)
      .where(
        and(
          eq(markings.accountId, accountId),
          eq(markings.teamId, teamId ?? ''),
          eq(markings.formId, formId),
          eq(markings.isLocal, true),
          inArray(markings.state, ['queued', 'failed', 'uploaded']),
        ),
      )
      .all();
    for (const marking of sentMarkings) enqueueUpsert(context, recordDefinitions.marking, marking);
  }

  return {
    listTransferable() {
      const groups = new Map<string, TransferableGroup>();
      for (const { record } of listTransferableRecords()) {
        const key = `${record.accountId}/${record.teamId}`;
        const group = groups.get(key) ?? describeGroup(record);
        groups.set(key, { ...group, recordCount: group.recordCount + 1 });
      }
      return [...groups.values()];
    },
    moveToCurrentTeam: ({ accountId, teamId }) =>
      runTransaction(() =>
        // Forms come first, so that a marking is queued with its form's new id.
        listTransferableRecords()
          .filter(({ record }) => record.accountId === accountId && record.teamId === teamId)
          .forEach(transferRecord),
      ),
    saveAsNew(recordType, recordId) {
      const definition = recordDefinitions[recordType];
      const key = { accountId: getScope().accountId, id: recordId };
      const record = findRecord(context, definition, key);
      if (!record?.isLocal) throw new Error(`No local ${recordType} has id ${recordId}`);
      return runTransaction(() => {
        const newId = transferRecord({ definition, record });
        resendMarkings(newId);
        return newId;
      });
    },
    discardDelete: (recordId) =>
      runTransaction(() => {
        const { accountId } = getScope();
        orm
          .delete(outbox)
          .where(and(matchOutboxItem({ accountId, id: recordId }), eq(outbox.operation, 'delete')))
          .run();
        orm.update(teams).set({ changeCursor: 0 }).where(eq(teams.accountId, accountId)).run();
      }),
  };
}
