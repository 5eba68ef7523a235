import {
  formatAge,
  formatDay,
  formatDuration,
  formatInstant,
  formatSiteTime,
  toOffsetIsoString,
} from '@/lib/time';

const localDate = new Date(2027, 3, 13, 14, 32);

it('toOffsetIsoString keeps the instant', () => {
  expect(Date.parse(toOffsetIsoString(localDate))).toBe(localDate.getTime());
});

it('formatDay writes the month in the language', () => {
  expect(formatDay(localDate, 'fr')).toBe('13 AVR');
});

it('formatSiteTime shows the clock at the site', () => {
  expect(formatSiteTime('2027-01-10T00:20:00+05:45')).toEqual({ day: '10 JAN', time: '00:20' });
});

describe('formatInstant', () => {
  it("omits an offset that equals the reader's", () => {
    expect(formatInstant(toOffsetIsoString(localDate), 'en')).toBe('13 APR 14:32');
  });

  it("names an offset that differs from the reader's", () => {
    expect(formatInstant('2027-04-13T14:32:00-09:30', 'en')).toBe('13 APR 14:32 UTC-09:30');
  });

  it("shows a server time in the reader's time zone", () => {
    expect(formatInstant(localDate.toISOString(), 'en')).toBe('13 APR 14:32');
  });
});

it.each([
  [-5000, '0 s'],
  [125_000, '2 min'],
  [5 * 3_600_000, '5 h'],
  [3 * 86_400_000, '3 d'],
])('formatAge writes %d ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs, 'en')).toBe(expected);
});

it('formatDuration pads the minutes after an hour', () => {
  expect(formatDuration(65 * 60_000)).toBe('1 h 05 min');
});
