import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { useIconColumns } from '@/hooks/waypoints/use-icon-columns';
import { useRecentIconIds } from '@/hooks/waypoints/use-waypoints';
import { splitIntoRows } from '@/lib/icons/picker-rows';
import { listQuickIconIds } from '@/lib/icons/recent-icons';

import { IconMeaning } from './icon-meaning';
import { IconPickerSheet } from './icon-picker-sheet';
import { IconTileRow } from './icon-tile-row';

/** The screen's and the card's padding, less the grid's negative margin. */
const GRID_PADDING = 20;
const ROW_COUNT = 2;
const MAX_QUICK_ICON_COUNT = 8;

interface IconFieldProps {
  value: string | undefined;
  onChange: (iconId: string) => void;
  error?: string;
}

/** Offers common and recent icons in place, and all the others in the picker. */
export function IconField({ value, onChange, error }: IconFieldProps) {
  const { t } = useTranslation('waypoints');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentIconIds = useRecentIconIds();
  const columnCount = useIconColumns(GRID_PADDING);
  const iconCount = Math.min(MAX_QUICK_ICON_COUNT, columnCount * ROW_COUNT);
  const rows = splitIntoRows(listQuickIconIds(recentIconIds, iconCount), columnCount);

  return (
    <View className="gap-2">
      <Field label={t('editor.icon')} isRequired error={error}>
        <View role="radiogroup" aria-label={t('editor.icon')} className="-mx-2 -mb-1">
          {rows.map((iconIds, rowIndex) => (
            <IconTileRow
              key={rowIndex}
              iconIds={iconIds}
              columnCount={columnCount}
              selectedIconId={value}
              isUnderGroupHeading={false}
              onSelect={onChange}
            />
          ))}
        </View>
      </Field>
      <Button
        variant="secondary"
        icon={LayoutGrid}
        label={t('editor.allIcons')}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-12"
      />
      {value ? (
        <View className="rounded-card bg-inset p-2">
          <IconMeaning iconId={value} />
        </View>
      ) : null}
      <IconPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        initialIconId={value}
        recentIconIds={recentIconIds}
        onChoose={onChange}
      />
    </View>
  );
}
