import { useTranslation } from 'react-i18next';

import type { MarkingContent } from '@/lib/markings/types';

/** What a marking tells the next team, in the reader's language: `Searched · 2 live · 1 dead`. */
export function useMarkingMeaning(content: MarkingContent): string {
  const { t } = useTranslation(['markings', 'common']);

  const describeCounts = (live: number | null | undefined, dead: number | null | undefined) => [
    typeof live === 'number' && t('meaning.live', { count: live }),
    typeof dead === 'number' && t('meaning.dead', { count: dead }),
  ];

  function listParts(): (string | false | null | undefined)[] {
    switch (content.kind) {
      case 'search':
        if (!content.timeOut) return [t('meaning.inside')];
        return [
          t(content.complete ? 'meaning.searched' : 'meaning.partlySearched'),
          ...describeCounts(content.liveCount, content.deadCount),
        ];
      case 'worksite':
        return [
          t(`common:category.${content.triageCategory ?? 'unknown'}`),
          content.isNoFurtherWork && t('meaning.noFurtherWork'),
        ];
      case 'victim':
        return content.liveCounts.length + content.deadCounts.length === 0
          ? [t('meaning.possibleVictim')]
          : describeCounts(content.liveCounts.at(-1), content.deadCounts.at(-1));
      case 'clearance':
        return [t(`meaning.cleared${content.letter}`)];
    }
  }

  return listParts().filter(Boolean).join(' · ');
}
