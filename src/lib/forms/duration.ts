import { isNumber } from './answer-checks';
import { parseNumber } from './parse-number';

export interface DurationTexts {
  hours: string;
  minutes: string;
}

const MINUTES_PER_HOUR = 60;
const TEXT_SEPARATOR = '\n';

function parsePart(text: string): number | null {
  const count = text.trim() === '' ? 0 : parseNumber(text, { isInteger: true });
  return count !== null && count >= 0 ? count : null;
}

/** Like `toNumberAnswer`: undefined when blank, the total minutes, or the unreadable text. */
export function toDurationAnswer(texts: DurationTexts): number | string | undefined {
  if (`${texts.hours}${texts.minutes}`.trim() === '') return undefined;
  const hours = parsePart(texts.hours);
  const minutes = parsePart(texts.minutes);
  return hours === null || minutes === null
    ? texts.hours + TEXT_SEPARATOR + texts.minutes
    : hours * MINUTES_PER_HOUR + minutes;
}

/** The inverse of `toDurationAnswer`. */
export function toDurationTexts(answer: unknown): DurationTexts {
  if (isNumber(answer)) {
    const hours = Math.floor(answer / MINUTES_PER_HOUR);
    return { hours: String(hours), minutes: String(answer % MINUTES_PER_HOUR) };
  }
  const [hours = '', minutes = ''] = typeof answer === 'string' ? answer.split(TEXT_SEPARATOR) : [];
  return { hours, minutes };
}
