import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeading } from '@/components/ui/section-heading';
import { useNow } from '@/hooks/use-now';
import { useWorksites } from '@/hooks/use-worksites';
import { MINUTE_MS } from '@/lib/time';
import { worksiteTemplateIds } from '@/lib/worksites/entries';
import { searchWorksites } from '@/lib/worksites/search-worksites';
import { getWorksiteGroup } from '@/lib/worksites/totals';
import type { Worksite } from '@/lib/worksites/types';

import { WorksiteListItem } from './worksite-list-item';
import { WorksiteTotals } from './worksite-totals';

const groups = ['open', 'notWorksite', 'closed'] as const;

type ListRow =
  | { type: 'heading'; key: string; group: (typeof groups)[number]; count: number }
  | { type: 'worksite'; key: string; worksite: Worksite };

function createRows(worksites: Worksite[]): ListRow[] {
  return groups.flatMap((group): ListRow[] => {
    const members = worksites.filter((worksite) => getWorksiteGroup(worksite) === group);
    if (members.length === 0) return [];
    return [
      { type: 'heading', key: `heading:${group}`, group, count: members.length },
      ...members.map((worksite) => ({ type: 'worksite' as const, key: worksite.key, worksite })),
    ];
  });
}

export function WorksiteListScreen() {
  const { t } = useTranslation('worksites');
  const router = useRouter();
  const now = useNow(MINUTE_MS);
  const worksites = useWorksites();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(
    () => createRows(searchWorksites(worksites, deferredQuery)),
    [worksites, deferredQuery],
  );
  const header = <ScreenHeader title={t('title')} />;

  function startTriage() {
    router.navigate({ pathname: '/forms/new', params: { templateId: worksiteTemplateIds.triage } });
  }

  if (worksites.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={Building} title={t('empty.title')} message={t('empty.message')}>
          <Button label={t('empty.action')} onPress={startTriage} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <View className="px-4 pb-2 pt-3">
        <SearchField value={query} onChangeText={setQuery} placeholder={t('search')} />
      </View>
      <FlashList
        data={rows}
        extraData={now}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        // A worksite that moves to the top of the ranking must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={deferredQuery.trim() ? null : <WorksiteTotals worksites={worksites} />}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />
        }
        renderItem={({ item: row }) => (
          <View className="pt-2">
            {row.type === 'heading' ? (
              <SectionHeading title={t(`groups.${row.group}`, { total: row.count })} />
            ) : (
              <WorksiteListItem worksite={row.worksite} now={now} />
            )}
          </View>
        )}
      />
    </Screen>
  );
}
