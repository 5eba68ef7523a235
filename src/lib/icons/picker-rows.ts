import { findIcon, icons } from './catalog';
import type { CatalogIcon, IconGroup, IconId, IconSet } from './icon-types';

export type PickerSection = IconGroup | 'recent';

/** The picker's grid as a flat list, which a list view can virtualize. */
export type PickerRow =
  | { kind: 'heading'; key: string; section: PickerSection }
  | { kind: 'icons'; key: string; section: PickerSection; iconIds: IconId[] };

interface PickerRowOptions {
  set: IconSet;
  /** Shows this group alone, without the recent icons. */
  group: IconGroup | null;
  recentIconIds: readonly string[];
  columnCount: number;
}

/** Returns the groups of `set` in picker order. */
export function listGroups(set: IconSet): IconGroup[] {
  return [...new Set(icons.filter((icon) => icon.set === set).map((icon) => icon.group))];
}

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function buildSectionRows(
  section: PickerSection,
  sectionIcons: CatalogIcon[],
  columnCount: number,
): PickerRow[] {
  if (sectionIcons.length === 0) return [];
  const iconIds = sectionIcons.map((icon) => icon.id);
  return [
    { kind: 'heading', key: section, section },
    ...splitIntoRows(iconIds, columnCount).map((rowIconIds, rowIndex): PickerRow => ({
      kind: 'icons',
      key: `${section}-${rowIndex}`,
      section,
      iconIds: rowIconIds,
    })),
  ];
}

export function buildPickerRows(options: PickerRowOptions): PickerRow[] {
  const { set, group, recentIconIds, columnCount } = options;
  const buildGroupRows = (section: IconGroup) =>
    buildSectionRows(
      section,
      icons.filter((icon) => icon.group === section),
      columnCount,
    );
  if (group) return buildGroupRows(group);

  const recentIcons = recentIconIds.flatMap((id) => findIcon(id) ?? []).slice(0, columnCount);
  return [
    ...buildSectionRows('recent', recentIcons, columnCount),
    ...listGroups(set).flatMap(buildGroupRows),
  ];
}
