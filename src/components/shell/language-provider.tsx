import { useLocales } from 'expo-localization';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useSettingsStore } from '@/stores/settings-store';
import { createI18n } from '@/translations/create-i18n';
import { chooseLanguage } from '@/translations/languages';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const setting = useSettingsStore((settings) => settings.language);
  const phoneLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = chooseLanguage([setting, ...phoneLanguageCodes]);
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
