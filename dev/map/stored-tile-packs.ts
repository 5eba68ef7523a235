import type { TilePack } from '@/lib/map/tile-packs';

export const TILE_PACKS_STORAGE_KEY = 'sectormark.dev.tilePacks';

/** The fake's packs survive a reload, as a phone's survive a restart. */
export function readStoredTilePacks(): TilePack[] {
  return JSON.parse(localStorage.getItem(TILE_PACKS_STORAGE_KEY) ?? '[]');
}

/** Replaces the pack with `id`, or removes it when `pack` is null. */
export function writeStoredTilePack(id: string, pack: TilePack | null): void {
  const otherPacks = readStoredTilePacks().filter((storedPack) => storedPack.id !== id);
  localStorage.setItem(
    TILE_PACKS_STORAGE_KEY,
    JSON.stringify(pack ? [...otherPacks, pack] : otherPacks),
  );
}
