import { icons } from '../catalog';
import { buildPickerRows, type PickerRow } from '../picker-rows';

const defaults = { set: 'sar', group: null, recentIconIds: [], columnCount: 4 } as const;

function listIconIds(rows: PickerRow[]): string[] {
  return rows.flatMap((row) => (row.kind === 'icons' ? row.iconIds : []));
}

describe('buildPickerRows', () => {
  it.each(['sar', 'humanitarian'] as const)('lists each icon of the %s set once', (set) => {
    const expectedIds = icons.filter((icon) => icon.set === set).map((icon) => icon.id);

    expect(listIconIds(buildPickerRows({ ...defaults, set }))).toEqual(expectedIds);
  });

  it('has no recent heading before the first icon is used', () => {
    expect(buildPickerRows(defaults)[0]).toMatchObject({ kind: 'heading', section: 'structures' });
  });

  it('starts with one row of recent icons from both sets', () => {
    const recentIconIds = ['ocha-road-barrier', 'sar-fire', 'sar-rescued'];

    const rows = buildPickerRows({ ...defaults, recentIconIds, columnCount: 2 });

    expect(listIconIds(rows.filter((row) => row.section === 'recent'))).toEqual([
      'ocha-road-barrier',
      'sar-fire',
    ]);
  });

  it('shows only the chosen group', () => {
    const rows = buildPickerRows({ ...defaults, group: 'hazards', recentIconIds: ['sar-fire'] });

    expect(new Set(rows.map((row) => row.section))).toEqual(new Set(['hazards']));
  });
});
