import { foldText } from '@/lib/text';

/** True when every word of `search` occurs in one of `texts`, whatever its case and accents. */
export function matchesSearch(texts: (string | null)[], search: string): boolean {
  if (search === '') return true;
  const searchableText = foldText(texts.join('\n'));
  return foldText(search)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
}
