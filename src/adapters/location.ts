// SCAFFOLD
export type LocationAdapter = object;
