import type { AppAdapters } from '@/adapters/app-adapters';

import { createNativeBackgroundLocationAdapter } from './background-location';
import { createNativeCameraAdapter } from './camera';
import { createNativeDatePickerAdapter } from './date-picker';
import { createNativeImagesAdapter } from './images';
import { createNativeLocationAdapter } from './location';
import { createNativeMapAdapter } from './map';
import { createNativePdfAdapter } from './pdf';
import { createNativeSharingAdapter } from './sharing';
import { createNativeSystemAdapter } from './system';
import { createNativeTilePacksAdapter } from './tile-packs';

export function createNativeAdapters(): AppAdapters {
  return {
    backgroundLocation: createNativeBackgroundLocationAdapter(),
    camera: createNativeCameraAdapter(),
    datePicker: createNativeDatePickerAdapter(),
    images: createNativeImagesAdapter(),
    location: createNativeLocationAdapter(),
    map: createNativeMapAdapter(),
    pdf: createNativePdfAdapter(),
    sharing: createNativeSharingAdapter(),
    system: createNativeSystemAdapter(),
    tilePacks: createNativeTilePacksAdapter(),
  };
}
