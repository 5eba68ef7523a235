// SCAFFOLD
import type { ImagesAdapter } from '@/adapters/images';

export function createFakeImagesAdapter(): ImagesAdapter {
  return {};
}
