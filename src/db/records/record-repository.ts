import { and, count, eq, isNull, ne, or, type SQL } from 'drizzle-orm';

import type { RecordColumnName } from '@/db/schema/record-columns';
import { stripInvalidCharacters } from '@/lib/text';

import { type RepositoryContext, requireSignedInScope } from './context';
import type { RecordDefinition, RecordTable, StoredRecord } from './definitions';
import { canDeleteRecord } from './permissions';
import { enqueueDelete, enqueueUpsert, findRecord, matchRecord, purgeRecord } from './record-rows';

/** What a feature passes to `save`: the type's own fields, and an id if it has chosen one. */
export type RecordInput<Table extends RecordTable, State extends string = never> = Omit<
  Table['$inferInsert'],
  RecordColumnName | 'state'
> & { id?: string; state?: State };

export interface ListOptions {
  where?: SQL;
  limit?: number;
  offset?: number;
}

/** Every method is synchronous. A write is atomic and may throw `StorageFullError`. */
export interface RecordRepository<Row, Input> {
  /** Finds a record of the signed-in account, in any incident. */
  get(id: string): Row | null;
  /** Newest first: the records of the viewed incident, and everything unsent. */
  list(options?: ListOptions): Row[];
  /** Counts what `list` returns. */
  count(where?: SQL): number;
  /** The condition of `list`, for a query of the type's own. */
  matchVisible(): SQL | undefined;
  /** Creates a record, or updates the one with `input.id`. Nothing is sent until `enqueue`. */
  save(input: Input): Row;
  update(id: string, changes: Partial<Input>): Row;
  /** Queues the saved content for upload. Does nothing if it is already queued or uploaded. */
  enqueue(id: string): void;
  saveAndEnqueue(input: Input): Row;
  /** Needs `canDeleteRecord`. Deletes from the phone, and from the server if it was ever queued. */
  delete(id: string): void;
}

function sanitizeText<Value>(value: Value): Value {
  const json = JSON.stringify(value, (_key, member: unknown) =>
    typeof member === 'string' ? stripInvalidCharacters(member) : member,
  );
  return JSON.parse(json) as Value;
}

export function createRecordRepository<
  Row extends StoredRecord,
  Input extends { id?: string; state?: string },
>(context: RepositoryContext, definition: RecordDefinition<Row>): RecordRepository<Row, Input> {
  const { database, ids, getScope } = context;
  const { table, recordType, readyState, uploadedState } = definition;
  const queueStates: string[] = ['queued', 'failed', uploadedState];

  function getRecord(id: string) {
    return findRecord(context, definition, { accountId: getScope().accountId, id });
  }

  function requireLocalRecord(id: string) {
    const record = getRecord(id);
    if (!record?.isLocal) throw new Error(`No ${recordType} with id ${id} was made on this phone`);
    return record;
  }

  function matchVisible() {
    const { accountId, incidentId } = getScope();
    if (incidentId === null) return and(eq(table.accountId, accountId), eq(table.isLocal, true));
    return and(
      eq(table.accountId, accountId),
      or(
        eq(table.incidentId, incidentId),
        isNull(table.incidentId),
        ne(table.state, uploadedState),
      ),
    );
  }

  function listRecords({ where, limit = Number.MAX_SAFE_INTEGER, offset = 0 }: ListOptions = {}) {
    return database.orm
      .select()
      .from(table)
      .where(and(matchVisible(), where))
      .orderBy(...definition.listOrder)
      .limit(limit)
      .offset(offset)
      .all() as Row[];
  }

  function prepareColumns(input: Partial<Input>, record?: Row) {
    const { id: _id, ...fields } = sanitizeText(input);
    return { ...fields, ...definition.deriveColumns?.({ ...record, ...fields } as Partial<Row>) };
  }

  function insertRecord(input: Input) {
    const { accountId, authorName, teamId } = requireSignedInScope(context);
    const id = input.id ?? ids.createId();
    const now = new Date().toISOString();
    database.orm
      .insert(table)
      .values({
        ...prepareColumns(input),
        accountId,
        id,
        teamId,
        authorId: accountId,
        authorName,
        isLocal: true,
        revision: 0,
        state: input.state ?? readyState,
        createdAt: now,
        updatedAt: now,
      })
      .run();
    return requireLocalRecord(id);
  }

  function updateRecord(id: string, input: Partial<Input>) {
    const record = requireLocalRecord(id);
    const changes = prepareColumns(input, record);
    const isLocalChange = Object.entries(input).every(
      ([key, value]) => key === 'id' || value === undefined || definition.localFields.includes(key),
    );
    const editedState = queueStates.includes(record.state) ? readyState : record.state;
    const editMarks = isLocalChange
      ? { state: record.state }
      : { state: input.state ?? editedState, updatedAt: new Date().toISOString() };
    database.orm
      .update(table)
      .set({ ...changes, ...editMarks })
      .where(matchRecord(table, record))
      .run();
    return requireLocalRecord(id);
  }

  function saveRecord(input: Input) {
    return input.id && getRecord(input.id) ? updateRecord(input.id, input) : insertRecord(input);
  }

  function enqueueRecord(id: string) {
    const record = requireLocalRecord(id);
    if (record.state === 'queued' || record.state === uploadedState) return;
    if (record.state !== readyState && record.state !== 'failed') {
      throw new Error(`A ${recordType} in state ${record.state} cannot be queued`);
    }
    database.runTransaction(() => enqueueUpsert(context, definition, record));
  }

  return {
    get: getRecord,
    list: listRecords,
    count: (where) =>
      database.orm.select({ rowCount: count() }).from(table).where(and(matchVisible(), where)).get()
        ?.rowCount ?? 0,
    matchVisible,
    save: saveRecord,
    update: updateRecord,
    enqueue: enqueueRecord,
    saveAndEnqueue: (input) =>
      database.runTransaction(() => {
        const { id } = saveRecord(input);
        enqueueRecord(id);
        return requireLocalRecord(id);
      }),
    delete(id) {
      const record = getRecord(id);
      if (!record) return;
      if (!canDeleteRecord(record)) {
        throw new Error(`The ${recordType} with id ${id} has another author`);
      }
      database.runTransaction(() => {
        purgeRecord(context, definition, record);
        if (record.revision > 0) enqueueDelete(context, definition, record);
      });
    },
  };
}
