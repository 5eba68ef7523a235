// SCAFFOLD
import type { PdfAdapter } from '@/adapters/pdf';

export function createFakePdfAdapter(): PdfAdapter {
  return {};
}
