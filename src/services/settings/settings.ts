import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PreferenceRepository } from '@/db/repositories/preferences';
import type { CoordinateFormat } from '@/lib/coordinates/format-coordinates';
import type { WorksiteNumberRange } from '@/lib/worksites/suggestions';
import type { Language } from '@/translations/languages';

interface DeviceSettings {
  theme: 'system' | 'light' | 'dark';
  language: Language | 'system';
  coordinateFormat: CoordinateFormat;
  holdsPhotosUntilWifi: boolean;
}

interface AccountSettings {
  /** The user's position in the team, as written on a form. */
  title: string;
  teamIdLabel: string;
  worksiteNumberRange: WorksiteNumberRange | null;
  /** Null follows the team's current incident. */
  viewedIncidentId: string | null;
}

export type SettingsState = DeviceSettings & AccountSettings;

export interface Settings {
  store: StoreApi<SettingsState>;
  update(changes: Partial<SettingsState>): void;
  /** Reads the stored values; called at launch and when another account signs in. */
  load(): void;
}

const deviceDefaults: DeviceSettings = {
  theme: 'system',
  language: 'system',
  coordinateFormat: 'decimal',
  holdsPhotosUntilWifi: false,
};

const accountDefaults: AccountSettings = {
  title: '',
  teamIdLabel: '',
  worksiteNumberRange: null,
  viewedIncidentId: null,
};

export function createSettings(
  devicePreferences: PreferenceRepository,
  accountPreferences: PreferenceRepository,
): Settings {
  const defaults: SettingsState = { ...deviceDefaults, ...accountDefaults };
  const store = createStore<SettingsState>(() => defaults);
  const selectPreferences = (name: string) =>
    name in deviceDefaults ? devicePreferences : accountPreferences;

  return {
    store,
    update(changes) {
      for (const [name, value] of Object.entries(changes)) {
        selectPreferences(name).set(`settings.${name}`, value);
      }
      store.setState(changes);
    },
    load() {
      const entries = Object.entries(defaults).map(([name, defaultValue]) => [
        name,
        selectPreferences(name).get(`settings.${name}`) ?? defaultValue,
      ]);
      store.setState(Object.fromEntries(entries));
    },
  };
}
