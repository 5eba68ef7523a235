import { memo } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { WaypointIcon } from '@/components/waypoints/waypoint-icon';
import { useLanguage } from '@/hooks/use-language';
import { useTextScale } from '@/hooks/use-text-scale';
import { findIcon } from '@/lib/icons/catalog';
import { getIconText } from '@/lib/icons/icon-text';
import type { IconId } from '@/lib/icons/icon-types';

/** Wraps a label in a wide tile before it runs into its neighbor. */
const MAX_LABEL_WIDTH = 86;

interface IconChoiceProps {
  iconId: IconId;
  isSelected: boolean;
  /** Whether a group heading above the tile gives its short label context. */
  isUnderGroupHeading: boolean;
  onSelect: (iconId: IconId) => void;
}

export function getSelectionClass(isSelected: boolean): string {
  return isSelected ? 'border-accent-text bg-accent-soft' : 'border-transparent bg-transparent';
}

const IconChoice = memo(function IconChoice({
  iconId,
  isSelected,
  isUnderGroupHeading,
  onSelect,
}: IconChoiceProps) {
  const { label, title, meaning } = getIconText(iconId, useLanguage());
  const textScale = useTextScale();
  // A label such as "Failed" needs its heading. A humanitarian label is clear alone.
  const needsTitle = !isUnderGroupHeading && findIcon(iconId)?.set === 'sar';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={meaning}
      onPress={() => onSelect(iconId)}
      className={`grow items-center gap-1 rounded-card border-2 py-1.5 ${getSelectionClass(isSelected)}`}
    >
      <WaypointIcon iconId={iconId} size={48} />
      <Text
        variant="caption"
        color="foreground"
        android_hyphenationFrequency="normal"
        className="w-full text-center font-medium text-[0.75rem] leading-[1rem]"
        style={{ maxWidth: MAX_LABEL_WIDTH * textScale }}
      >
        {needsTitle ? title : label}
      </Text>
    </Pressable>
  );
});

interface IconTileRowProps extends Pick<IconChoiceProps, 'isUnderGroupHeading' | 'onSelect'> {
  iconIds: IconId[];
  columnCount: number;
  selectedIconId: string | undefined;
}

/** One row of an icon grid. A short last row keeps the width of the columns. */
export function IconTileRow({ iconIds, columnCount, selectedIconId, ...props }: IconTileRowProps) {
  return (
    <View className="flex-row pb-1">
      {iconIds.map((iconId, columnIndex) => (
        // Keyed by column, so that a recycled row reuses its views.
        <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
          <IconChoice iconId={iconId} isSelected={iconId === selectedIconId} {...props} />
        </View>
      ))}
    </View>
  );
}
