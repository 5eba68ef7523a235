// SCAFFOLD
import type { TilePacksAdapter } from '@/adapters/tile-packs';

export function createNativeTilePacksAdapter(): TilePacksAdapter {
  return {};
}
