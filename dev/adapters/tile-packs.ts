// SCAFFOLD
import type { TilePacksAdapter } from '@/adapters/tile-packs';

export function createFakeTilePacksAdapter(): TilePacksAdapter {
  return {};
}
