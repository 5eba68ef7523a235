import MiniSearch from 'minisearch';
import SearchableMap from 'minisearch/SearchableMap';

import type { Language } from '@/translations/languages';

import { icons } from './catalog';
import { getGroupLabel, getIconKeywords, getIconText, localizeIcon } from './icon-text';
import type { CatalogIcon, LocalizedIcon } from './icon-types';
import { splitSearchWords } from './search-words';

const searchFields = ['label', 'englishLabel', 'keywords', 'group', 'meaning'] as const;

export type SearchField = (typeof searchFields)[number];

/** `id` is the icon's index in the catalogue. */
type IconDocument = { id: number } & Record<SearchField, string>;

export interface SearchEntry {
  icon: LocalizedIcon;
  /** Whole labels and keywords without their spaces, to recognize a query that is one of them. */
  labelPhrases: string[];
  keywordPhrases: string[];
}

export interface SearchIndex {
  miniSearch: MiniSearch<IconDocument>;
  /** In catalogue order; shorter than the catalogue while the index is being built. */
  entries: SearchEntry[];
  /** The words of labels and keywords by first letter, which keeps a two-edit search small. */
  wordsByInitial: Map<string, SearchableMap<true>>;
}

/** Few enough to index within one frame on a phone. */
const ICONS_PER_STEP = 12;

const indexes = new Map<Language, SearchIndex>();

function toPhrase(text: string): string {
  return splitSearchWords(text).join('');
}

function addIcon(index: SearchIndex, icon: CatalogIcon, language: Language): void {
  const localizedIcon = localizeIcon(icon, language);
  const englishText = getIconText(icon.id, 'en');
  const searchLanguages = [...new Set<Language>([language, 'en'])];
  const keywords = searchLanguages.flatMap((each) => getIconKeywords(icon.id, each));
  const labels = [localizedIcon.label, localizedIcon.title, englishText.label, englishText.title];

  index.miniSearch.add({
    id: index.entries.length,
    label: localizedIcon.label,
    englishLabel: language === 'en' ? '' : englishText.label,
    keywords: keywords.join(' '),
    group: searchLanguages.map((each) => getGroupLabel(icon.group, each)).join(' '),
    meaning: localizedIcon.meaning,
  });
  for (const word of splitSearchWords([...labels, ...keywords].join(' '))) {
    const words = index.wordsByInitial.get(word.charAt(0)) ?? new SearchableMap<true>();
    index.wordsByInitial.set(word.charAt(0), words.set(word, true));
  }
  index.entries.push({
    icon: localizedIcon,
    labelPhrases: [...new Set(labels)].map(toPhrase),
    keywordPhrases: keywords.map(toPhrase),
  });
}

function extendIndex(language: Language, iconCount: number): SearchIndex {
  const index = indexes.get(language) ?? {
    miniSearch: new MiniSearch<IconDocument>({
      fields: [...searchFields],
      tokenize: (text) => [...new Set(splitSearchWords(text))],
      processTerm: (word) => word,
      // Queries arrive as words that are already normalized.
      searchOptions: { tokenize: (word) => [word] },
    }),
    entries: [],
    wordsByInitial: new Map(),
  };
  indexes.set(language, index);
  const start = index.entries.length;
  icons.slice(start, start + iconCount).forEach((icon) => addIcon(index, icon, language));
  return index;
}

/**
 * Indexes the next few icons, and returns whether the index is complete. A screen calls this
 * between frames, so that the first keystroke does not wait for the whole index.
 */
export function advanceSearchIndex(language: Language): boolean {
  return extendIndex(language, ICONS_PER_STEP).entries.length === icons.length;
}

/** Returns the complete index, after building what `advanceSearchIndex` has not. */
export function getSearchIndex(language: Language): SearchIndex {
  return extendIndex(language, icons.length);
}
