// SCAFFOLD
import type { SharingAdapter } from '@/adapters/sharing';

export function createNativeSharingAdapter(): SharingAdapter {
  return {};
}
