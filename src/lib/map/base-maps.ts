export const baseMaps = ['street', 'satellite'] as const;

export type BaseMap = (typeof baseMaps)[number];
