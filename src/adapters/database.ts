export type SqlValue = string | number | Uint8Array | null;

export interface StatementResult {
  /** The number of rows that an insert, update or delete changed. */
  changeCount: number;
  /** Each row as an object, keyed by column name. */
  rows: unknown[];
}

/** One open SQLite connection. Every call runs one statement to its end. */
export interface SqlConnection {
  executeStatement(sql: string, params: SqlValue[]): StatementResult;
  /** Returns each row as an array, in the order of the selected columns. */
  queryValues(sql: string, params: SqlValue[]): unknown[];
}

export interface DatabaseAdapter {
  openConnection(): SqlConnection;
}
