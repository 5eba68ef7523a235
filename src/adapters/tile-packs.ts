import type { TilePack, TilePackDefinition } from '@/lib/map/tile-packs';

export interface TilePackDownloadOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Map tiles stored for use offline. Packs belong to the phone, not to an account. */
export interface TilePacksAdapter {
  /** Empty in a build without a Mapbox token. */
  listPacks(): Promise<TilePack[]>;
  /** Starts or resumes a pack. Rejects on a failure or an abort, which leave it incomplete. */
  downloadPack(definition: TilePackDefinition, options: TilePackDownloadOptions): Promise<void>;
  /** Also ends the pack's transfers. */
  deletePack(id: string): Promise<void>;
}
