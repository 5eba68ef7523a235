import * as Location from 'expo-location';
import { defineTask, getTaskOptionsAsync } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import { createNativeBackgroundLocationAdapter } from '../background-location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), getTaskOptionsAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const adapter = createNativeBackgroundLocationAdapter();
const notification = { title: 'Recording a track', body: 'Tap to open' };

async function runTask(data: unknown) {
  const listener = jest.fn();
  adapter.setFixListener(listener);
  const [taskName = '', executeTask] = jest.mocked(defineTask).mock.lastCall ?? [];
  await executeTask?.({ data, error: null, executionInfo: { eventId: '1', taskName } });
  return listener;
}

async function getStartOptions() {
  await adapter.startUpdates(notification);
  return jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1];
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

it('hands the locations of a task run to the listener', async () => {
  const coords = {
    latitude: 36.2,
    longitude: 36.1,
    accuracy: 4,
    altitude: 89,
    altitudeAccuracy: 3,
  };

  const listener = await runTask({ locations: [{ coords, timestamp: 1000 }] });

  expect(listener).toHaveBeenCalledWith([
    { lat: 36.2, lon: 36.1, accuracyM: 4, altitudeM: 89, timestampMs: 1000 },
  ]);
});

it('ignores a task run without locations', async () => {
  expect(await runTask(null)).not.toHaveBeenCalled();
});

it('starts the task that it defined', async () => {
  await runTask(null);
  await adapter.startUpdates(notification);

  const definedName = jest.mocked(defineTask).mock.lastCall?.[0];
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(definedName, expect.anything());
});

it('runs as a foreground service that survives closing the app', async () => {
  expect((await getStartOptions())?.foregroundService).toMatchObject({
    notificationTitle: notification.title,
    notificationBody: notification.body,
    killServiceOnDestroy: false,
  });
});

it('keeps updates coming while the user stands still', async () => {
  expect(await getStartOptions()).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
});

it('starts on Android 13 even when notifications are refused', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

  await adapter.startUpdates(notification);

  expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
});

it('renews updates with the options that the system stored', async () => {
  const storedOptions = { timeInterval: 2000 };
  jest.mocked(getTaskOptionsAsync).mockResolvedValue(storedOptions);

  await adapter.renewUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    expect.any(String),
    storedOptions,
  );
});

it('does not stop a task that is not running, which the library rejects', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);

  await adapter.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
