import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryBadge } from '@/components/ui/category-badge';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { assessTriage, triageInputKeys } from '@/lib/forms/triage-category';
import { readCategory } from '@/lib/worksites/answers';
import type { TriageCategory } from '@/lib/worksites/types';

import { ChoiceButtons } from '../controls/choice-buttons';
import type { ControlProps } from '../controls/control-props';
import { useAnswers } from './use-answers';

/** Shows the category that the counts give and why, and a choice where the rules leave one. */
export function TriageCategoryControl({ field, fieldProps, value, onChange }: ControlProps) {
  const { t } = useTranslation(['forms', 'common']);
  const { reason, suggested, allowed, isPending } = assessTriage(useAnswers(triageInputKeys));
  const category = readCategory({ triageCategory: value });
  const isBetweenAAndB = reason === 'rescueTimeUnanswered';
  const isOverridden = category !== null && category !== suggested;

  const getShortLabel = (option: TriageCategory) => (option === 'none' ? t('triage.none') : option);

  function describeReason() {
    if (!isOverridden) return t(`triage.reasons.${reason}`);
    if (!suggested) return t('triage.chosen');
    return t('triage.overridden', { suggestion: getShortLabel(suggested) });
  }

  return (
    <Field {...fieldProps}>
      <View aria-live="polite" className="flex-row items-center gap-3">
        {isBetweenAAndB ? (
          <View className="flex-row gap-2">
            <CategoryBadge category="A" size={36} />
            <CategoryBadge category="B" size={36} />
          </View>
        ) : (
          <CategoryBadge category={category} />
        )}
        <View className="flex-1">
          <Text variant="strong">
            {isBetweenAAndB ? t('triage.aOrB') : t(`common:category.${category ?? 'unknown'}`)}
          </Text>
          <Text variant="caption">{describeReason()}</Text>
        </View>
      </View>
      {allowed.length > 1 && !isPending ? (
        <ChoiceButtons
          label={field.label}
          options={allowed.map((option) => ({
            value: option,
            label: getShortLabel(option),
          }))}
          value={value}
          onChange={onChange}
          isClearable={false}
          isInvalid={Boolean(fieldProps.error)}
        />
      ) : null}
    </Field>
  );
}
