// SCAFFOLD
export type TilePacksAdapter = object;
