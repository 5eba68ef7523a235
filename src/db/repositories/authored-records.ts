import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { RepositoryContext } from '@/db/records/context';
import type { RecordTable } from '@/db/records/definitions';
import { listOwnAccounts } from '@/db/records/own-accounts';
import { annotations } from '@/db/schema/annotations';
import { forms } from '@/db/schema/forms';
import { markings } from '@/db/schema/markings';
import { messages } from '@/db/schema/messages';
import { type Photo, photos } from '@/db/schema/photos';
import { tracks } from '@/db/schema/tracks';
import { waypoints } from '@/db/schema/waypoints';

const recordTables = { forms, waypoints, tracks, markings, messages, annotations };

export type AuthoredRecords = {
  [Name in keyof typeof recordTables]: (typeof recordTables)[Name]['$inferSelect'][];
};

/** Reads all of `listOwnAccounts`, since nobody can sign in to an account that a server has lost. */
export interface AuthoredRecordRepository {
  /** All that the user wrote, on any phone, in any team, incident and state. */
  listAll(): AuthoredRecords;
  /** The photos that the user took on this phone. */
  listLocalPhotos(): Photo[];
}

export function createAuthoredRecordRepository(
  context: RepositoryContext,
): AuthoredRecordRepository {
  const { orm } = context.database;
  const listAccountIds = () => listOwnAccounts(context).map(({ id }) => id);

  function selectAuthored(table: RecordTable) {
    return orm
      .select()
      .from(table)
      .where(and(inArray(table.accountId, listAccountIds()), eq(table.authorId, table.accountId)))
      .orderBy(table.createdAt)
      .all();
  }

  return {
    listAll: () =>
      Object.fromEntries(
        Object.entries(recordTables).map(([name, table]) => [name, selectAuthored(table)]),
      ) as AuthoredRecords,
    listLocalPhotos: () =>
      orm
        .select()
        .from(photos)
        .where(and(inArray(photos.accountId, listAccountIds()), isNotNull(photos.localPath)))
        .all(),
  };
}
