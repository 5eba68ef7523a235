import { createI18n } from '@/translations/create-i18n';

/** For the words that the manager shares with the app. Its own text is English too. */
export const i18n = createI18n('en');
