import { useStore } from 'zustand';

import type { SessionState } from '@/services/session/session-state';

import { useServices } from './use-services';

export function useSessionStore<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useServices().session.store, selector);
}
