// SCAFFOLD
import type { DatePickerAdapter } from '@/adapters/date-picker';

export function createNativeDatePickerAdapter(): DatePickerAdapter {
  return {};
}
