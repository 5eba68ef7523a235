import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { isStringArray } from '@/lib/forms/answer-checks';

import { ChoiceButtons } from './choice-buttons';
import type { ControlProps } from './control-props';
import { ValueButton } from './value-button';

const MAX_VISIBLE_OPTION_COUNT = 5;

export function BooleanControl({ field, fieldProps, value, onChange }: ControlProps) {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <ChoiceButtons
        label={field.label}
        options={[
          { value: true, label: t('yes') },
          { value: false, label: t('no') },
        ]}
        value={value}
        onChange={onChange}
        isClearable={!field.required}
        isInvalid={Boolean(fieldProps.error)}
      />
    </Field>
  );
}

function SheetSelect({ field, fieldProps, value, onChange }: ControlProps) {
  const { t } = useTranslation('forms');
  const [isOpen, setIsOpen] = useState(false);
  const { label, options = [] } = field;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <View className="flex-row items-center gap-1">
      <ValueButton
        label={label}
        text={selectedOption?.label}
        placeholder={t('editor.choose')}
        icon={ChevronDown}
        isExpanded={isOpen}
        isInvalid={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(true)}
      />
      {selectedOption && !field.required ? (
        <IconButton
          icon={X}
          color="muted"
          label={t('editor.clear', { label })}
          onPress={() => onChange(undefined)}
        />
      ) : null}
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={selectedOption?.value}
        onChange={onChange}
      />
    </View>
  );
}

export function SelectControl(props: ControlProps) {
  const { field, fieldProps, value, onChange } = props;
  const { label, options = [] } = field;
  return (
    <Field {...fieldProps}>
      {options.length > MAX_VISIBLE_OPTION_COUNT ? (
        <SheetSelect {...props} />
      ) : (
        <ChoiceButtons
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          isClearable={!field.required && !field.defaultValue}
          isInvalid={Boolean(fieldProps.error)}
        />
      )}
    </Field>
  );
}

export function MultiselectControl({ field, fieldProps, value, onChange }: ControlProps) {
  const { label, options = [] } = field;
  const selectedValues = isStringArray(value) ? value : [];

  // The result keeps the template's order, whatever the order of the presses.
  function toggleOption(toggledValue: string) {
    const isSelected = (optionValue: string) =>
      selectedValues.includes(optionValue) !== (optionValue === toggledValue);
    onChange(options.map((option) => option.value).filter(isSelected));
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
