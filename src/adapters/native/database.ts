import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { DatabaseAdapter } from '@/adapters/database';

function runWithStatement<Result>(
  database: SQLiteDatabase,
  sql: string,
  execute: (statement: SQLiteStatement) => Result,
): Result {
  const statement = database.prepareSync(sql);
  try {
    return execute(statement);
  } finally {
    // expo-sqlite keeps a statement's native memory until it is finalized.
    statement.finalizeSync();
  }
}

export function createNativeDatabaseAdapter(): DatabaseAdapter {
  return {
    openConnection() {
      const database = openDatabaseSync('sectormark.db');
      // FULL syncs the log at each commit, so a saved record survives an empty battery.
      database.execSync('pragma journal_mode = WAL; pragma synchronous = FULL;');
      return {
        executeStatement: (sql, params) =>
          runWithStatement(database, sql, (statement) => {
            const result = statement.executeSync(params);
            return { changeCount: result.changes, rows: result.getAllSync() };
          }),
        queryValues: (sql, params) =>
          runWithStatement(database, sql, (statement) =>
            statement.executeForRawResultSync(params).getAllSync(),
          ),
      };
    },
  };
}
