import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerAdapter, DatePickerProps } from '@/adapters/date-picker';
import type { Language } from '@/translations/languages';

// iOS has no 24-hour option; the locale decides, and these three use a 24-hour clock.
const iosLocales: Record<Language, string> = { en: 'en-GB', es: 'es-ES', fr: 'fr-FR' };

function IosDatePicker({ mode, value, language, themeName, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      locale={iosLocales[language]}
      themeVariant={themeName}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

// The library's component reopens the dialog whenever a callback changes, so this opens it once.
function AndroidDatePicker({ mode, value, onChange, onClose }: DatePickerProps) {
  const handleClose = useEffectEvent(onClose);
  const handleChange = useEffectEvent(onChange);
  const getValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      is24Hour: true,
      onValueChange: (_event, date) => {
        handleChange(date);
        handleClose();
      },
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function createNativeDatePickerAdapter(): DatePickerAdapter {
  return { DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker };
}
