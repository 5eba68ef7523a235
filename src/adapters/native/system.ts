import { reloadAppAsync } from 'expo';
import { openSettings } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { BackHandler, PixelRatio } from 'react-native';

import type { SystemAdapter } from '@/adapters/system';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

export function createNativeSystemAdapter(): SystemAdapter {
  const launchTimeZone = getTimeZone();
  return {
    openSettings,
    getTextScale: () => PixelRatio.getFontScale(),
    hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
    restartApp: () => reloadAppAsync(),
    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
