import { toOffsetIsoString } from '@/lib/time';

import { fromPickerDate, getForeignOffset, toPickerDate } from '../wall-clock';

// No time zone has this offset, so it is foreign wherever the test runs.
const siteTime = '2027-04-13T14:32:00+05:15';

it('opens the picker on the time at the site', () => {
  expect(toPickerDate(siteTime)).toEqual(new Date(2027, 3, 13, 14, 32));
});

it('keeps the offset of the site when the time is changed', () => {
  expect(fromPickerDate(new Date(2027, 3, 13, 15, 0), siteTime)).toBe('2027-04-13T15:00:00+05:15');
});

it('gives a first value the offset of the device', () => {
  const pickerDate = new Date(2027, 3, 13, 15, 0);

  expect(fromPickerDate(pickerDate, undefined)).toBe(toOffsetIsoString(pickerDate));
});

it('does not call the offset of the device foreign', () => {
  expect(getForeignOffset(toOffsetIsoString(new Date(2027, 6, 1)))).toBeNull();
});
