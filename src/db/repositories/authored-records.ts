import { and, eq } from 'drizzle-orm';

import type { RepositoryContext } from '@/db/records/context';
import type { RecordTable } from '@/db/records/definitions';
import { annotations } from '@/db/schema/annotations';
import { forms } from '@/db/schema/forms';
import { markings } from '@/db/schema/markings';
import { messages } from '@/db/schema/messages';
import { tracks } from '@/db/schema/tracks';
import { waypoints } from '@/db/schema/waypoints';

const recordTables = { forms, waypoints, tracks, markings, messages, annotations };

export type AuthoredRecords = {
  [Name in keyof typeof recordTables]: (typeof recordTables)[Name]['$inferSelect'][];
};

export interface AuthoredRecordRepository {
  /** All that the signed-in user wrote, on any phone, in any team, incident and state. */
  listAll(): AuthoredRecords;
}

export function createAuthoredRecordRepository({
  database,
  getScope,
}: RepositoryContext): AuthoredRecordRepository {
  function selectAuthored(table: RecordTable) {
    const { accountId } = getScope();
    return database.orm
      .select()
      .from(table)
      .where(and(eq(table.accountId, accountId), eq(table.authorId, accountId)))
      .orderBy(table.createdAt)
      .all();
  }

  return {
    listAll: () =>
      Object.fromEntries(
        Object.entries(recordTables).map(([name, table]) => [name, selectAuthored(table)]),
      ) as AuthoredRecords,
  };
}
