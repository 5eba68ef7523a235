import { useStore } from 'zustand';

import type { SettingsState } from '@/services/settings/settings';

import { useServices } from './use-services';

export function useSettingsStore<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useServices().settings.store, selector);
}
