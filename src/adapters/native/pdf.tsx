// SCAFFOLD
import type { PdfAdapter } from '@/adapters/pdf';

export function createNativePdfAdapter(): PdfAdapter {
  return {};
}
