// SCAFFOLD
import type { CoreServices } from '@/services/core-services';

export type PhotoImporter = object;

export function createPhotoImporter(_services: CoreServices): PhotoImporter {
  return {};
}
