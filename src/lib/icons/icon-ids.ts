import englishText from '@/translations/en/icons.json';

import type { IconId } from './icon-types';

export const iconIds = Object.keys(englishText.catalog) as readonly IconId[];

/** Icons that mark a person who is, or may be, alive and waiting for help. */
export const liveVictimIconIds: readonly IconId[] = [
  'sar-victim-detected',
  'sar-victim-confirmed',
  'ocha-injured',
  'ocha-missing',
];

const knownIconIds = new Set<string>(iconIds);

/** A record from a newer build may hold an id that this one does not know. */
export function isKnownIcon(iconId: string): iconId is IconId {
  return knownIconIds.has(iconId);
}

export function isLiveVictimIcon(iconId: string): boolean {
  return liveVictimIconIds.some((liveVictimIconId) => liveVictimIconId === iconId);
}
