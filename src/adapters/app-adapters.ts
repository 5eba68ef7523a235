import type { BackgroundLocationAdapter } from './background-location';
import type { CameraAdapter } from './camera';
import type { DatePickerAdapter } from './date-picker';
import type { ImagesAdapter } from './images';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { PdfAdapter } from './pdf';
import type { SharingAdapter } from './sharing';
import type { SystemAdapter } from './system';
import type { TilePacksAdapter } from './tile-packs';

/** Every capability that only a phone has. The entry point chooses the implementations. */
export interface AppAdapters {
  backgroundLocation: BackgroundLocationAdapter;
  camera: CameraAdapter;
  datePicker: DatePickerAdapter;
  images: ImagesAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  pdf: PdfAdapter;
  sharing: SharingAdapter;
  system: SystemAdapter;
  tilePacks: TilePacksAdapter;
}
