import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { pdfMaps } from './schema/pdf-maps';
import { photos } from './schema/photos';

export interface StorageUsage {
  recordByteCount: number;
  photoByteCount: number;
  pdfMapByteCount: number;
}

/** Measures what the app keeps for all accounts. Caches, which the OS may empty, are left out. */
export function measureStorageUsage({ orm }: Database): StorageUsage {
  const sumByteCounts = (table: typeof photos | typeof pdfMaps) =>
    orm
      .select({ total: sql<number>`total(${table.byteCount})` })
      .from(table)
      .get()?.total ?? 0;
  const databaseSize = orm
    .select({ total: sql<number>`page_count * page_size` })
    .from(sql`pragma_page_count(), pragma_page_size()`)
    .get();
  return {
    recordByteCount: databaseSize?.total ?? 0,
    photoByteCount: sumByteCounts(photos),
    pdfMapByteCount: sumByteCounts(pdfMaps),
  };
}
