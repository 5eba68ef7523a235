export const languages = ['en', 'es', 'fr'] as const;

export type Language = (typeof languages)[number];

/** Each language under its own name, so that a reader finds it in any interface language. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
};
