import type { SettingsState } from '@/services/settings/settings';
import { useServices } from '@/stores/use-services';

import { useSaveAction } from './use-save-action';

/** Returns a function that stores a change of settings and reports a failed write. */
export function useUpdateSettings(): (change: Partial<SettingsState>) => boolean {
  const { settings } = useServices();
  const runSave = useSaveAction();
  return (change) => runSave(() => settings.update(change));
}
