import type { LocationAccess } from '@/adapters/location';

import { createLocationSystem } from '../../../../test/support/location-stubs';
import { readRecordingAccess, requestRecordingAccess } from '../recording-access';

function createSystem(access: Partial<LocationAccess>) {
  const system = createLocationSystem();
  system.access = { ...system.access, ...access };
  system.isAlwaysAllowed = false;
  return system;
}

it.each<[Partial<LocationAccess>, string]>([
  [{}, 'whileUsing'],
  [{ permission: 'undetermined' }, 'undetermined'],
  [{ permission: 'denied' }, 'denied'],
  [{ isPrecise: false }, 'approximate'],
  [{ areServicesEnabled: false }, 'servicesOff'],
])('reads %j as %s', async (access, expectedAccess) => {
  expect(await readRecordingAccess(createSystem(access).adapters)).toBe(expectedAccess);
});

it.each([
  ['asks for "always" once "while using" is granted', 'granted', 1],
  ['does not ask for "always" after a refusal', 'denied', 0],
] as const)('%s', async (_name, permission, expectedRequestCount) => {
  const { adapters } = createSystem({ permission });
  const requestPermission = jest.spyOn(adapters.backgroundLocation, 'requestPermission');

  await requestRecordingAccess(adapters);

  expect(requestPermission).toHaveBeenCalledTimes(expectedRequestCount);
});
