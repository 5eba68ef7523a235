// SCAFFOLD
export type MapAdapter = object;
