import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationAccess, LocationAdapter, LocationFix } from '@/adapters/location';

async function describeAccess(
  response: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // Android reports an expired "Only this time" as denied, although it would prompt again.
  const canPromptAgain = response.status === 'denied' && response.canAskAgain;
  return {
    permission: canPromptAgain ? 'undetermined' : response.status,
    isPrecise: response.ios?.accuracy !== 'reduced' && response.android?.accuracy !== 'coarse',
    areServicesEnabled: await Location.hasServicesEnabledAsync(),
  };
}

export function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  // Both systems mark a missing measurement with an accuracy of zero or less.
  const hasAccuracy = coords.accuracy !== null && coords.accuracy > 0;
  const hasAltitude =
    coords.altitudeAccuracy === null || coords.altitudeAccuracy > 0 || coords.altitude !== 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: hasAccuracy ? coords.accuracy : null,
    altitudeM: hasAltitude ? coords.altitude : null,
    timestampMs: timestamp,
  };
}

export function createNativeLocationAdapter(): LocationAdapter {
  return {
    getAccess: async () => describeAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => describeAccess(await Location.requestForegroundPermissionsAsync()),

    async watchFixes(onFix) {
      const subscription = await Location.watchPositionAsync(
        {
          accuracy: Location.Accuracy.BestForNavigation,
          timeInterval: 1000,
          distanceInterval: 0,
          // Android's dialog asks for network positioning, and declining it would stop the GPS too.
          mayShowUserSettingsDialog: false,
        },
        (location) => onFix(convertLocation(location)),
      );
      return () => subscription.remove();
    },

    // iOS has no public link to its Location Services screen.
    openServicesSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
