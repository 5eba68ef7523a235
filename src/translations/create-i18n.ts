import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import type { Language } from './languages';

/** Spanish and French are model-translated. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { en, es, fr },
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React renders interpolated values as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
