import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Pressable } from '@/components/ui/pressable';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { WaypointIcon } from '@/components/waypoints/waypoint-icon';
import { useLanguage } from '@/hooks/use-language';
import type { IconId, LocalizedIcon } from '@/lib/icons/icon-types';
import { searchIcons } from '@/lib/icons/search-icons';

import { getSelectionClass } from './icon-tile-row';

interface IconSearchResultsProps {
  query: string;
  selectedIconId: string | undefined;
  onSelect: (iconId: IconId) => void;
  /** Ends the picker with `iconId`. */
  onChoose: (iconId: IconId) => void;
  onClearQuery: () => void;
}

export function IconSearchResults({
  query,
  selectedIconId,
  onSelect,
  onChoose,
  onClearQuery,
}: IconSearchResultsProps) {
  const { t } = useTranslation(['waypoints', 'icons']);
  const language = useLanguage();
  const results = useMemo(() => searchIcons(query, language), [query, language]);
  const listRef = useRef<FlashListRef<LocalizedIcon>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results]);

  function renderResult({ item: icon }: { item: LocalizedIcon }) {
    const isSelected = icon.id === selectedIconId;
    const origin = `${t(`icons:sets.${icon.set}`)} · ${t(`icons:groups.${icon.group}`)}`;
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${icon.title}, ${origin}`}
        accessibilityHint={icon.meaning}
        onPress={() => onSelect(icon.id)}
        className={`flex-row items-center gap-3 rounded-card border-2 p-1.5 ${getSelectionClass(isSelected)}`}
      >
        <WaypointIcon iconId={icon.id} size={48} />
        <View className="flex-1">
          <Text variant="strong">{icon.title}</Text>
          <Text variant="caption">{origin}</Text>
        </View>
      </Pressable>
    );
  }

  if (results.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <EmptyState
          icon={SearchX}
          title={t('picker.noResults.title', { query: query.trim() })}
          message={t('picker.noResults.message')}
        >
          <Button
            variant="secondary"
            label={t('picker.noResults.useOther')}
            onPress={() => onChoose('sar-other')}
          />
          <Button variant="link" label={t('picker.noResults.browse')} onPress={onClearQuery} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <>
      <View aria-live="polite" className="px-4 pb-1">
        <SectionHeading title={t('picker.resultCount', { count: results.length })} />
      </View>
      <View role="radiogroup" aria-label={t('picker.results')} className="flex-1">
        <FlashList
          // Another language has other results, and FlashList throws on a removed row's layout event.
          key={language}
          ref={listRef}
          data={results}
          renderItem={renderResult}
          keyExtractor={(icon) => icon.id}
          // The best match belongs at the top, wherever the previous one has moved to.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 12 }}
        />
      </View>
    </>
  );
}
