import { openSettings } from 'expo-linking';
import { BackHandler, PixelRatio } from 'react-native';

import type { SystemAdapter } from '@/adapters/system';

export function createNativeSystemAdapter(): SystemAdapter {
  return {
    openSettings,
    getTextScale: () => PixelRatio.getFontScale(),
    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
