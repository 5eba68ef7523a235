import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseAdapter, SqlConnection, SqlValue } from '@/adapters/database';

import migrations from './migrations/migrations';
import { StorageFullError } from './storage-full-error';

export type TableName =
  | 'accounts'
  | 'annotations'
  | 'forms'
  | 'markings'
  | 'messages'
  | 'outbox'
  | 'pdf_maps'
  | 'photos'
  | 'preferences'
  | 'teams'
  | 'track_points'
  | 'tracks'
  | 'waypoints';

type ChangeListener = (changedTables: ReadonlySet<string>) => void;

export interface Database {
  orm: ExpoSQLiteDatabase;
  /** Opens the file and applies pending migrations. A failed migration changes nothing. */
  open(): Promise<void>;
  /** Commits all that `write` does through `orm`, or none of it. An inner call joins the outer. */
  runTransaction<Result>(write: () => Result): Result;
  /** Defers an effect that cannot be rolled back, such as deleting a file, until the commit. */
  runAfterCommit(effect: () => void): void;
  /** Reports the tables that were written, once for all the writes of one event-loop turn. */
  subscribe(listener: ChangeListener): () => void;
}

const writtenTablePattern = /^(?:insert into|update|delete from) "(\w+)"/;

function translateError(error: unknown): unknown {
  return String(error).includes('database or disk is full') ? new StorageFullError(error) : error;
}

export function createDatabase(adapter: DatabaseAdapter): Database {
  const listeners = new Set<ChangeListener>();
  let changedTables = new Set<string>();
  let connection: SqlConnection | null = null;
  /** Null outside a transaction. */
  let commitEffects: (() => void)[] | null = null;

  function notifyListeners() {
    const tables = changedTables;
    changedTables = new Set();
    listeners.forEach((listener) => listener(tables));
  }

  function trackWrite(sql: string) {
    const table = writtenTablePattern.exec(sql)?.[1];
    if (!table) return;
    if (changedTables.size === 0) queueMicrotask(notifyListeners);
    changedTables.add(table);
  }

  function callConnection<Result>(call: (openConnection: SqlConnection) => Result): Result {
    if (!connection) throw new Error('The database was used before open()');
    try {
      return call(connection);
    } catch (error) {
      throw translateError(error);
    }
  }

  function executeStatement(sql: string, params: SqlValue[] = []) {
    const { changeCount, rows } = callConnection((open) => open.executeStatement(sql, params));
    if (changeCount > 0) trackWrite(sql);
    return { changes: changeCount, getAllSync: () => rows, getFirstSync: () => rows[0] };
  }

  function queryValues(sql: string, params: SqlValue[]) {
    const rows = callConnection((open) => open.queryValues(sql, params));
    // A write with a `returning` clause comes this way.
    if (rows.length > 0) trackWrite(sql);
    return { getAllSync: () => rows };
  }

  // The part of expo-sqlite's interface that Drizzle's driver calls.
  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SqlValue[]) => executeStatement(sql, params),
      executeForRawResultSync: (params: SqlValue[]) => queryValues(sql, params),
    }),
  };
  const orm = drizzle(client as unknown as SQLiteDatabase);

  function rollBack() {
    try {
      executeStatement('rollback');
    } catch {
      // SQLite has already rolled back, as it does when the disk is full.
    }
  }

  function runTransaction<Result>(write: () => Result): Result {
    if (commitEffects) return write();
    const effects: (() => void)[] = [];
    let result: Result;
    executeStatement('begin');
    commitEffects = effects;
    try {
      result = write();
      executeStatement('commit');
    } catch (error) {
      rollBack();
      throw error;
    } finally {
      commitEffects = null;
    }
    effects.forEach((effect) => effect());
    return result;
  }

  return {
    orm,
    async open() {
      connection ??= adapter.openConnection();
      await migrate(orm, migrations);
    },
    runTransaction,
    runAfterCommit(effect) {
      if (commitEffects) commitEffects.push(effect);
      else effect();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
