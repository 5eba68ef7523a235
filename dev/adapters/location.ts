import type { LocationAccess, LocationAdapter, LocationFix } from '@/adapters/location';

import { deviceStore } from '../device-state';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;

function getPermission(): LocationAccess['permission'] {
  const { locationPermission } = deviceStore.getState();
  const isGranted = locationPermission === 'always' || locationPermission === 'whileUsing';
  return isGranted ? 'granted' : locationPermission;
}

async function getAccess(): Promise<LocationAccess> {
  const { gpsMode } = deviceStore.getState();
  return {
    permission: getPermission(),
    isPrecise: gpsMode !== 'approximate',
    areServicesEnabled: gpsMode !== 'servicesOff',
  };
}

function readFix(): LocationFix | null {
  const { gpsMode, gpsPosition } = deviceStore.getState();
  if (getPermission() !== 'granted' || gpsMode === 'none' || gpsMode === 'servicesOff') {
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
    // The simulated user dismisses the prompt and keeps the permission that the dev panel sets.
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
