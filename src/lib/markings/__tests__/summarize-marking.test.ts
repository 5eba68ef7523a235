import { createI18n } from '@/translations/create-i18n';

import { summarizeMarking } from '../summarize-marking';
import type { MarkingContent } from '../types';
import { clearanceMarking, searchMarking, victimMarking, worksiteMarking } from './marking-samples';

const t = createI18n('en').getFixedT('en', 'markings');

it.each<[string, MarkingContent]>([
  ['Searched · 2 live · 1 dead', searchMarking],
  ['Searched · 0 live · dead unknown', { ...searchMarking, liveCount: 0, deadCount: null }],
  ['Team inside', { ...searchMarking, timeOut: null }],
  ['Category B · ASR 3 done', worksiteMarking],
  ['1 live', { ...victimMarking, liveCounts: [2, 1], deadCounts: [] }],
  ['Possible victim', { ...victimMarking, liveCounts: [], deadCounts: [] }],
  ['Nobody inside, live or dead', clearanceMarking],
])('reads a marking as %j', (expectedSummary, marking) => {
  expect(summarizeMarking(marking, t)).toBe(expectedSummary);
});
