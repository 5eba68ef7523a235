import type { TFunction } from 'i18next';

import { joinDetails } from '@/lib/text';

import type { MarkingContent } from './types';

type Translate = TFunction<'markings'>;
type SummaryPart = string | false | null | undefined;

function describeCount(
  name: 'live' | 'dead',
  count: number | null | undefined,
  t: Translate,
): string {
  return typeof count === 'number' ? t(`meaning.${name}`, { count }) : t(`meaning.${name}Unknown`);
}

function listParts(marking: MarkingContent, t: Translate): SummaryPart[] {
  switch (marking.kind) {
    case 'search':
      if (!marking.timeOut) return [t('meaning.inside')];
      return [
        t(marking.complete ? 'meaning.searched' : 'meaning.partlySearched'),
        describeCount('live', marking.liveCount, t),
        describeCount('dead', marking.deadCount, t),
      ];
    case 'worksite': {
      const { triageCategory: category, asrRows } = marking;
      const level = Math.max(0, ...asrRows.map(({ asrLevel }) => asrLevel));
      return [
        category && category !== 'none' && t('meaning.category', { category }),
        level > 0 && t('meaning.asrLevel', { level }),
        marking.isNoFurtherWork && t('meaning.noFurtherWork'),
      ];
    }
    case 'victim': {
      const [liveCount, deadCount] = [marking.liveCounts.at(-1), marking.deadCounts.at(-1)];
      if (liveCount === undefined && deadCount === undefined) return [t('meaning.possibleVictim')];
      return [
        liveCount !== undefined && describeCount('live', liveCount, t),
        deadCount !== undefined && describeCount('dead', deadCount, t),
      ];
    }
    case 'clearance':
      return [t(`meaning.cleared${marking.letter}`)];
  }
}

/** What a marking tells the next team, in the reader's language: `Searched · 2 live · 1 dead`. */
export function summarizeMarking(marking: MarkingContent, t: Translate): string {
  return joinDetails(...listParts(marking, t));
}
