import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';

import type { Drawing } from '@/lib/drawing';
import type iconText from '@/translations/en/icons.json';

/** Records store this id, so an id is never renamed or reused. */
export type IconId = keyof typeof iconText.catalog;
export type IconGroup = keyof typeof iconText.groups;
export type IconSet = keyof typeof iconText.sets;

export interface CatalogIcon {
  id: IconId;
  set: IconSet;
  group: IconGroup;
  drawing: Drawing;
}

export interface LocalizedIcon extends CatalogIcon {
  label: string;
  /** The label where no group heading gives it context: "Structure failed" for "Failed". */
  title: string;
  meaning: string;
}

export type GlyphsByGroup = Partial<Record<IconGroup, Partial<Record<IconId, IconDefinition>>>>;
export type DrawingsByGroup = Partial<Record<IconGroup, Partial<Record<IconId, Drawing>>>>;
