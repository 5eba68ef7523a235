import { AppState } from 'react-native';

import type { LifecycleAdapter } from '@/adapters/lifecycle';

// `inactive` is iOS's state behind a permission prompt or the control centre; the app is still open.
function isForegroundState(state: string): boolean {
  return state !== 'background';
}

export function createNativeLifecycleAdapter(): LifecycleAdapter {
  return {
    isActive: () => isForegroundState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(isForegroundState(state)),
      );
      return () => subscription.remove();
    },
  };
}
