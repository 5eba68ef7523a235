import { createStore } from 'zustand/vanilla';

export const gpsModes = ['fix', 'walk', 'none', 'approximate', 'servicesOff'] as const;
export const locationPermissions = ['always', 'whileUsing', 'undetermined', 'denied'] as const;
export const mediaPermissions = ['granted', 'denied'] as const;
export const networkTypes = ['wifi', 'cellular'] as const;
/** `real` is the Python server; every other mode is the in-memory fake API. */
export const apiModes = ['real', 'fake', 'slow', 'timeout', '401', '403', '500'] as const;

/** The simulated phone. The dev panel and Playwright write it; the fake adapters read it. */
export interface DeviceState {
  isAirplaneMode: boolean;
  networkType: (typeof networkTypes)[number];
  apiMode: (typeof apiModes)[number];
  gpsMode: (typeof gpsModes)[number];
  /** Where the receiver is. In `walk` mode the dev entry moves it once a second. */
  gpsPosition: { lat: number; lon: number; accuracyM: number; altitudeM: number | null };
  locationPermission: (typeof locationPermissions)[number];
  cameraPermission: (typeof mediaPermissions)[number];
  photoLibraryPermission: (typeof mediaPermissions)[number];
  hasMapboxToken: boolean;
  /** Fails every base map load while the phone has a network link. */
  isMapServerDown: boolean;
  isStorageFull: boolean;
  /** The phone's text size setting, where 1 is the default. */
  textScale: number;
}

export const deviceStore = createStore<DeviceState>(() => ({
  isAirplaneMode: false,
  networkType: 'wifi',
  apiMode: 'real',
  gpsMode: 'fix',
  gpsPosition: { lat: 36.2025, lon: 36.1606, accuracyM: 4, altitudeM: 89 },
  locationPermission: 'always',
  cameraPermission: 'granted',
  photoLibraryPermission: 'granted',
  hasMapboxToken: true,
  isMapServerDown: false,
  isStorageFull: false,
  textScale: 1,
}));
