import type { BackgroundLocationAdapter } from './background-location';
import type { BackgroundTaskAdapter } from './background-task';
import type { CameraAdapter } from './camera';
import type { ConnectivityAdapter } from './connectivity';
import type { DatabaseAdapter } from './database';
import type { DatePickerAdapter } from './date-picker';
import type { FilesAdapter } from './files';
import type { IdsAdapter } from './ids';
import type { ImagesAdapter } from './images';
import type { LifecycleAdapter } from './lifecycle';
import type { LocationAdapter } from './location';
import type { LogAdapter } from './log';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { PdfAdapter } from './pdf';
import type { SecureStorageAdapter } from './secure-storage';
import type { SharingAdapter } from './sharing';
import type { SystemAdapter } from './system';
import type { TilePacksAdapter } from './tile-packs';

/** What storing and syncing records needs. None of these renders a view. */
export interface CoreAdapters {
  backgroundTask: BackgroundTaskAdapter;
  connectivity: ConnectivityAdapter;
  database: DatabaseAdapter;
  files: FilesAdapter;
  ids: IdsAdapter;
  lifecycle: LifecycleAdapter;
  log: LogAdapter;
  network: NetworkAdapter;
  secureStorage: SecureStorageAdapter;
}

/** Every capability that only a phone has. The entry point chooses the implementations. */
export interface AppAdapters extends CoreAdapters {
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
