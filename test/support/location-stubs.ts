import type { AppAdapters } from '@/adapters/app-adapters';
import type { BackgroundLocationAdapter } from '@/adapters/background-location';
import type { LocationAccess, LocationAdapter, LocationFix } from '@/adapters/location';

/** The system's side of background location, which outlives a restart of the app. */
export interface LocationSystem {
  adapters: Pick<AppAdapters, 'backgroundLocation' | 'location'>;
  access: LocationAccess;
  isAlwaysAllowed: boolean;
  isUpdating: boolean;
  deliverFixes(fixes: LocationFix[]): Promise<void>;
}

export function createLocationSystem(): LocationSystem {
  let fixListener: ((fixes: LocationFix[]) => Promise<void>) | null = null;

  const location: LocationAdapter = {
    getAccess: async () => system.access,
    requestAccess: async () => system.access,
    watchFixes: async () => () => {},
    openServicesSettings: async () => {},
  };
  const backgroundLocation: BackgroundLocationAdapter = {
    hasPermission: async () => system.isAlwaysAllowed,
    requestPermission: async () => {},
    setFixListener: (listener) => void (fixListener = listener),
    hasStartedUpdates: async () => system.isUpdating,
    startUpdates: async () => void (system.isUpdating = true),
    renewUpdates: async () => {},
    stopUpdates: async () => void (system.isUpdating = false),
  };
  const system: LocationSystem = {
    adapters: { backgroundLocation, location },
    access: { permission: 'granted', isPrecise: true, areServicesEnabled: true },
    isAlwaysAllowed: true,
    isUpdating: false,
    deliverFixes: async (fixes) => fixListener?.(fixes),
  };
  return system;
}
