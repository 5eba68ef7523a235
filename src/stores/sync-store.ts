import { useStore } from 'zustand';

import type { SyncState } from '@/services/sync/sync-state';

import { useServices } from './use-services';

export function useSyncStore<Slice>(selector: (state: SyncState) => Slice): Slice {
  return useStore(useServices().teamSync.store, selector);
}

/** False only once the server is known not to answer, so that a launch does not flash "offline". */
export function useIsOnline(): boolean {
  return useSyncStore(({ serverStatus }) => ['unknown', 'reachable'].includes(serverStatus));
}
