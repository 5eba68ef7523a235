import * as Location from 'expo-location';

import { convertLocation, createNativeLocationAdapter } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(),
}));

const adapter = createNativeLocationAdapter();

function mockPermission(details: object): void {
  const response = { status: 'granted', ...details } as Location.LocationPermissionResponse;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
}

function createLocation(changes: Partial<Location.LocationObjectCoords>): Location.LocationObject {
  const motion = { heading: null, speed: null };
  const coords = {
    latitude: 36.2,
    longitude: 36.1,
    accuracy: 4,
    altitude: 89,
    altitudeAccuracy: 6,
  };
  return { timestamp: 1000, coords: { ...coords, ...motion, ...changes } };
}

describe('getAccess', () => {
  it.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('reads %j as isPrecise %s', async (details, isPrecise) => {
    mockPermission(details);
    expect(await adapter.getAccess()).toMatchObject({ permission: 'granted', isPrecise });
  });

  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('reads a denial with canAskAgain %s as %s', async (canAskAgain, permission) => {
    mockPermission({ status: 'denied', canAskAgain });
    expect(await adapter.getAccess()).toMatchObject({ permission });
  });

  it('shows no prompt', async () => {
    mockPermission({ status: 'undetermined' });
    await adapter.getAccess();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('watchFixes', () => {
  const subscription = { remove: jest.fn() };
  beforeEach(() => jest.mocked(Location.watchPositionAsync).mockResolvedValue(subscription));

  it("does not depend on Android's network positioning", async () => {
    await adapter.watchFixes(jest.fn());
    expect(jest.mocked(Location.watchPositionAsync).mock.lastCall?.[0]).toMatchObject({
      mayShowUserSettingsDialog: false,
    });
  });

  it('removes the subscription when stopped', async () => {
    const stopWatching = await adapter.watchFixes(jest.fn());
    stopWatching();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('convertLocation', () => {
  it("keeps the provider's own timestamp", () => {
    expect(convertLocation(createLocation({}))).toEqual({
      lat: 36.2,
      lon: 36.1,
      accuracyM: 4,
      altitudeM: 89,
      timestampMs: 1000,
    });
  });

  it.each([0, -1])('reads an accuracy of %d as unknown', (accuracy) => {
    expect(convertLocation(createLocation({ accuracy })).accuracyM).toBeNull();
  });

  it('reads an unmeasured altitude as unknown, not as sea level', () => {
    expect(
      convertLocation(createLocation({ altitude: 0, altitudeAccuracy: -1 })).altitudeM,
    ).toBeNull();
  });
});
