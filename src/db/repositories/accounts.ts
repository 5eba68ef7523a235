import { and, eq, isNull, ne, or, type SQL } from 'drizzle-orm';

import type { RepositoryContext, TeamKey } from '@/db/records/context';
import { recordDefinitions, type RecordTable } from '@/db/records/definitions';
import { deletePhotoRows } from '@/db/records/photo-rows';
import { purgeRecord } from '@/db/records/record-rows';
import { type Account, accounts, type Team, teams } from '@/db/schema/accounts';
import { outbox } from '@/db/schema/outbox';
import { pdfMaps } from '@/db/schema/pdf-maps';
import { photos } from '@/db/schema/photos';
import { preferences } from '@/db/schema/preferences';

import { getPdfMapPath } from './pdf-maps';

type Profile = Pick<Account, 'id' | 'serverUrl' | 'email' | 'displayName'>;

export interface AccountRepository {
  findSignedIn(): Account | null;
  /** Stores the profile and makes it the only signed-in account. */
  signIn(profile: Profile): void;
  signOut(): void;
  update(accountId: string, changes: Partial<Account>): void;
  /** Deletes the account with every record and preference that the phone holds for it. */
  erase(accountId: string): void;
  findTeam(key: TeamKey): Team | null;
  updateTeam(key: TeamKey, changes: Partial<Team>): void;
  /** Stores a team that approved the account, and gives it the records made before approval. */
  enterTeam(key: TeamKey, name: string): void;
  /** Deletes teammates' records, chat and cursors of every team but `keptTeamId`. */
  purgeFormerTeams(accountId: string, keptTeamId: string | null): void;
}

function matchTeam({ accountId, teamId }: TeamKey) {
  return and(eq(teams.accountId, accountId), eq(teams.id, teamId));
}

export function createAccountRepository(context: RepositoryContext): AccountRepository {
  const { orm, runAfterCommit, runTransaction } = context.database;
  const definitions = Object.values(recordDefinitions);

  function signOut() {
    orm.update(accounts).set({ isSignedIn: false }).run();
  }

  function purgeRecords(accountId: string, matchPurged?: (table: RecordTable) => SQL | undefined) {
    for (const definition of definitions) {
      const { table } = definition;
      const rows = orm
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.accountId, accountId), matchPurged?.(table)))
        .all();
      for (const { id } of rows) purgeRecord(context, definition, { accountId, id: id as string });
    }
  }

  function purgeTeam({ accountId, id, name }: Team) {
    purgeRecords(accountId, (table) =>
      // `sent` is the state of an own chat message that the team has received.
      and(eq(table.teamId, id), or(ne(table.authorId, accountId), eq(table.state, 'sent'))),
    );
    orm
      .delete(teams)
      .where(matchTeam({ accountId, teamId: id }))
      .run();
    // The name stays, to tell the user which team their unsent records were made for.
    orm.insert(teams).values({ accountId, id, name }).run();
  }

  return {
    findSignedIn: () =>
      orm.select().from(accounts).where(eq(accounts.isSignedIn, true)).get() ?? null,
    signIn: (profile) =>
      runTransaction(() => {
        const account = { ...profile, isSignedIn: true };
        signOut();
        orm
          .insert(accounts)
          .values(account)
          .onConflictDoUpdate({ target: accounts.id, set: account })
          .run();
      }),
    signOut,
    update(accountId, changes) {
      orm.update(accounts).set(changes).where(eq(accounts.id, accountId)).run();
    },
    erase: (accountId) =>
      runTransaction(() => {
        purgeRecords(accountId);
        deletePhotoRows(context, eq(photos.accountId, accountId));
        const maps = orm.delete(pdfMaps).where(eq(pdfMaps.accountId, accountId)).returning().all();
        runAfterCommit(() => maps.forEach(({ id }) => context.files.deleteFile(getPdfMapPath(id))));
        for (const table of [outbox, teams]) {
          orm.delete(table).where(eq(table.accountId, accountId)).run();
        }
        orm.delete(preferences).where(eq(preferences.ownerId, accountId)).run();
        orm.delete(accounts).where(eq(accounts.id, accountId)).run();
      }),
    findTeam: (key) => orm.select().from(teams).where(matchTeam(key)).get() ?? null,
    updateTeam(key, changes) {
      orm.update(teams).set(changes).where(matchTeam(key)).run();
    },
    enterTeam: ({ accountId, teamId }, name) =>
      runTransaction(() => {
        orm
          .insert(teams)
          .values({ accountId, id: teamId, name })
          .onConflictDoUpdate({ target: [teams.accountId, teams.id], set: { name } })
          .run();
        for (const table of [outbox, ...definitions.map((definition) => definition.table)]) {
          orm
            .update(table)
            .set({ teamId })
            .where(and(eq(table.accountId, accountId), isNull(table.teamId)))
            .run();
        }
      }),
    purgeFormerTeams: (accountId, keptTeamId) =>
      runTransaction(() => {
        const storedTeams = orm.select().from(teams).where(eq(teams.accountId, accountId)).all();
        storedTeams.filter(({ id }) => id !== keptTeamId).forEach(purgeTeam);
      }),
  };
}
