import { themeColors } from '@theme/tokens';
import * as Location from 'expo-location';
import { defineTask, getTaskOptionsAsync } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import type {
  BackgroundLocationAdapter,
  RecordingNotification,
} from '@/adapters/background-location';

import { convertLocation } from './location';

/** The system stores this name with the running task, so changing it ends a recording. */
const taskName = 'sectormark-track-recording';
const FIRST_ANDROID_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

function createTaskOptions({ title, body }: RecordingNotification): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.BestForNavigation,
    // The recorder filters. A distance filter here would make standing still look like a gap.
    timeInterval: 2000,
    distanceInterval: 0,
    activityType: Location.ActivityType.Fitness,
    // The native default is true, and iOS does not resume paused updates in the background.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      notificationColor: themeColors.light.accent,
      killServiceOnDestroy: false,
    },
  };
}

/** Without this permission the recording still runs, but Android hides its notification. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (Platform.Version < FIRST_ANDROID_API_LEVEL_WITH_NOTIFICATION_PERMISSION) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

export function createNativeBackgroundLocationAdapter(): BackgroundLocationAdapter {
  return {
    hasPermission: async () => (await Location.getBackgroundPermissionsAsync()).granted,

    async requestPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },

    setFixListener(listener) {
      // iOS reports a lost signal as an error without data, and keeps trying.
      defineTask<{ locations?: Location.LocationObject[] } | null>(taskName, async ({ data }) => {
        if (data?.locations) await listener(data.locations.map(convertLocation));
      });
    },

    hasStartedUpdates: () => Location.hasStartedLocationUpdatesAsync(taskName),

    async startUpdates(notification) {
      await requestNotificationPermission();
      await Location.startLocationUpdatesAsync(taskName, createTaskOptions(notification));
    },

    async renewUpdates() {
      const options = await getTaskOptionsAsync<Location.LocationTaskOptions | null>(taskName);
      if (options) await Location.startLocationUpdatesAsync(taskName, options);
    },

    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(taskName)) {
        await Location.stopLocationUpdatesAsync(taskName);
      }
    },
  };
}
