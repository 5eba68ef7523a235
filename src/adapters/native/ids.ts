import { randomUUID } from 'expo-crypto';

import type { IdsAdapter } from '@/adapters/ids';

export function createNativeIdsAdapter(): IdsAdapter {
  return { createId: () => randomUUID().toLowerCase() };
}
