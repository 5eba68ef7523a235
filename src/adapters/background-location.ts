// SCAFFOLD
export type BackgroundLocationAdapter = object;
