import fc from 'fast-check';

import { languages } from '@/translations/languages';

import { iconQueries } from '../../../../test/support/icon-queries';
import { icons } from '../catalog';
import { getIconText } from '../icon-text';
import { searchIcons } from '../search-icons';

function searchIconIds(...parameters: Parameters<typeof searchIcons>): string[] {
  return searchIcons(...parameters).map((icon) => icon.id);
}

describe('searchIcons', () => {
  it('has the expected icon in the top three for 95% of realistic queries', () => {
    const misses = iconQueries.filter(
      ({ query, language, expectedIconId }) =>
        !searchIconIds(query, language).slice(0, 3).includes(expectedIconId),
    );

    expect(misses.length / iconQueries.length).toBeLessThanOrEqual(0.05);
  });

  it.each([
    ['LZ', 'Helicopter landing site'],
    ['helo', 'Helicopter landing site'],
    ['body', 'Human remains'],
    ['deceased', 'Human remains'],
    ['hazmat', 'Hazardous material'],
    ['gas', 'Hazardous material'],
    ['trapped', 'Victim confirmed'],
    ['BoO', 'Base of operations'],
  ])('ranks first for the responder word "%s": %s', (query, label) => {
    expect(searchIcons(query, 'en')[0]?.label).toBe(label);
  });

  it.each(languages)('finds every icon in the top three by its label in %s', (language) => {
    const misses = icons.filter(
      ({ id }) =>
        !searchIconIds(getIconText(id, language).label, language).slice(0, 3).includes(id),
    );

    expect(misses.map((icon) => icon.id)).toEqual([]);
  });

  it('matches the start of a word', () => {
    expect(searchIconIds('tsun', 'en')[0]).toBe('ocha-tsunami');
  });

  it('ignores case and accents', () => {
    expect(searchIconIds('SÉISME', 'fr')).toEqual(searchIconIds('seisme', 'fr'));
  });

  it('corrects swapped letters in an unfinished word', () => {
    expect(searchIconIds('hosptia', 'en')[0]).toBe('sar-hospital');
  });

  it('corrects two typos in a long word', () => {
    expect(searchIconIds('hazerdoys', 'en')[0]).toBe('sar-hazardous-material');
  });

  it('does not correct a word that the catalogue has', () => {
    expect(searchIconIds('boat', 'en')).not.toContain('ocha-livestock');
  });

  it('lets the rarer word decide when no icon has both', () => {
    expect(searchIconIds('person trapped', 'en')[0]).toBe('sar-victim-confirmed');
  });

  it('ranks "Bridge affected" above its negation', () => {
    expect(searchIconIds('bridge affected', 'en')[0]).toBe('ocha-bridge-affected');
  });

  it('answers an English query with labels in the current language', () => {
    expect(searchIcons('bridge destroyed', 'es')[0]?.label).toBe('Puente destruido');
  });

  it('finds all icons of a group by its name', () => {
    const groupIconIds = icons.filter((icon) => icon.group === 'lockdown').map((icon) => icon.id);

    expect(searchIconIds('lockdown', 'en')).toEqual(expect.arrayContaining(groupIconIds));
  });

  it.each(['', '   ', '%*(', 'zzqxw', '倒塌'])('returns nothing for "%s"', (query) => {
    expect(searchIcons(query, 'en')).toEqual([]);
  });

  it('returns each icon at most once for any text', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 200, size: 'max' }), (query) => {
        const iconIds = searchIconIds(query, 'fr');
        expect(new Set(iconIds).size).toBe(iconIds.length);
      }),
    );
  });
});
