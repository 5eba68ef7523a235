import { isKnownIcon } from './icon-ids';
import type { IconId } from './icon-types';

const MAX_RECENT_COUNT = 12;

/** These never move, so that a gloved hand finds them without reading. */
const fixedIconIds: IconId[] = [
  'sar-victim-confirmed',
  'sar-victim-detected',
  'sar-hazardous-material',
  'sar-route-blocked',
];

/** These give way to recent icons. */
const commonIconIds: IconId[] = [
  'sar-human-remains',
  'sar-failed',
  'sar-destroyed',
  'sar-fire',
  'sar-rescued',
];

/** Returns `recentIconIds` with `iconId` first. */
export function addRecentIcon(recentIconIds: readonly string[], iconId: string): string[] {
  return [...new Set([iconId, ...recentIconIds])].slice(0, MAX_RECENT_COUNT);
}

/** Returns the icons that the waypoint editor offers without the picker. */
export function listQuickIconIds(recentIconIds: readonly string[], iconCount: number): IconId[] {
  const iconIds = [...fixedIconIds, ...recentIconIds.filter(isKnownIcon), ...commonIconIds];
  return [...new Set(iconIds)].slice(0, iconCount);
}
