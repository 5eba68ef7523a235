import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ThemeName } from '@theme/tokens';

import type { BaseMap } from '@/lib/map/base-maps';

export const styleUrls: Record<BaseMap, Record<ThemeName, string>> = {
  street: {
    light: 'mapbox://styles/mapbox/streets-v12',
    dark: 'mapbox://styles/mapbox/dark-v11',
  },
  satellite: {
    light: 'mapbox://styles/mapbox/satellite-streets-v12',
    dark: 'mapbox://styles/mapbox/satellite-streets-v12',
  },
};

let initialization: Promise<void> | null = null;

function getAccessToken(): string {
  return process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() ?? '';
}

export function hasAccessToken(): boolean {
  return getAccessToken() !== '';
}

async function configureMapbox(): Promise<void> {
  if (!hasAccessToken()) throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN is not set');
  await setAccessToken(getAccessToken());
  setTelemetryEnabled(false);
}

/** Await this before any other use of Mapbox: without a token, Android crashes the process. */
export function initializeMapbox(): Promise<void> {
  initialization ??= configureMapbox();
  return initialization;
}
