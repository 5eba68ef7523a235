// SCAFFOLD
import type { MapAdapter } from '@/adapters/map';

export function createFakeMapAdapter(): MapAdapter {
  return { isAvailable: () => false, MapView: () => null };
}
