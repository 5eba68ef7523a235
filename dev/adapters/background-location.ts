// SCAFFOLD
import type { BackgroundLocationAdapter } from '@/adapters/background-location';

export function createFakeBackgroundLocationAdapter(): BackgroundLocationAdapter {
  return {};
}
