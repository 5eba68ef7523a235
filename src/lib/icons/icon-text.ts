import { foldText } from '@/lib/text';
import en from '@/translations/en/icons.json';
import es from '@/translations/es/icons.json';
import fr from '@/translations/fr/icons.json';
import type { Language } from '@/translations/languages';

import { iconIds, isKnownIcon } from './icon-ids';
import type { CatalogIcon, IconGroup, IconId, LocalizedIcon } from './icon-types';

interface CatalogEntry {
  label: string;
  title?: string;
  meaning: string;
  /** Comma-separated words and phrases that responders use for the icon. */
  keywords: string;
}

interface IconTranslations {
  groups: Record<IconGroup, string>;
  unknown: { label: string; meaning: string };
  catalog: Record<IconId, CatalogEntry>;
}

const translations: Record<Language, IconTranslations> = { en, es, fr };

export type IconText = Pick<LocalizedIcon, 'label' | 'title' | 'meaning'>;

/** An unknown `iconId` gets the text of the generic pin. */
export function getIconText(iconId: string, language: Language): IconText {
  const { catalog, unknown } = translations[language];
  const entry: Omit<CatalogEntry, 'keywords'> = isKnownIcon(iconId) ? catalog[iconId] : unknown;
  return { label: entry.label, title: entry.title ?? entry.label, meaning: entry.meaning };
}

/** Returns the label to show away from the picker's group headings, which is the icon's `title`. */
export function getIconLabel(iconId: string, language: Language): string {
  return getIconText(iconId, language).title;
}

export function getIconKeywords(iconId: IconId, language: Language): string[] {
  return translations[language].catalog[iconId].keywords.split(', ');
}

export function getGroupLabel(group: IconGroup, language: Language): string {
  return translations[language].groups[group];
}

export function localizeIcon(icon: CatalogIcon, language: Language): LocalizedIcon {
  return { ...icon, ...getIconText(icon.id, language) };
}

/** Returns the ids of the icons whose label contains `text`, ignoring case and accents. */
export function findIconIdsByLabel(text: string, language: Language): IconId[] {
  const foldedText = foldText(text);
  return iconIds.filter((iconId) => foldText(getIconLabel(iconId, language)).includes(foldedText));
}
