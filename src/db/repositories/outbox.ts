import { and, asc, count, eq, inArray, isNull, or } from 'drizzle-orm';

import type { RecordType } from '@/api/generated/schema';
import type { RepositoryContext } from '@/db/records/context';
import { recordDefinitions } from '@/db/records/definitions';
import { matchListedPhotos } from '@/db/records/outbox-rows';
import { findOutboxItem } from '@/db/records/record-rows';
import { outbox, type OutboxItem } from '@/db/schema/outbox';
import { type Photo, photos } from '@/db/schema/photos';

const pendingStates = ['queued', 'failed', 'accepted'] as const;

/** The types that the user can finish without uploading. */
const holdableTypes = ['form', 'waypoint', 'marking', 'track'] as const;

export interface RecordReference {
  recordType: RecordType;
  recordId: string;
}

export interface OutboxRepository {
  /** The last queued revision of a record, with its state and error. */
  get(recordId: string): OutboxItem | null;
  /** What the account has queued and the server does not have in full, in sending order. */
  listPending(): OutboxItem[];
  /** The photos that pending items list, or one of those items, whether sent or not. */
  listPendingPhotos(recordId?: string): Photo[];
  /** Finished records that the user has not queued. */
  listReady(): RecordReference[];
  countPending(): number;
  /** Pending and ready records together, each once. */
  countUnsent(): number;
}

export function createOutboxRepository(context: RepositoryContext): OutboxRepository {
  const { database, getScope } = context;
  const { orm } = database;

  // With a team, items made for another one are left out: only the user can move those.
  function matchPending() {
    const { accountId, teamId } = getScope();
    return and(
      eq(outbox.accountId, accountId),
      inArray(outbox.state, pendingStates),
      teamId === null ? undefined : or(eq(outbox.teamId, teamId), isNull(outbox.teamId)),
    );
  }

  function listReady() {
    const { accountId, teamId } = getScope();
    return holdableTypes.flatMap((recordType) => {
      const { table, readyState } = recordDefinitions[recordType];
      const rows = orm
        .select({ id: table.id })
        .from(table)
        .where(
          and(
            eq(table.accountId, accountId),
            eq(table.state, readyState),
            teamId === null ? undefined : eq(table.teamId, teamId),
          ),
        )
        .all();
      return rows.map(({ id }) => ({ recordType, recordId: id as string }));
    });
  }

  return {
    get: (recordId) => findOutboxItem(context, { accountId: getScope().accountId, id: recordId }),
    listPending: () =>
      orm
        .select()
        .from(outbox)
        .where(matchPending())
        .orderBy(asc(outbox.priority), asc(outbox.sequence))
        .all(),
    listPendingPhotos: (recordId) =>
      orm
        .select({ photo: photos })
        .from(outbox)
        .crossJoin(photos)
        .where(
          and(
            matchPending(),
            recordId === undefined ? undefined : eq(outbox.recordId, recordId),
            matchListedPhotos(),
          ),
        )
        .all()
        .map(({ photo }) => photo),
    listReady,
    countPending: () =>
      orm.select({ rowCount: count() }).from(outbox).where(matchPending()).get()?.rowCount ?? 0,
    countUnsent() {
      const pendingRows = orm
        .select({ recordId: outbox.recordId })
        .from(outbox)
        .where(matchPending())
        .all();
      return new Set([...pendingRows, ...listReady()].map(({ recordId }) => recordId)).size;
    },
  };
}
