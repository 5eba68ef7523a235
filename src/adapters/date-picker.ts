import type { ThemeName } from '@theme/tokens';
import type { ComponentType } from 'react';

import type { Language } from '@/translations/languages';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  language: Language;
  themeName: ThemeName;
  /** An inline picker calls it at every turn of a wheel, and a dialog once. */
  onChange: (value: Date) => void;
  /** Called when a dialog has closed. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

export interface DatePickerAdapter {
  /** Shown while it is mounted: wheels in the layout on iOS, a dialog on Android. 24-hour time. */
  DatePicker: ComponentType<DatePickerProps>;
}
