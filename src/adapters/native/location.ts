// SCAFFOLD
import type { LocationAdapter } from '@/adapters/location';

export function createNativeLocationAdapter(): LocationAdapter {
  return {};
}
