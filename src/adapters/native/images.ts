// SCAFFOLD
import type { ImagesAdapter } from '@/adapters/images';

export function createNativeImagesAdapter(): ImagesAdapter {
  return {};
}
