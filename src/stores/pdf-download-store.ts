import { useStore } from 'zustand';

import type { PdfDownloadState } from '@/services/pdf-maps/pdf-map-library';

import { useServices } from './use-services';

export function usePdfDownloadStore<Value>(selector: (state: PdfDownloadState) => Value): Value {
  return useStore(useServices().pdfMapLibrary.store, selector);
}
