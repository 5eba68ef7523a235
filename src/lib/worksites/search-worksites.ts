import { foldText } from '@/lib/text';

import { normalizeWorksiteId } from './identifiers';
import type { Worksite } from './types';

/** Keeps the worksites whose ID, sector, address or team holds every word of `query`, in rank order. */
export function searchWorksites<Site extends Worksite>(worksites: Site[], query: string): Site[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return worksites;
  const normalizedQuery = normalizeWorksiteId(query);
  return worksites.filter(({ normalizedId, worksiteId, sector, address, teamOnSite }) => {
    if (normalizedQuery !== '' && normalizedId === normalizedQuery) return true;
    const searchText = foldText([worksiteId, sector, address, teamOnSite].join(' '));
    return words.every((word) => searchText.includes(word));
  });
}
