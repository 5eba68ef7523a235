import type { i18n, TFunction } from 'i18next';

import { createI18n } from '@/translations/create-i18n';
import type { Language } from '@/translations/languages';

let instance: i18n | undefined;

/** Returns `t` for the `forms` namespace, for code that runs outside React. */
export function getFormsTranslator(language: Language): TFunction<'forms'> {
  instance ??= createI18n(language);
  return instance.getFixedT(language, 'forms');
}
