import { Client, escapeIdentifier } from 'pg';

export const LOCAL_POSTGRES_URL = 'postgresql://postgres@127.0.0.1:5432';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Runs one statement and returns its rows. */
export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

function splitDatabaseUrl(databaseUrl: string) {
  return {
    maintenanceUrl: replaceDatabaseName(databaseUrl, 'postgres'),
    databaseName: decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  };
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const { maintenanceUrl, databaseName } = splitDatabaseUrl(databaseUrl);
  const rows = await queryDatabase(maintenanceUrl, 'select 1 from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rows.length > 0) return;
  await queryDatabase(maintenanceUrl, `create database ${escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const { maintenanceUrl, databaseName } = splitDatabaseUrl(databaseUrl);
  await queryDatabase(
    maintenanceUrl,
    `drop database if exists ${escapeIdentifier(databaseName)} with (force)`,
  );
}
