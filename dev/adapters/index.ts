import type { AppAdapters } from '@/adapters/app-adapters';

import { deviceStore } from '../device-state';
import { createPreviewFetch } from '../fake-api/preview-fetch';
import { openBrowserStorage } from './browser-storage';
import { createFakeCoreAdapters } from './core-adapters';
import { createFakeFeatureAdapters } from './feature-adapters';

export async function createFakeAdapters(): Promise<AppAdapters> {
  const coreAdapters = createFakeCoreAdapters({
    device: deviceStore,
    storage: await openBrowserStorage(),
    // The preview's gateway passes /api on to the server.
    serverUrl: location.origin,
    fetch: createPreviewFetch(deviceStore),
  });
  return { ...coreAdapters, ...createFakeFeatureAdapters() };
}
