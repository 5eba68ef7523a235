// SCAFFOLD
export type SystemAdapter = object;
