import type { AppAdapters, CoreAdapters } from '@/adapters/app-adapters';

import { createFakeBackgroundLocationAdapter } from './background-location';
import { createFakeCameraAdapter } from './camera';
import { createFakeDatePickerAdapter } from './date-picker';
import { createFakeImagesAdapter } from './images';
import { createFakeLocationAdapter } from './location';
import { createFakeMapAdapter } from './map';
import { createFakePdfAdapter } from './pdf';
import { createFakeSharingAdapter } from './sharing';
import { createFakeSystemAdapter } from './system';
import { createFakeTilePacksAdapter } from './tile-packs';

export function createFakeFeatureAdapters(): Omit<AppAdapters, keyof CoreAdapters> {
  return {
    backgroundLocation: createFakeBackgroundLocationAdapter(),
    camera: createFakeCameraAdapter(),
    datePicker: createFakeDatePickerAdapter(),
    images: createFakeImagesAdapter(),
    location: createFakeLocationAdapter(),
    map: createFakeMapAdapter(),
    pdf: createFakePdfAdapter(),
    sharing: createFakeSharingAdapter(),
    system: createFakeSystemAdapter(),
    tilePacks: createFakeTilePacksAdapter(),
  };
}
