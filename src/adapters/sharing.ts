// SCAFFOLD
export type SharingAdapter = object;
