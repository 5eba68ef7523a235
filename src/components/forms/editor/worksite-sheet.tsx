import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryBadge } from '@/components/ui/category-badge';
import { EmptyState } from '@/components/ui/empty-state';
import { RecordRow } from '@/components/ui/record-row';
import { SearchableList } from '@/components/ui/searchable-list';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useOwnPosition } from '@/hooks/position/use-position';
import { useLanguage } from '@/hooks/use-language';
import { formatDistanceAndBearing } from '@/lib/coordinates/format-distance';
import { readWorksiteAnswers } from '@/lib/forms/draft-values';
import { createFormSearchText, splitSearchTerms } from '@/lib/forms/search-text';
import { estimateDistanceM } from '@/lib/worksites/distance';
import type { Worksite } from '@/lib/worksites/types';

interface WorksiteListProps {
  worksites: readonly Worksite[];
  onSelect: (worksite: Worksite) => void;
}

function WorksiteList({ worksites, onSelect }: WorksiteListProps) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const ownPosition = useOwnPosition();
  const [query, setQuery] = useState('');
  // The order is fixed when the sheet opens, so that a new fix moves no row under the finger.
  const [origin] = useState(ownPosition);

  const matches = useMemo(() => {
    const terms = splitSearchTerms(query);
    const getDistanceM = ({ position }: Worksite) =>
      origin && position ? estimateDistanceM(origin, position) : Number.MAX_VALUE;
    return worksites
      .filter((worksite) => {
        const searchText = createFormSearchText(readWorksiteAnswers(worksite));
        return terms.every((term) => searchText.includes(term));
      })
      .sort((first, second) => getDistanceM(first) - getDistanceM(second));
  }, [worksites, query, origin]);

  return (
    <SearchableList
      query={query}
      onChangeQuery={setQuery}
      placeholder={t('list.search')}
      items={matches}
      getKey={({ key }) => key}
      onSelect={onSelect}
      renderRow={({ category, worksiteId, address, position }) => (
        <RecordRow
          leading={<CategoryBadge category={category} />}
          title={worksiteId}
          details={[
            address,
            ownPosition && position && formatDistanceAndBearing(ownPosition, position, language),
          ]}
        />
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('worksiteSheet.noMatchTitle')}
          message={t('worksiteSheet.noMatchMessage')}
        />
      }
    />
  );
}

type WorksiteSheetProps = WorksiteListProps & Pick<SheetProps, 'isOpen' | 'onClose' | 'title'>;

/** Chooses one of `worksites`, nearest first. */
export function WorksiteSheet({ worksites, onSelect, ...sheetProps }: WorksiteSheetProps) {
  function selectWorksite(worksite: Worksite) {
    sheetProps.onClose();
    onSelect(worksite);
  }

  return (
    <Sheet isFullHeight {...sheetProps}>
      <WorksiteList worksites={worksites} onSelect={selectWorksite} />
    </Sheet>
  );
}
