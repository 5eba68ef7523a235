import Crosshair from 'lucide-react-native/icons/crosshair';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { useUpdateSettings } from '@/hooks/use-update-settings';
import { coordinateFormats, formatCoordinates } from '@/lib/coordinates/format-coordinates';
import { useSettingsStore } from '@/stores/settings-store';
import { languageNames, languages } from '@/translations/languages';

import { ChoiceRow } from './choice-row';

const themeSettings = ['system', 'light', 'dark'] as const;
const exampleCoordinates = { lat: 46.2266, lon: 6.1405 };

export function LanguageRow() {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  const language = useSettingsStore((settings) => settings.language);
  return (
    <ChoiceRow
      icon={Languages}
      label={t('language')}
      options={[
        { value: 'system' as const, label: t('themes.system') },
        ...languages.map((value) => ({
          value,
          label: languageNames[value],
          description: value === 'en' ? undefined : t('modelTranslated'),
        })),
      ]}
      value={language}
      onChange={(value) => updateSettings({ language: value })}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation('settings');
  const updateSettings = useUpdateSettings();
  const theme = useSettingsStore((settings) => settings.theme);
  return (
    <ChoiceRow
      icon={SunMoon}
      label={t('theme')}
      options={themeSettings.map((value) => ({ value, label: t(`themes.${value}`) }))}
      value={theme}
      onChange={(value) => updateSettings({ theme: value })}
    />
  );
}

export function CoordinateFormatRow() {
  const { t } = useTranslation(['settings', 'position']);
  const updateSettings = useUpdateSettings();
  const coordinateFormat = useSettingsStore((settings) => settings.coordinateFormat);
  return (
    <ChoiceRow
      icon={Crosshair}
      label={t('coordinates')}
      options={coordinateFormats.map((value) => ({
        value,
        label: t(`position:formats.${value}`),
        description: formatCoordinates(exampleCoordinates, value),
      }))}
      value={coordinateFormat}
      onChange={(value) => updateSettings({ coordinateFormat: value })}
    />
  );
}
