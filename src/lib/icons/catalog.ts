import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';

import type { Drawing } from '@/lib/drawing';

import { placesGlyphs } from './humanitarian/places';
import { reliefGlyphs } from './humanitarian/relief';
import { situationGlyphs } from './humanitarian/situation';
import { isLiveVictimIcon } from './icon-ids';
import type { CatalogIcon, IconGroup, IconId } from './icon-types';
import { sarSymbols } from './sar-symbols';
import {
  createCenteredCircle,
  createCenteredGlyph,
  createPath,
  createSymbol,
  white,
} from './symbol-shapes';

const humanitarianBlue = '#0369A1';
const pinSlate = '#475569';

const humanitarianGlyphs = { ...situationGlyphs, ...placesGlyphs, ...reliefGlyphs };

/** In picker order: what a search team marks most often comes first. */
const humanitarianGroups: (keyof typeof humanitarianGlyphs)[] = [
  'damage',
  'physicalBarriers',
  'population',
  'disasters',
  'logistics',
  'infrastructure',
  'health',
  'waterSanitation',
  'camp',
  'security',
  'lockdown',
  'reliefItems',
  'telecommunications',
  'clusters',
  'development',
  'otherSectors',
];

function createHumanitarianSymbol(glyph: IconDefinition): Drawing {
  return createSymbol(
    createCenteredCircle(21, { fill: humanitarianBlue, stroke: white, strokeWidth: 1.5 }),
    createCenteredGlyph(glyph, 34, white),
  );
}

const sarIcons = Object.entries(sarSymbols).flatMap(([group, drawings]) =>
  Object.entries(drawings).map(([id, drawing]): CatalogIcon => ({
    id: id as IconId,
    set: 'sar',
    group: group as IconGroup,
    drawing,
  })),
);

const humanitarianIcons = humanitarianGroups.flatMap((group) =>
  Object.entries(humanitarianGlyphs[group]).map(([id, glyph]): CatalogIcon => ({
    id: id as IconId,
    set: 'humanitarian',
    group,
    drawing: createHumanitarianSymbol(glyph),
  })),
);

/** Every icon, in picker order. */
export const icons: readonly CatalogIcon[] = [...sarIcons, ...humanitarianIcons];

const iconsById = new Map<string, CatalogIcon>(icons.map((icon) => [icon.id, icon]));

/** Drawn for an id that a newer build wrote. */
export const genericPin: Drawing = createSymbol(
  createPath('M24 45C14 33 9 26 9 18a15 15 0 0 1 30 0c0 8-5 15-15 27Z', {
    fill: pinSlate,
    stroke: white,
    strokeWidth: 2,
  }),
  { kind: 'circle', cx: 24, cy: 18, r: 5.5, fill: white },
);

/** Returns undefined for an id that this build does not know. */
export function findIcon(iconId: string): CatalogIcon | undefined {
  return iconsById.get(iconId);
}

/** Returns what any stored `iconId` looks like and means; an unknown id gets the generic pin. */
export function getIcon(iconId: string): { id: string; drawing: Drawing; isLiveVictim: boolean } {
  return {
    id: iconId,
    drawing: findIcon(iconId)?.drawing ?? genericPin,
    isLiveVictim: isLiveVictimIcon(iconId),
  };
}
