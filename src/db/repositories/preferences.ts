import { and, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { preferences } from '@/db/schema/preferences';

/** JSON values by key. */
export interface PreferenceRepository {
  get<Value>(key: string): Value | null;
  /** Setting null forgets the key. */
  set(key: string, value: unknown): void;
}

export function createPreferenceRepository(
  { orm }: Database,
  getOwnerId: () => string,
): PreferenceRepository {
  const matchKey = (key: string) =>
    and(eq(preferences.ownerId, getOwnerId()), eq(preferences.key, key));

  return {
    get<Value>(key: string) {
      const row = orm.select().from(preferences).where(matchKey(key)).get();
      return (row?.value ?? null) as Value | null;
    },
    set(key, value) {
      if (value === null || value === undefined) {
        orm.delete(preferences).where(matchKey(key)).run();
        return;
      }
      orm
        .insert(preferences)
        .values({ ownerId: getOwnerId(), key, value })
        .onConflictDoUpdate({ target: [preferences.ownerId, preferences.key], set: { value } })
        .run();
    },
  };
}
