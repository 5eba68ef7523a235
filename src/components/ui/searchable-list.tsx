import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from './pressable';
import { SearchField } from './search-field';

interface SearchableListProps<Item> {
  query: string;
  onChangeQuery: (query: string) => void;
  placeholder: string;
  /** The items that match `query`. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  onSelect: (item: Item) => void;
}

/** The content of a full-height `Sheet` that chooses one record. */
export function SearchableList<Item>(props: SearchableListProps<Item>) {
  const { query, onChangeQuery, placeholder, items, getKey, renderRow, emptyState, onSelect } =
    props;
  return (
    <>
      <View className="px-4 pb-2 pt-1">
        <SearchField value={query} onChangeText={onChangeQuery} placeholder={placeholder} />
      </View>
      <FlashList
        data={items}
        keyExtractor={getKey}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <Pressable onPress={() => onSelect(item)} className="mx-4 border-b border-border py-3">
            {renderRow(item)}
          </Pressable>
        )}
      />
    </>
  );
}
