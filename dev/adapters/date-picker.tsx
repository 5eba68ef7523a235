import { themeColors } from '@theme/tokens';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { DatePickerAdapter, DatePickerProps } from '@/adapters/date-picker';

const inputFormats = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input, in the position of the iOS wheels. */
function FakeDatePicker({ mode, value, themeName, onChange }: DatePickerProps) {
  function handleChange(text: string) {
    const parsedDate = parse(text, inputFormats[mode], value);
    if (!isValid(parsedDate)) return;
    if (mode === 'date') parsedDate.setHours(value.getHours(), value.getMinutes());
    onChange(parsedDate);
  }

  return (
    <input
      type={mode}
      aria-label={`Simulated ${mode} picker`}
      defaultValue={format(value, inputFormats[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        padding: 16,
        border: 'none',
        background: 'none',
        color: themeColors[themeName].foreground,
        colorScheme: themeName,
        font: '20px Inter-Medium',
      }}
    />
  );
}

export function createFakeDatePickerAdapter(): DatePickerAdapter {
  return { DatePicker: FakeDatePicker };
}
