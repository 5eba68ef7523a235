// SCAFFOLD
export type ImagesAdapter = object;
