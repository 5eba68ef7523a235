import { createI18n } from '../create-i18n';
import { en } from '../en';
import { es } from '../es';
import { fr } from '../fr';
import { chooseLanguage } from '../languages';

function flattenCatalog(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/\{\{\w+/g))].filter((name) => name !== '{{count').sort();
}

const englishTexts = new Map(flattenCatalog(en));

describe.each([
  ['es', es],
  ['fr', fr],
])('the %s catalog', (_language, catalog) => {
  const texts = new Map(flattenCatalog(catalog));

  it('has exactly the keys of English', () => {
    expect([...texts.keys()].sort()).toEqual([...englishTexts.keys()].sort());
  });

  it('uses the placeholders of English', () => {
    const mismatchedKeys = [...texts.keys()].filter(
      (key) =>
        `${listPlaceholders(texts.get(key))}` !== `${listPlaceholders(englishTexts.get(key))}`,
    );
    expect(mismatchedKeys).toEqual([]);
  });
});

it('gives every plural both its singular and its plural form', () => {
  const incompleteKeys = [...englishTexts.keys()]
    .filter((key) => /_(one|other)$/.test(key))
    .map((key) => key.replace(/_(one|other)$/, ''))
    .filter((stem) => !englishTexts.has(`${stem}_one`) || !englishTexts.has(`${stem}_other`));
  expect(incompleteKeys).toEqual([]);
});

it.each([
  [1, '1 repère'],
  [2, '2 repères'],
])('selects the French plural for %d', (count, expected) => {
  expect(createI18n('fr').t('home:waypointCount', { count })).toBe(expected);
});

it("follows the phone's first language that the app speaks", () => {
  expect(chooseLanguage(['system', 'tr', 'fr', 'en'])).toBe('fr');
});
