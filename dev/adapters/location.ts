// SCAFFOLD
import type { LocationAdapter } from '@/adapters/location';

export function createFakeLocationAdapter(): LocationAdapter {
  return {};
}
