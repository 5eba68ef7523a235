import { createStore } from 'zustand/vanilla';

import type { LifecycleAdapter } from '@/adapters/lifecycle';

export interface FakeLifecycleAdapter extends LifecycleAdapter {
  setActive(isActive: boolean): void;
}

export function createFakeLifecycleAdapter(): FakeLifecycleAdapter {
  const store = createStore(() => true);
  return {
    isActive: store.getState,
    subscribe: (listener) => store.subscribe((isActive) => listener(isActive)),
    setActive: (isActive) => store.setState(isActive),
  };
}
