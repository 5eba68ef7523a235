import Lock from 'lucide-react-native/icons/lock';
import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PositionText } from '@/components/position/position-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import type { FormRecord } from '@/db/schema/forms';
import { useLanguage } from '@/hooks/use-language';
import { isPosition } from '@/lib/forms/answer-checks';
import { type DescribedAnswer, describeForm } from '@/lib/forms/describe-form';
import { useSettingsStore } from '@/stores/settings-store';

/** A form may have 200 rows of nine answers, which is too many views to mount at once. */
const ROW_PAGE_SIZE = 20;

/** A blank count of people is information: it means unknown, which is not 0. */
const peopleCountKeys = ['confirmedLiveCount', 'liveContactCount', 'missingCount', 'deceasedCount'];

function AnswerRow({ answer, value }: { answer: DescribedAnswer; value: unknown }) {
  const { t } = useTranslation('forms');
  const { path, label, paperFormCode, text, isAnswered, isSensitive } = answer;
  return (
    <View testID={`answer-${path}`} className="gap-0.5 py-2.5">
      <View className="flex-row items-baseline gap-3">
        <Text variant="caption" className="flex-1">
          {label}
        </Text>
        {paperFormCode ? <Text variant="caption">{paperFormCode}</Text> : null}
      </View>
      {isPosition(value) ? (
        <PositionText position={value} />
      ) : (
        <Text selectable color={isAnswered ? 'foreground' : 'muted'} className="font-medium">
          {text}
        </Text>
      )}
      {isSensitive ? (
        <View className="flex-row items-center gap-1">
          <Icon as={Lock} size={13} color="muted" />
          <Text variant="caption" className="flex-1">
            {t('editor.sensitive')}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export function AnswerSections({ form }: { form: FormRecord }) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const [rowLimit, setRowLimit] = useState(ROW_PAGE_SIZE);
  const coordinateFormat = useSettingsStore((state) => state.coordinateFormat);
  const sections = useMemo(
    () => describeForm(form, language, coordinateFormat),
    [form, language, coordinateFormat],
  );

  return sections.map(({ key, title, answers, rowIndex = 0 }) => {
    if (rowIndex > rowLimit) return null;
    if (rowIndex === rowLimit) {
      const showMoreRows = () => setRowLimit(rowLimit + ROW_PAGE_SIZE);
      return (
        <Button key={key} variant="secondary" label={t('read.moreRows')} onPress={showMoreRows} />
      );
    }
    const shownAnswers = answers.filter(
      ({ isAnswered, path }) => isAnswered || peopleCountKeys.includes(path),
    );
    if (shownAnswers.length === 0) return null;
    return (
      <Fragment key={key}>
        <SectionHeading title={title} />
        <ListGroup>
          {shownAnswers.map((answer) => (
            <AnswerRow key={answer.path} answer={answer} value={form.values[answer.path]} />
          ))}
        </ListGroup>
      </Fragment>
    );
  });
}
