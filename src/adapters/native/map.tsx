// SCAFFOLD
import type { MapAdapter } from '@/adapters/map';

export function createNativeMapAdapter(): MapAdapter {
  return { isAvailable: () => false, MapView: () => null };
}
