import type { Database } from 'sql.js';

import type { DatabaseAdapter, SqlValue } from '@/adapters/database';

import type { DeviceStore } from './device-store';

const writePattern = /^\s*(insert|update|delete)/i;

/** SQLite in memory. `onWrite` is called for every statement that changed a row. */
export function createFakeDatabaseAdapter(
  database: Database,
  device: DeviceStore,
  onWrite?: () => void,
): DatabaseAdapter {
  function runStatement(sql: string, params: SqlValue[], rowFormat: 'object' | 'array') {
    const isWrite = writePattern.test(sql);
    const isStorageFull = isWrite && device.getState().isStorageFull;
    if (isStorageFull) database.run('savepoint before_write');

    const statement = database.prepare(sql, params);
    const rows: unknown[] = [];
    try {
      while (statement.step()) {
        rows.push(rowFormat === 'object' ? statement.getAsObject() : statement.get());
      }
    } finally {
      statement.free();
    }
    const changeCount = isWrite ? database.getRowsModified() : 0;

    // As on a real disk, a statement that changes no row needs no space.
    if (isStorageFull) database.run('rollback to before_write; release before_write');
    if (isStorageFull && changeCount > 0) {
      throw new Error('Error code 13: database or disk is full');
    }
    if (changeCount > 0) onWrite?.();
    return { changeCount, rows };
  }

  return {
    openConnection: () => ({
      executeStatement: (sql, params) => runStatement(sql, params, 'object'),
      queryValues: (sql, params) => runStatement(sql, params, 'array').rows,
    }),
  };
}
