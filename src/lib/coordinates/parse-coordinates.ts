import { normalizeDigits } from '@/lib/text';

import type { Coordinates } from './coordinates';
import { extractLinkCoordinates } from './extract-link-coordinates';
import { parseAnglePair } from './parse-angle-pair';
import { parseMgrs, parseUtm } from './parse-grid-reference';

/** Long enough for a map link. */
export const MAXIMUM_COORDINATE_INPUT_LENGTH = 2000;
const MAXIMUM_NOTATION_LENGTH = 120;

/** Reduces what keyboards, chat apps and word processors produce to upper-case ASCII and `°`. */
function normalizeNotation(text: string): string {
  const asciiMarks = text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`ʹʼ]/g, "'")
    .replace(/[″”“ʺ]|''/g, '"')
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[،、]/g, ',')
    .replace(/٫/g, '.')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '');
  return normalizeDigits(asciiMarks.normalize('NFKC'))
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/\(?± ?[\d.,]+ ?K?M\)? ?$/, '')
    .replace(/^ ?(?:GPS|MGRS|USNG|UTM|WGS ?84)\b[ :]*/, '')
    .replace(/^[ ([{]+|[ )\]}.]+$/g, '');
}

/**
 * Parses a position that was typed or pasted: decimal degrees, DDM, DMS, UTM, MGRS, or a map link
 * that holds coordinates. Latitude comes first unless letters or labels say otherwise. Returns null
 * for text that is invalid, incomplete, out of range or ambiguous.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAXIMUM_COORDINATE_INPUT_LENGTH) return null;
  const notation = normalizeNotation(extractLinkCoordinates(text) ?? text);
  if (notation.length > MAXIMUM_NOTATION_LENGTH) return null;
  return parseMgrs(notation) ?? parseUtm(notation) ?? parseAnglePair(notation);
}
