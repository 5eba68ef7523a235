// SCAFFOLD
import type { CoreServices } from '@/services/core-services';

export type PdfMapLibrary = object;

export function createPdfMapLibrary(_services: CoreServices): PdfMapLibrary {
  return {};
}
