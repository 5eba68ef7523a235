import type { AppAdapters } from '@/adapters/app-adapters';

import { createNativeBackgroundLocationAdapter } from './background-location';
import { createNativeBackgroundTaskAdapter } from './background-task';
import { createNativeCameraAdapter } from './camera';
import { createNativeConnectivityAdapter } from './connectivity';
import { createNativeDatabaseAdapter } from './database';
import { createNativeDatePickerAdapter } from './date-picker';
import { createNativeFilesAdapter } from './files';
import { createNativeIdsAdapter } from './ids';
import { createNativeImagesAdapter } from './images';
import { createNativeLifecycleAdapter } from './lifecycle';
import { createNativeLocationAdapter } from './location';
import { createNativeLogAdapter } from './log';
import { createNativeMapAdapter } from './map';
import { createNativeNetworkAdapter } from './network';
import { createNativePdfAdapter } from './pdf';
import { createNativeSecureStorageAdapter } from './secure-storage';
import { createNativeSharingAdapter } from './sharing';
import { createNativeSystemAdapter } from './system';
import { createNativeTilePacksAdapter } from './tile-packs';

export function createNativeAdapters(): AppAdapters {
  return {
    backgroundLocation: createNativeBackgroundLocationAdapter(),
    backgroundTask: createNativeBackgroundTaskAdapter(),
    camera: createNativeCameraAdapter(),
    connectivity: createNativeConnectivityAdapter(),
    database: createNativeDatabaseAdapter(),
    datePicker: createNativeDatePickerAdapter(),
    files: createNativeFilesAdapter(),
    ids: createNativeIdsAdapter(),
    images: createNativeImagesAdapter(),
    lifecycle: createNativeLifecycleAdapter(),
    location: createNativeLocationAdapter(),
    log: createNativeLogAdapter(),
    map: createNativeMapAdapter(),
    network: createNativeNetworkAdapter(),
    pdf: createNativePdfAdapter(),
    secureStorage: createNativeSecureStorageAdapter(),
    sharing: createNativeSharingAdapter(),
    system: createNativeSystemAdapter(),
    tilePacks: createNativeTilePacksAdapter(),
  };
}
