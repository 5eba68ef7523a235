// SCAFFOLD
import type { AppAdapters } from '@/adapters/app-adapters';

export interface CoreServices {
  adapters: AppAdapters;
}

export function createCoreServices(adapters: AppAdapters): CoreServices {
  return { adapters };
}
