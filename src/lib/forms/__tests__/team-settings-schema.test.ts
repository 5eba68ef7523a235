import { teamSettingsSchema } from '../team-settings-schema';

it('reads a Team ID and a range', () => {
  expect(teamSettingsSchema.parse({ teamIdLabel: ' NZL01 ', first: '٥١', last: '100' })).toEqual({
    teamIdLabel: 'NZL01',
    worksiteNumberRange: { first: 51, last: 100 },
  });
});

it('accepts a blank range', () => {
  const settings = teamSettingsSchema.parse({ teamIdLabel: 'CA-TF1', first: '', last: ' ' });

  expect(settings.worksiteNumberRange).toBeNull();
});

it.each([
  [{ teamIdLabel: ' ' }, 'teamIdLabel', 'teamIdRequired'],
  [{ first: '0' }, 'first', 'numberOutOfRange'],
  [{ last: '' }, 'last', 'numberOutOfRange'],
  [{ last: '10000' }, 'last', 'numberOutOfRange'],
  [{ last: '50' }, 'last', 'lastBeforeFirst'],
])('rejects %j', (changes, key, message) => {
  const texts = { teamIdLabel: 'NZL01', first: '51', last: '100', ...changes };

  expect(teamSettingsSchema.safeParse(texts).error?.issues).toMatchObject([
    { path: [key], message },
  ]);
});
