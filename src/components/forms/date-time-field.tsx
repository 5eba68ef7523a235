import { isThisYear } from 'date-fns/isThisYear';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { DatePickerProps } from '@/adapters/date-picker';
import { Button } from '@/components/ui/button';
import { Field, type FieldProps } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useThemeName } from '@/hooks/use-theme';
import { fromPickerDate, getForeignOffset, toPickerDate } from '@/lib/forms/wall-clock';
import { formatDay, formatTime, toOffsetIsoString } from '@/lib/time';
import { useServices } from '@/stores/use-services';

import { ValueButton } from './controls/value-button';

type PickerMode = DatePickerProps['mode'];

interface DateTimeFieldProps extends FieldProps {
  /** ISO 8601 with a UTC offset. It changes only when the user picks another time. */
  value: string | undefined;
  /** Receives undefined only when the field is not required. */
  onChange: (value: string | undefined) => void;
}

export function DateTimeField({ value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { t } = useTranslation('forms');
  const language = useLanguage();
  const themeName = useThemeName();
  const { DatePicker } = useServices().adapters.datePicker;
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const { label, isRequired, error } = fieldProps;
  const pickerDate = value ? toPickerDate(value) : undefined;
  const foreignOffset = value ? getForeignOffset(value) : null;

  function formatDate(date: Date) {
    const day = formatDay(date, language);
    return isThisYear(date) ? day : `${day} ${date.getFullYear()}`;
  }

  function replaceValue(nextValue: string | undefined) {
    setOpenMode(null);
    onChange(nextValue);
  }

  function togglePicker(mode: PickerMode) {
    Keyboard.dismiss();
    // Wheels report only a turn, so the time that they open on must already be the value.
    if (!value) onChange(toOffsetIsoString(new Date()));
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <Field {...fieldProps}>
      <View className="flex-row flex-wrap items-center gap-2">
        <ValueButton
          label={t('dateTime.dateOf', { label })}
          text={pickerDate && formatDate(pickerDate)}
          placeholder={t('dateTime.date')}
          icon={Calendar}
          isExpanded={openMode === 'date'}
          isInvalid={Boolean(error)}
          onPress={() => togglePicker('date')}
        />
        {/* Grouped, so that the last button never wraps to a line of its own. */}
        <View className="max-w-full grow flex-row flex-wrap items-center gap-2">
          <ValueButton
            label={t('dateTime.timeOf', { label })}
            text={pickerDate && formatTime(pickerDate)}
            placeholder={t('dateTime.time')}
            icon={Clock}
            isExpanded={openMode === 'time'}
            isInvalid={Boolean(error)}
            onPress={() => togglePicker('time')}
          />
          {value && !isRequired ? (
            <IconButton
              icon={X}
              color="muted"
              label={t('editor.clear', { label })}
              onPress={() => replaceValue(undefined)}
            />
          ) : (
            <Button
              variant="link"
              label={t('dateTime.now')}
              accessibilityLabel={t('dateTime.nowOf', { label })}
              onPress={() => replaceValue(toOffsetIsoString(new Date()))}
            />
          )}
        </View>
      </View>
      {foreignOffset ? (
        <Text variant="caption">{t('dateTime.siteOffset', { offset: foreignOffset })}</Text>
      ) : null}
      {openMode && pickerDate ? (
        <View className="items-center">
          <DatePicker
            key={openMode}
            mode={openMode}
            value={pickerDate}
            language={language}
            themeName={themeName}
            onChange={(date) => onChange(fromPickerDate(date, value))}
            onClose={() => setOpenMode(null)}
          />
        </View>
      ) : null}
    </Field>
  );
}
