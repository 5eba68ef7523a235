import type { StoreApi } from 'zustand/vanilla';

import type { DeviceState } from '../device-state';

/** The preview has one simulated phone; a test has one for each phone that it creates. */
export type DeviceStore = StoreApi<DeviceState>;
