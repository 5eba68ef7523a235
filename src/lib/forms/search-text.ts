import { foldText } from '@/lib/text';

import { readRows } from './answer-checks';
import type { FormValues } from './template';

const searchedKeys = ['worksiteId', 'sector', 'address', 'cityOrRegion', 'teamIdLabel'];

function normalizeSearchText(text: string): string {
  return foldText(text).replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Returns the text that the Forms list searches. It holds no sensitive answer. */
export function createFormSearchText(values: FormValues): string {
  const answers = [values, ...readRows(values.worksites)].flatMap((scope) =>
    searchedKeys.map((key) => scope[key]),
  );
  return normalizeSearchText(answers.filter((answer) => typeof answer === 'string').join('\n'));
}

/** Returns the terms of `query`. A form matches when its search text contains all of them. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
