import { requireTemplate } from '../../../../test/support/form-values';
import { hasLiveVictims } from '../live-victims';
import { getFormLocation, prepareUploadValues } from '../upload-values';

const triage = requireTemplate('structure-triage');

describe('prepareUploadValues', () => {
  it('keeps 0 and omits an unknown count', () => {
    const values = { missingCount: 0, deceasedCount: undefined };

    expect(prepareUploadValues(triage, values)).toStrictEqual({ missingCount: 0 });
  });

  it('omits blank text and empty selections', () => {
    expect(prepareUploadValues(triage, { address: ' ', hazards: [], sector: null })).toEqual({});
  });

  it('omits identity details once the question that shows them is answered no', () => {
    const values = { isIdentityRequested: false, victimName: 'Ayşe Demir' };

    expect(prepareUploadValues(requireTemplate('victim-extrication'), values)).toEqual({
      isIdentityRequested: false,
    });
  });

  it('trims text and strips characters that the server cannot store', () => {
    expect(prepareUploadValues(triage, { address: ' Main\0 St\uD800 ' })).toEqual({
      address: 'Main St',
    });
  });

  it('cleans each repeating row', () => {
    const values = { worksites: [{ worksiteId: ' B-1 ', access: '' }] };

    expect(prepareUploadValues(requireTemplate('sector-assessment'), values)).toEqual({
      worksites: [{ worksiteId: 'B-1' }],
    });
  });
});

describe('getFormLocation', () => {
  it('returns the position and address', () => {
    const values = { position: { lat: 0, lon: -1, accuracyM: 4 }, address: 'Main St' };

    expect(getFormLocation(values)).toEqual({ lat: 0, lon: -1, address: 'Main St' });
  });

  it('returns null, never 0, without a position', () => {
    expect(getFormLocation({})).toEqual({ lat: null, lon: null, address: null });
  });
});

describe('hasLiveVictims', () => {
  it.each([
    { confirmedLiveCount: 1 },
    { liveContactCount: 2 },
    { condition: 'live' },
    { worksites: [{}, { possibleVictims: 'confirmedAlive' }] },
  ])('is true for %j', (values) => {
    expect(hasLiveVictims(values)).toBe(true);
  });

  it.each([{}, { confirmedLiveCount: 0, missingCount: 9 }, { condition: 'deceased' }])(
    'is false for %j',
    (values) => {
      expect(hasLiveVictims(values)).toBe(false);
    },
  );
});
