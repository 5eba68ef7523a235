import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Input, type InputProps } from '@/components/ui/input';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { isNumber } from '@/lib/forms/answer-checks';
import { type DurationTexts, toDurationAnswer, toDurationTexts } from '@/lib/forms/duration';
import { formatNumber } from '@/lib/forms/format-answer';
import { toNumberAnswer } from '@/lib/forms/parse-number';

import type { ControlProps } from './control-props';

const MAX_TEXT_LENGTH = 12;
const presetDurations = [
  { minutes: 15, label: '15 min' },
  { minutes: 30, label: '30 min' },
  { minutes: 60, label: '1 h' },
  { minutes: 120, label: '2 h' },
];

function UnitInput({ unit, ...inputProps }: InputProps & { unit: string | undefined }) {
  return (
    <Input
      maxLength={MAX_TEXT_LENGTH}
      trailing={
        <Text color="muted" className="pe-3.5">
          {unit}
        </Text>
      }
      {...inputProps}
    />
  );
}

/** A stepper for a count, and a decimal keypad for a measurement. */
export function NumberControl({ field, fieldProps, value, onChange }: ControlProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typedText, setTypedText] = useState('');
  const storedText = isNumber(value) ? formatNumber(value, language) : String(value ?? '');
  // Typed text such as "2," stays as typed for as long as it still means the stored value.
  const text = toNumberAnswer(typedText, field) === value ? typedText : storedText;
  const isInvalid = Boolean(fieldProps.error);

  function handleChangeText(nextText: string) {
    setTypedText(nextText);
    onChange(toNumberAnswer(nextText, field));
  }

  return (
    <Field {...fieldProps}>
      {field.isInteger && !field.unit ? (
        <Stepper
          label={field.label}
          text={text}
          onChangeText={handleChangeText}
          min={field.min}
          max={field.max}
          isInvalid={isInvalid}
        />
      ) : (
        <UnitInput
          aria-label={field.label}
          value={text}
          onChangeText={handleChangeText}
          unit={field.unit}
          placeholder={t('unknown')}
          inputMode="decimal"
          isInvalid={isInvalid}
        />
      )}
    </Field>
  );
}

/** Hours and minutes, stored as minutes. */
export function DurationControl({ field, fieldProps, value, onChange }: ControlProps) {
  const { t } = useTranslation('forms');
  const [typedTexts, setTypedTexts] = useState<DurationTexts>({ hours: '', minutes: '' });
  const texts = toDurationAnswer(typedTexts) === value ? typedTexts : toDurationTexts(value);

  function handleChangeTexts(nextTexts: DurationTexts) {
    setTypedTexts(nextTexts);
    onChange(toDurationAnswer(nextTexts));
  }

  const renderInput = (part: keyof DurationTexts, unit: string) => (
    <UnitInput
      aria-label={t(`duration.${part}`, { label: field.label })}
      value={texts[part]}
      onChangeText={(text) => handleChangeTexts({ ...texts, [part]: text })}
      unit={unit}
      inputMode="numeric"
      selectTextOnFocus
      isInvalid={Boolean(fieldProps.error)}
      containerClassName="flex-1"
    />
  );

  return (
    <Field {...fieldProps}>
      <View className="flex-row gap-2">
        {renderInput('hours', 'h')}
        {renderInput('minutes', 'min')}
      </View>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {presetDurations.map(({ minutes, label }) => (
          <Chip
            key={minutes}
            role="radio"
            label={label}
            isSelected={value === minutes}
            onPress={() => onChange(value === minutes ? undefined : minutes)}
            className="grow px-3"
          />
        ))}
      </View>
    </Field>
  );
}
