import * as z from 'zod/mini';

import { parseNumber } from './parse-number';

export const MAX_TEAM_ID_LENGTH = 20;
const MAX_WORKSITE_NUMBER = 9999;

function parseWorksiteNumber(text: string): number | null {
  const number = parseNumber(text, { isInteger: true });
  return number !== null && number >= 1 && number <= MAX_WORKSITE_NUMBER ? number : null;
}

const textsSchema = z.object({
  teamIdLabel: z.string().check(z.trim(), z.minLength(1, 'teamIdRequired')),
  first: z.string().check(z.trim()),
  last: z.string().check(z.trim()),
});

/** The Team ID and an optional range of worksite numbers. Messages are keys of `teamIdPrompt`. */
export const teamSettingsSchema = z.pipe(
  textsSchema,
  z.transform(({ teamIdLabel, ...texts }, context) => {
    const addIssue = (path: 'first' | 'last', message: string) =>
      context.issues.push({ code: 'custom', path: [path], message, input: texts[path] });
    const first = parseWorksiteNumber(texts.first);
    const last = parseWorksiteNumber(texts.last);

    if (texts.first || texts.last) {
      if (first === null) addIssue('first', 'numberOutOfRange');
      if (last === null) addIssue('last', 'numberOutOfRange');
      if (first !== null && last !== null && last < first) addIssue('last', 'lastBeforeFirst');
    }
    const worksiteNumberRange = first !== null && last !== null ? { first, last } : null;
    return { teamIdLabel, worksiteNumberRange };
  }),
);

export type TeamSettingsError = 'teamIdRequired' | 'numberOutOfRange' | 'lastBeforeFirst';
