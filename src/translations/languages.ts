export const languages = ['en', 'es', 'fr'] as const;

export type Language = (typeof languages)[number];

/** Each language under its own name, so that a reader finds it in any interface language. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
};

/** Returns the first of `languageCodes` that the app speaks, or English. */
export function chooseLanguage(languageCodes: (string | null)[]): Language {
  const isSupported = (code: string | null): code is Language =>
    languages.some((language) => language === code);
  return languageCodes.find(isSupported) ?? 'en';
}
