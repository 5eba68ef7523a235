import type { SystemAdapter } from '@/adapters/system';

import { deviceStore } from '../device-state';
import { devPanelStore } from '../panel/panel-store';

/** The dev panel stands in for the phone's settings, and Escape for the back button. */
export function createFakeSystemAdapter(): SystemAdapter {
  return {
    openSettings: async () => devPanelStore.setState({ isOpen: true }),
    getTextScale: () => deviceStore.getState().textScale,
    // A browser follows a change of time zone by itself.
    hasTimeZoneChanged: () => false,
    restartApp: async () => location.reload(),
    interceptBackButton(listener) {
      const handleKeyDown = (event: KeyboardEvent) => event.key === 'Escape' && listener();
      // Jest has no document.
      globalThis.document?.addEventListener('keydown', handleKeyDown);
      return () => globalThis.document?.removeEventListener('keydown', handleKeyDown);
    },
  };
}
