import { useTranslation } from 'react-i18next';

import { chooseLanguage, type Language } from '@/translations/languages';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return chooseLanguage([i18n.language]);
}
