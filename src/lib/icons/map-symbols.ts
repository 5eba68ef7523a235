import { isKnownIcon } from './icon-ids';

/** A symbol's name is its file name in assets/symbols, and its image name in a map style. */
export const genericPinSymbolName = 'pin';
export const formSymbolName = 'form';

/** The side of a symbol at `icon-size` 1, in points. */
export const SYMBOL_SIZE_PT = 40;
/** Pixels per point in the files of assets/symbols. */
export const SYMBOL_PIXEL_RATIO = 3;

export function getWaypointSymbolName(iconId: string): string {
  return isKnownIcon(iconId) ? iconId : genericPinSymbolName;
}

/** Any `category` but A to D gets the square of a worksite without a category. */
export function getTriageSymbolName(category: string | null | undefined): string {
  return category && /^[A-D]$/.test(category) ? `triage-${category.toLowerCase()}` : 'triage-none';
}
