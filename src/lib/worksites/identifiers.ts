import { normalizeDigits } from '@/lib/text';

import { readText } from './answers';
import type { WorksiteForm } from './types';

/** Almost every ID is written like this, and needs none of the slower Unicode folding. */
const asciiIdentifierPattern = /^[A-Za-z0-9]+(?:-[A-Za-z0-9]+)*$/;
const separatorPattern = /[\s\u2010-\u2015\u2212-]+/g;
const invisiblePattern = /[\u00AD\u200B-\u200F\u2060]/g;
const currentFormatPattern = /^(?:.+-)?([a-z]{3}\d{2}-\d{4})$/;
const plainNumberPattern = /^\d+$/;

function foldIdentifier(text: string): string {
  if (asciiIdentifierPattern.test(text)) return text.toLowerCase();
  // Upper case first, so that the dotless i and the sharp s fold as well.
  const foldedText = normalizeDigits(text).normalize('NFKC').toUpperCase().toLowerCase();
  return foldedText
    .replace(invisiblePattern, '')
    .replace(separatorPattern, ' ')
    .trim()
    .replaceAll(' ', '-');
}

/**
 * Returns the text by which forms are matched: trimmed, case-folded, with one kind of dash, and
 * without the sector in front of a current-format ID. A plain number includes `sector`.
 */
export function normalizeWorksiteId(worksiteId: string, sector?: string | null): string {
  const foldedId = foldIdentifier(worksiteId);
  if (plainNumberPattern.test(foldedId)) {
    // A folded ID holds no space, so number 6 of sector C never equals the ID "C-6".
    return `${foldIdentifier(sector ?? '')} ${foldedId}`.trim();
  }
  return currentFormatPattern.exec(foldedId)?.[1] ?? foldedId;
}

export function readNormalizedId(values: WorksiteForm['values']): string {
  return normalizeWorksiteId(readText(values, 'worksiteId') ?? '', readText(values, 'sector'));
}

/** Encodes `text` with lower-case letters, digits, `-` and `_` only; distinct texts stay distinct. */
export function encodeKeyPart(text: string): string {
  return text.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}
