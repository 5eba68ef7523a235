import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useLanguage } from '@/hooks/use-language';
import { formatDistance } from '@/lib/coordinates/format-distance';
import { isNumber } from '@/lib/forms/answer-checks';
import { checkFormPosition } from '@/lib/worksites/find-worksite';
import { readNormalizedId } from '@/lib/worksites/identifiers';

import { useEditorContext } from './editor-context';
import { useAnswers } from './use-answers';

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
