import type { PdfMap } from '@/db/schema/pdf-maps';
import { useLocalQuery } from '@/hooks/use-local-query';

/** The saved PDF maps, newest first. */
export function usePdfMaps(): PdfMap[] {
  return useLocalQuery({
    key: ['pdfMaps'],
    tables: ['pdf_maps'],
    read: ({ pdfMaps }) => pdfMaps.list(),
  });
}
