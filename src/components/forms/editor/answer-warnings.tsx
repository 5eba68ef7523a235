import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { formatDistance } from '@/lib/coordinates/format-distance';
import { isInstant, isNumber } from '@/lib/forms/answer-checks';
import { formatInstant, MINUTE_MS } from '@/lib/time';
import { checkFormPosition, findWorksiteForValues } from '@/lib/worksites/find-worksite';
import { readNormalizedId } from '@/lib/worksites/identifiers';

import { useEditorContext } from './editor-context';
import { useAnswers } from './use-answers';

const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

const positionInputKeys = ['worksiteId', 'sector', 'position'];
const victimInputKeys = ['worksiteId', 'sector', 'victimNumber'];

/** Warns that the form lies far from the worksite that its ID names. It never blocks. */
export function PositionWarning() {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const { editor, template, worksites } = useEditorContext();
  const values = useAnswers(positionInputKeys);
  const form = { id: editor.formId, templateId: template.id, values };
  const warning = checkFormPosition(worksites, form);
  if (!warning) return null;

  const message = t(`warnings.${warning.code}`, {
    distance: formatDistance(warning.distanceM, language),
    worksiteId: warning.worksite.worksiteId,
  });
  return <Notice tone="warning" message={message} />;
}

/** Warns that another form of the worksite has this victim number. It never blocks. */
export function VictimNumberWarning() {
  const { t } = useTranslation('forms');
  const { editor } = useEditorContext();
  const values = useAnswers(victimInputKeys);
  const { victimNumber } = values;
  const normalizedId = readNormalizedId(values);
  if (!normalizedId || !isNumber(victimNumber)) return null;

  const isTaken = editor
    .listOtherForms()
    .filter((form) => form.values.victimNumber === victimNumber)
    .some((form) => readNormalizedId(form.values) === normalizedId);
  return isTaken ? (
    <Notice tone="warning" message={t('warnings.victimNumberTaken', { victimNumber })} />
  ) : null;
}

/** A worksite shows the counts with the latest time, so a future time hides every newer report. */
export function FutureTimeWarning({ value }: { value: unknown }) {
  const { t } = useTranslation('forms');
  const nowMs = useNow(MINUTE_MS);
  const isFuture = isInstant(value) && Date.parse(value) > nowMs + FUTURE_TOLERANCE_MS;
  return isFuture ? <Notice tone="warning" message={t('warnings.futureTime')} /> : null;
}

/** Names the count that the worksite keeps if this report leaves it blank. */
export function LastReportedCount({ countName }: { countName: 'live' | 'missing' }) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const { editor, worksites } = useEditorContext();
  const lastCount = findWorksiteForValues(worksites, useAnswers(positionInputKeys))?.[countName];
  if (!lastCount || lastCount.formId === editor.formId) return null;

  const time = formatInstant(lastCount.time, language);
  return <Text variant="caption">{t('warnings.lastCount', { value: lastCount.value, time })}</Text>;
}
