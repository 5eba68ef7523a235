import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SectionHeading } from '@/components/ui/section-heading';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useIconColumns } from '@/hooks/waypoints/use-icon-columns';
import { findIcon } from '@/lib/icons/catalog';
import type { IconGroup, IconId, IconSet } from '@/lib/icons/icon-types';
import { buildPickerRows, listGroups, type PickerRow } from '@/lib/icons/picker-rows';

import { IconTileRow } from './icon-tile-row';

const GRID_PADDING = 16;
const iconSets: IconSet[] = ['sar', 'humanitarian'];

interface GroupChipsProps {
  group: IconGroup | null;
  onChange: (group: IconGroup | null) => void;
}

/** Narrows the humanitarian set, which is many screens long, to one family. */
function GroupChips({ group, onChange }: GroupChipsProps) {
  const { t } = useTranslation(['waypoints', 'icons']);
  return (
    <View>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-1 pt-2"
      >
        {[null, ...listGroups('humanitarian')].map((option) => (
          <Chip
            key={option}
            role="tab"
            label={option ? t(`icons:groups.${option}`) : t('picker.allGroups')}
            isSelected={option === group}
            onPress={() => onChange(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface IconBrowserProps {
  selectedIconId: string | undefined;
  recentIconIds: readonly string[];
  onSelect: (iconId: IconId) => void;
}

export function IconBrowser({ selectedIconId, recentIconIds, onSelect }: IconBrowserProps) {
  const { t } = useTranslation(['waypoints', 'icons']);
  const columnCount = useIconColumns(GRID_PADDING);
  const [set, setSet] = useState(findIcon(selectedIconId ?? '')?.set ?? 'sar');
  const [humanitarianGroup, setHumanitarianGroup] = useState<IconGroup | null>(null);
  const group = set === 'humanitarian' ? humanitarianGroup : null;
  const rows = useMemo(
    () => buildPickerRows({ set, group, recentIconIds, columnCount }),
    [set, group, recentIconIds, columnCount],
  );

  function renderRow({ item: row }: { item: PickerRow }) {
    return row.kind === 'heading' ? (
      <SectionHeading
        title={row.section === 'recent' ? t('picker.recent') : t(`icons:groups.${row.section}`)}
        className="pb-2 pt-3"
      />
    ) : (
      <IconTileRow
        iconIds={row.iconIds}
        columnCount={columnCount}
        selectedIconId={selectedIconId}
        isUnderGroupHeading={row.section !== 'recent'}
        onSelect={onSelect}
      />
    );
  }

  return (
    <>
      <View className="px-4">
        <SegmentedControl
          options={iconSets.map((value) => ({ value, label: t(`icons:sets.${value}`) }))}
          value={set}
          onChange={setSet}
        />
      </View>
      {set === 'humanitarian' ? <GroupChips group={group} onChange={setHumanitarianGroup} /> : null}
      <View role="radiogroup" aria-label={t(`icons:sets.${set}`)} className="flex-1">
        <FlashList
          // Another set or group starts at the top. Another column count changes the row count,
          // and FlashList throws on a late layout event of a row that is gone.
          key={`${set}-${group}-${columnCount}`}
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.kind}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: 12 }}
        />
      </View>
    </>
  );
}
