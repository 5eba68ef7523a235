// SCAFFOLD
import type { SystemAdapter } from '@/adapters/system';

export function createFakeSystemAdapter(): SystemAdapter {
  return {};
}
