import type { AppAdapters } from '@/adapters/app-adapters';

import { type CoreServices, createCoreServices } from './core-services';
import { createTilePackLibrary, type TilePackLibrary } from './map/tile-pack-library';
import { createPdfMapLibrary, type PdfMapLibrary } from './pdf-maps/pdf-map-library';
import { createPhotoImporter, type PhotoImporter } from './photos/photo-importer';
import { createPositionTracker, type PositionTracker } from './position/position-tracker';
import { createTrackRecorder, type TrackRecorder } from './tracks/track-recorder';

export interface AppServices extends CoreServices {
  pdfMapLibrary: PdfMapLibrary;
  photoImporter: PhotoImporter;
  positionTracker: PositionTracker;
  tilePackLibrary: TilePackLibrary;
  trackRecorder: TrackRecorder;
}

export function addFeatureServices(coreServices: CoreServices): AppServices {
  const pdfMapLibrary = createPdfMapLibrary(coreServices);
  const trackRecorder = createTrackRecorder(coreServices);
  return {
    ...coreServices,
    pdfMapLibrary,
    photoImporter: createPhotoImporter(coreServices),
    positionTracker: createPositionTracker(coreServices),
    tilePackLibrary: createTilePackLibrary(coreServices),
    trackRecorder,
    async start() {
      await coreServices.start();
      pdfMapLibrary.start();
      await trackRecorder.start();
    },
  };
}

/** Creates the services once, outside React, so that screens and background tasks share them. */
export function createAppServices(adapters: AppAdapters): AppServices {
  return addFeatureServices(createCoreServices(adapters));
}
