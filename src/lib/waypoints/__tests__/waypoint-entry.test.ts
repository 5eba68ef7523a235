import {
  convertToEntry,
  convertToFields,
  createEmptyEntry,
  hasUserInput,
  type WaypointEntry,
  type WaypointFields,
} from '../waypoint-entry';

const gpsFix = { lat: 36.2025, lon: 36.1606, accuracyM: 4 };
const typedPosition = { lat: 36.21, lon: 36.17 };
const entry: WaypointEntry = { ...createEmptyEntry(gpsFix), iconId: 'sar-victim-detected' };
const fields: WaypointFields = {
  ...gpsFix,
  iconId: 'sar-victim-detected',
  name: 'Victim detected',
  note: '',
  photos: [],
};

describe('convertToFields', () => {
  it("replaces a blank name with the icon's label", () => {
    expect(convertToFields({ ...entry, name: '  ' }, 'en')).toEqual(fields);
  });

  it('keeps a typed name', () => {
    expect(convertToFields({ ...entry, name: ' Stairwell ' }, 'en')?.name).toBe('Stairwell');
  });

  it('gives a typed position no accuracy', () => {
    expect(convertToFields({ ...entry, position: typedPosition }, 'en')?.accuracyM).toBeNull();
  });

  it.each(['iconId', 'position'])('returns null without %s', (key) => {
    expect(convertToFields({ ...entry, [key]: undefined }, 'en')).toBeNull();
  });
});

describe('convertToEntry', () => {
  it('lets a default name follow a change of icon', () => {
    const edited = { ...convertToEntry(fields), iconId: 'sar-victim-confirmed' };

    expect(convertToFields(edited, 'en')?.name).toBe('Victim confirmed');
  });

  it('lets a default name that was saved in another language follow too', () => {
    expect(convertToEntry({ ...fields, name: 'Victime détectée' }).name).toBe('');
  });

  it('keeps a typed name', () => {
    expect(convertToEntry({ ...fields, name: 'Stairwell' }).name).toBe('Stairwell');
  });
});

describe('hasUserInput', () => {
  it('ignores the fix that a new entry takes by itself', () => {
    expect(hasUserInput(createEmptyEntry(gpsFix), createEmptyEntry())).toBe(false);
  });

  it('counts typed coordinates', () => {
    expect(hasUserInput(createEmptyEntry(typedPosition), createEmptyEntry())).toBe(true);
  });

  it('counts a fix that replaces a saved position', () => {
    expect(hasUserInput(entry, { ...entry, position: typedPosition })).toBe(true);
  });

  it('counts a chosen icon', () => {
    expect(hasUserInput(entry, createEmptyEntry())).toBe(true);
  });
});
