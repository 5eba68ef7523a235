import type { LocationAccess, LocationAdapter, LocationFix } from '@/adapters/location';

import { deviceStore } from '../device-state';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;

async function getAccess(): Promise<LocationAccess> {
  const { gpsMode, locationPermission } = deviceStore.getState();
  return {
    permission: locationPermission === 'denied' ? 'denied' : 'granted',
    isPrecise: gpsMode !== 'approximate',
    areServicesEnabled: gpsMode !== 'servicesOff',
  };
}

function readFix(): LocationFix | null {
  const { gpsMode, gpsPosition, locationPermission } = deviceStore.getState();
  if (locationPermission === 'denied' || gpsMode === 'none' || gpsMode === 'servicesOff') {
    return null;
  }
  const fix = { ...gpsPosition, timestampMs: Date.now() };
  if (gpsMode !== 'approximate') return fix;
  return {
    ...fix,
    lat: Number(fix.lat.toFixed(2)),
    lon: Number(fix.lon.toFixed(2)),
    accuracyM: APPROXIMATE_ACCURACY_M,
    altitudeM: null,
  };
}

/** A receiver that reports `deviceStore`'s position when it changes, and once a second. */
export function createFakeLocationAdapter(): LocationAdapter {
  return {
    getAccess,
    requestAccess: getAccess,

    async watchFixes(onFix) {
      function emitFix(): void {
        const fix = readFix();
        if (fix) onFix(fix);
      }
      const interval = setInterval(emitFix, FIX_INTERVAL_MS);
      const unsubscribe = deviceStore.subscribe(emitFix);
      emitFix();
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },

    // The simulated user turns location on and returns to the app.
    openServicesSettings: async () => deviceStore.setState({ gpsMode: 'fix' }),
  };
}
