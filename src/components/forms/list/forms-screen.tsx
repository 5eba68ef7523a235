import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Fab, FAB_CLEARANCE } from '@/components/ui/fab';
import { HeaderAction } from '@/components/ui/header-action';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { type FormFilter, formStages } from '@/db/repositories/forms';
import { useFormList } from '@/hooks/forms/use-form-list';
import { useLanguage } from '@/hooks/use-language';
import { getLatestTemplate } from '@/lib/forms/template-registry';

import { FilterSheet } from './filter-sheet';
import { FormList } from './form-list';

interface FilterProps {
  filter: FormFilter;
  onChange: (changes: FormFilter) => void;
}

const clearedFilter: FormFilter = { query: '', templateId: undefined, isOwnOnly: false };

function ActiveFilters({ filter: { templateId, isOwnOnly }, onChange }: FilterProps) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const templateName = templateId && getLatestTemplate(templateId)?.name[language];
  if (!templateName && !isOwnOnly) return null;

  const renderChip = (label: string, changes: FormFilter) => (
    <Chip
      isSelected
      label={label}
      trailing={<Icon as={X} size={16} color="onSelected" />}
      onPress={() => onChange(changes)}
    />
  );
  return (
    <View className="flex-row flex-wrap gap-2">
      {templateName ? renderChip(templateName, { templateId: undefined }) : null}
      {isOwnOnly ? renderChip(t('filter.onlyMine'), { isOwnOnly: false }) : null}
    </View>
  );
}

function EmptyFormList({ filter, onChange }: FilterProps) {
  const { t } = useTranslation('forms');
  const { stage = 'all', query, templateId, isOwnOnly } = filter;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: FAB_CLEARANCE }}
    >
      {query || templateId || isOwnOnly ? (
        <EmptyState
          icon={SearchX}
          title={t('list.noMatch.title')}
          message={t('list.noMatch.message')}
        >
          <Button
            variant="secondary"
            label={t('filter.clear')}
            onPress={() => onChange(clearedFilter)}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={ClipboardList}
          title={t(`list.empty.${stage}.title`)}
          message={t(`list.empty.${stage}.message`)}
        />
      )}
    </ScrollView>
  );
}

export function FormsScreen() {
  const { t } = useTranslation('forms');
  const router = useRouter();
  const [filter, setFilter] = useState(clearedFilter);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const list = useFormList(filter);
  const changeFilter = (changes: FormFilter) =>
    setFilter((current) => ({ ...current, ...changes }));

  const header = (
    <ScreenHeader
      isTab
      title={t('title')}
      actions={
        <>
          <HeaderAction
            icon={Building}
            label={t('list.worksites')}
            onPress={() => router.navigate('/worksites')}
          />
          <IconButton
            icon={SlidersHorizontal}
            label={t('filter.title')}
            onPress={() => setIsFilterOpen(true)}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <View className="gap-2.5 px-4 pb-2.5 pt-3">
        <SearchField
          value={filter.query ?? ''}
          onChangeText={(query) => changeFilter({ query })}
          placeholder={t('list.search')}
        />
        <SegmentedControl
          options={formStages.map((stage) => ({
            value: stage,
            label: `${t(`list.stages.${stage}`)} ${list.counts[stage]}`,
          }))}
          value={filter.stage ?? 'all'}
          onChange={(stage) => changeFilter({ stage })}
        />
        <ActiveFilters filter={filter} onChange={changeFilter} />
      </View>
      {/* The key returns the list to its top when the filter changes. */}
      <FormList
        key={JSON.stringify(filter)}
        list={list}
        emptyState={<EmptyFormList filter={filter} onChange={changeFilter} />}
      />
      <Fab label={t('chooser.title')} onPress={() => router.navigate('/forms/new')} />
      <FilterSheet
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        filter={filter}
        onChange={changeFilter}
      />
    </Screen>
  );
}
