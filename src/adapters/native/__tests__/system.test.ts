import { createNativeSystemAdapter } from '../system';

const mockCalendar = { timeZone: '' };

jest.mock('expo-localization', () => ({ getCalendars: () => [mockCalendar] }));

it.each([
  ['Pacific/Auckland', false],
  ['Europe/Istanbul', true],
])('after a launch in Auckland, reports %s as changed: %s', (timeZone, expected) => {
  mockCalendar.timeZone = 'Pacific/Auckland';
  const system = createNativeSystemAdapter();

  mockCalendar.timeZone = timeZone;

  expect(system.hasTimeZoneChanged()).toBe(expected);
});
