// SCAFFOLD
import type { DatePickerAdapter } from '@/adapters/date-picker';

export function createFakeDatePickerAdapter(): DatePickerAdapter {
  return {};
}
