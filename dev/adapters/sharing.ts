// SCAFFOLD
import type { SharingAdapter } from '@/adapters/sharing';

export function createFakeSharingAdapter(): SharingAdapter {
  return {};
}
