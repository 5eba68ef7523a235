import type { ImperativeRouter } from 'expo-router';

import type { AppServices } from '@/services/app-services';

import type { DeviceState } from './device-state';

/** What the browser preview exposes to Playwright and to the developer console. */
export interface DevControls {
  services: AppServices;
  router: ImperativeRouter;
  setDeviceState(change: Partial<DeviceState>): void;
}

declare global {
  interface Window {
    sectormarkDev: DevControls;
  }
}
