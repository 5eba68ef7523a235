// SCAFFOLD
import type { SystemAdapter } from '@/adapters/system';

export function createNativeSystemAdapter(): SystemAdapter {
  return {};
}
