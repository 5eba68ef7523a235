import type { SearchResult } from 'minisearch';

import type { Language } from '@/translations/languages';

import type { LocalizedIcon } from './icon-types';
import {
  getSearchIndex,
  type SearchEntry,
  type SearchField,
  type SearchIndex,
} from './search-index';
import { listTranspositions, splitSearchWords, stripInflection } from './search-words';

const MAX_QUERY_LENGTH = 60;
const MAX_WORD_COUNT = 5;
const MAX_RESULT_COUNT = 48;

/** A shorter word begins too many others to be completed from anything but a label. */
const MIN_PREFIX_LENGTH = 3;
/** A shorter word is one edit away from too many others to be corrected. */
const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 7;

const fieldWeights: Record<SearchField, number> = {
  label: 1,
  englishLabel: 0.95,
  keywords: 0.9,
  group: 0.45,
  meaning: 0.35,
};
const INEXACT_MATCH_WEIGHT = 0.8;
/** A search team means its own symbol when both sets match about equally well. */
const SAR_WEIGHT = 1.15;

/** Corrects `word` only if nothing begins with it, so "boat" never finds "goat". */
function searchWord({ miniSearch, wordsByInitial }: SearchIndex, word: string): SearchResult[] {
  if (word.length < MIN_PREFIX_LENGTH) {
    const labelStarts = { queries: [word], prefix: true, fields: ['label'] };
    return miniSearch.search({ queries: [word, labelStarts] });
  }
  const results = miniSearch.search(stripInflection(word), { prefix: true });
  if (results.length > 0 || word.length < MIN_ONE_EDIT_LENGTH) return results;

  const swappedLetters = { queries: listTranspositions(word), prefix: true };
  const oneEditResults = miniSearch.search({
    queries: [swappedLetters, { queries: [word], fuzzy: 1 }],
  });
  if (oneEditResults.length > 0 || word.length < MIN_TWO_EDIT_LENGTH) return oneEditResults;

  const corrections = wordsByInitial.get(word.charAt(0))?.fuzzyGet(word, 2).keys() ?? [];
  return miniSearch.search({ queries: [...corrections] });
}

/** Returns the weight of the best field in which `result` has `word`. */
function weighMatch(result: SearchResult, word: string): number {
  let bestWeight = 0;
  for (const [term, fields] of Object.entries(result.match)) {
    for (const field of fields as SearchField[]) {
      const weight = fieldWeights[field] * (term === word ? 1 : INEXACT_MATCH_WEIGHT);
      bestWeight = Math.max(bestWeight, weight);
    }
  }
  return bestWeight;
}

/**
 * Returns a score for each matching index of `index.entries`. MiniSearch's own score is not used:
 * it penalizes long fields, and the icons that matter most have the most keywords.
 */
function scoreWords(index: SearchIndex, words: string[]): Map<number, number> {
  const scores = new Map<number, number>();
  const addResults = (word: string, results: SearchResult[], wordCount: number) => {
    // In "person trapped", the word that few icons have decides.
    const rarity = Math.log(1 + index.entries.length / results.length);
    for (const result of results) {
      const score = weighMatch(result, word) * rarity * wordCount;
      scores.set(result.id, (scores.get(result.id) ?? 0) + score);
    }
  };

  for (const word of words) addResults(word, searchWord(index, word), 1);
  if (words.length > 1) {
    // A compound word typed in parts: "land slide".
    const compound = words.join('');
    addResults(compound, index.miniSearch.search(compound), words.length);
  }
  return scores;
}

function rankPhrase({ labelPhrases, keywordPhrases }: SearchEntry, phrase: string): number {
  if (labelPhrases.includes(phrase)) return 3;
  if (keywordPhrases.includes(phrase)) return 2;
  return labelPhrases.some((label) => label.startsWith(phrase)) ? 1 : 0;
}

/**
 * Returns the icons of both sets that match `query`, best first: those that have it as a whole
 * label, as a whole keyword, as the start of a label, then by score, then the shorter label.
 */
export function searchIcons(query: string, language: Language): LocalizedIcon[] {
  const words = splitSearchWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];

  const index = getSearchIndex(language);
  const scores = scoreWords(index, words);
  const phrase = words.join('');
  return index.entries
    .map((entry, entryIndex) => ({
      icon: entry.icon,
      phraseRank: rankPhrase(entry, phrase),
      score: (scores.get(entryIndex) ?? 0) * (entry.icon.set === 'sar' ? SAR_WEIGHT : 1),
    }))
    .filter((match) => match.phraseRank > 0 || match.score > 0)
    .sort(
      (first, second) =>
        second.phraseRank - first.phraseRank ||
        second.score - first.score ||
        first.icon.label.length - second.icon.label.length,
    )
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => match.icon);
}
