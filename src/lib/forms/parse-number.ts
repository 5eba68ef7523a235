import { normalizeDigits } from '@/lib/text';

// 15 digits always fit a double exactly.
const integerPattern = /^[+-]?\d{1,15}$/;
const decimalPattern = /^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)$/;
/** `1,200` is 1200 in London and 1.2 in Paris, and `1.200` the reverse. */
const ambiguousPattern = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

export interface ParseNumberOptions {
  /** Rejects every separator, so that `1,00` is never read as a count of 1. */
  isInteger?: boolean;
}

/**
 * Reads a number with a decimal point or comma, in the digits of any common script. Returns null
 * for anything else, blank text and digit grouping included.
 */
export function parseNumber(text: string, { isInteger }: ParseNumberOptions = {}): number | null {
  const asciiText = normalizeDigits(text).trim();
  const pattern = isInteger ? integerPattern : decimalPattern;
  if (!pattern.test(asciiText) || ambiguousPattern.test(asciiText)) return null;
  // Adding 0 turns -0 into 0.
  return Number(asciiText.replace(',', '.')) + 0;
}

/**
 * Returns the draft value for typed `text`: undefined (unknown) when blank, the number, or the
 * text itself, which stays on screen and fails validation.
 */
export function toNumberAnswer(
  text: string,
  options?: ParseNumberOptions,
): number | string | undefined {
  return text.trim() === '' ? undefined : (parseNumber(text, options) ?? text);
}
