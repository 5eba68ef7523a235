import type { BackgroundLocationAdapter } from '@/adapters/background-location';
import type { LocationFix } from '@/adapters/location';

import { deviceStore } from '../device-state';
import { createFakeLocationAdapter } from './location';

/** A phone remembers a started location task across a kill; this key does so across a reload. */
const startedStorageKey = 'sectormark-location-task';

/** Delivers the fake receiver's fixes. A hidden tab counts as the background. */
export function createFakeBackgroundLocationAdapter(): BackgroundLocationAdapter {
  // Screen tests run this fake outside a browser.
  const { localStorage, document } = globalThis as Partial<typeof globalThis>;
  const receiver = createFakeLocationAdapter();
  let fixListener: ((fixes: LocationFix[]) => Promise<void>) | null = null;
  let subscription: Promise<() => void> | null = null;

  function hasPermission(): boolean {
    return deviceStore.getState().locationPermission === 'always';
  }

  function hasStartedUpdates(): boolean {
    return Boolean(localStorage?.getItem(startedStorageKey));
  }

  function watchReceiver(): void {
    subscription ??= receiver.watchFixes((fix) => {
      if (hasPermission() || !document?.hidden) void fixListener?.([fix]);
    });
  }

  return {
    hasPermission: async () => hasPermission(),
    // The simulated user keeps the permission that the dev panel sets.
    requestPermission: async () => {},

    setFixListener(listener) {
      fixListener = listener;
      if (hasStartedUpdates()) watchReceiver();
    },

    hasStartedUpdates: async () => hasStartedUpdates(),

    async startUpdates() {
      localStorage?.setItem(startedStorageKey, 'started');
      watchReceiver();
    },

    // The fake receiver never drops its subscription.
    renewUpdates: async () => {},

    async stopUpdates() {
      localStorage?.removeItem(startedStorageKey);
      const endedSubscription = subscription;
      subscription = null;
      (await endedSubscription)?.();
    },
  };
}
