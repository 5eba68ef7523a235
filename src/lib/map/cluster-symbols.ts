export interface ClusterSymbol {
  name: string;
  label: string;
  minimumCount: number;
}

const minimumCounts = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500, 1000];

/**
 * The bundled images that show a cluster's size, in ascending order. Map text needs glyphs from the
 * network, so a count is an image.
 */
export const clusterSymbols: ClusterSymbol[] = minimumCounts.map((minimumCount) => ({
  name: `cluster-${minimumCount}`,
  label: `${minimumCount === 1000 ? '1k' : minimumCount}${minimumCount >= 10 ? '+' : ''}`,
  minimumCount,
}));
