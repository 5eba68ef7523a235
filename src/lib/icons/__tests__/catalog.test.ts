import { existsSync } from 'node:fs';

import englishText from '@/translations/en/icons.json';
import { languages } from '@/translations/languages';

import { genericPin, getIcon, icons } from '../catalog';
import { getIconLabel, getIconText } from '../icon-text';
import { getTriageSymbolName, getWaypointSymbolName } from '../map-symbols';

const sarIcons = icons.filter((icon) => icon.set === 'sar');
const humanitarianIcons = icons.filter((icon) => icon.set === 'humanitarian');

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the icon catalogue', () => {
  it('has 32 search and rescue symbols', () => {
    expect(sarIcons).toHaveLength(32);
  });

  it('has at least 180 humanitarian icons', () => {
    expect(humanitarianIcons.length).toBeGreaterThanOrEqual(180);
  });

  it('has exactly one icon for each translated id', () => {
    expect(icons.map((icon) => icon.id).sort()).toEqual(Object.keys(englishText.catalog).sort());
  });

  it('gives no two icons the same drawing', () => {
    expect(findDuplicates(icons.map((icon) => JSON.stringify(icon.drawing)))).toEqual([]);
  });

  it('uses no Font Awesome glyph twice', () => {
    const glyphPaths = icons
      .flatMap((icon) => icon.drawing.shapes)
      .flatMap((shape) => (shape.kind === 'path' && shape.transform ? [shape.d] : []));

    expect(findDuplicates(glyphPaths)).toEqual([]);
  });

  it.each(languages)('gives no two icons of a set the same label in %s', (language) => {
    const labels = icons.map((icon) => `${icon.set}: ${getIconText(icon.id, language).label}`);

    expect(findDuplicates(labels)).toEqual([]);
  });

  it('names a structure symbol in full away from its group', () => {
    expect(getIconLabel('sar-failed', 'en')).toBe('Structure failed');
  });

  it.each([
    ['sar-victim-confirmed', true],
    ['sar-victim-detected', true],
    ['sar-human-remains', false],
    ['sar-rescued', false],
  ])('reports for %s that isLiveVictim is %s', (iconId, expected) => {
    expect(getIcon(iconId).isLiveVictim).toBe(expected);
  });
});

describe.each(['sar-from-a-newer-build', 'constructor'])('the unknown icon id "%s"', (iconId) => {
  it('is kept and drawn as the generic pin', () => {
    expect(getIcon(iconId)).toMatchObject({ id: iconId, drawing: genericPin });
  });

  it('has a label that does not show the id', () => {
    expect(getIconLabel(iconId, 'en')).toBe('Unknown icon');
  });
});

describe('map symbols', () => {
  it('names a bundled image for every icon, category and unknown value', () => {
    const symbolNames = [
      ...[...icons.map((icon) => icon.id), 'unknown'].map(getWaypointSymbolName),
      ...['A', 'B', 'C', 'D', 'none', null].map(getTriageSymbolName),
    ];

    expect(symbolNames.filter((name) => !existsSync(`assets/symbols/${name}.png`))).toEqual([]);
  });
});
