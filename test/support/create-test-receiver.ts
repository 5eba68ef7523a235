import type { LocationAccess, LocationFix } from '@/adapters/location';
import { createPositionTracker } from '@/services/position/position-tracker';

export const antakya = { lat: 36.2025, lon: 36.1606 };

/** Returns a position tracker on a provider that the test drives. Needs fake timers. */
export function createTestReceiver(initialAccess: Partial<LocationAccess> = {}) {
  const access: LocationAccess = {
    permission: 'granted',
    isPrecise: true,
    areServicesEnabled: true,
    ...initialAccess,
  };
  const fixListeners = new Set<(fix: LocationFix) => void>();
  const lifecycleListeners = new Set<(isActive: boolean) => void>();
  let isActive = true;

  const location = {
    getAccess: jest.fn(async () => ({ ...access })),
    requestAccess: jest.fn(async () => Object.assign(access, { permission: 'granted' })),
    watchFixes: jest.fn(async (onFix: (fix: LocationFix) => void) => {
      fixListeners.add(onFix);
      return (): void => void fixListeners.delete(onFix);
    }),
    openServicesSettings: jest.fn(),
  };
  const lifecycle = {
    isActive: () => isActive,
    subscribe(listener: (isActive: boolean) => void) {
      lifecycleListeners.add(listener);
      return () => void lifecycleListeners.delete(listener);
    },
  };
  const tracker = createPositionTracker({ adapters: { location, lifecycle } });

  return {
    tracker,
    location,
    access,
    getState: tracker.store.getState,
    getWatchCount: () => fixListeners.size,

    async acquireReceiver() {
      const releaseReceiver = tracker.acquireReceiver();
      await jest.advanceTimersByTimeAsync(0);
      return releaseReceiver;
    },

    emitFix(changes: Partial<LocationFix> = {}) {
      const fix = { ...antakya, accuracyM: 4, altitudeM: 89, timestampMs: Date.now(), ...changes };
      fixListeners.forEach((listener) => listener(fix));
    },

    async setActive(value: boolean) {
      isActive = value;
      lifecycleListeners.forEach((listener) => listener(value));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
