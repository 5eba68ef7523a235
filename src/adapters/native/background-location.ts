// SCAFFOLD
import type { BackgroundLocationAdapter } from '@/adapters/background-location';

export function createNativeBackgroundLocationAdapter(): BackgroundLocationAdapter {
  return {};
}
