import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionType } from '@/adapters/connectivity';

/** Whether our server answers. The phone's link says nothing about that. */
export type ServerStatus = 'unknown' | 'reachable' | 'unreachable' | 'captivePortal';

export interface SyncState {
  connectionType: ConnectionType;
  serverStatus: ServerStatus;
  isSyncing: boolean;
  /** When the team's records were last read to the end. */
  lastSyncedAt: string | null;
  hasOlderMessages: boolean;
  /** The last attempt to store what the server sent failed for lack of space. */
  isStorageFull: boolean;
  /** The `sequence` of each outbox item in flight. */
  sendingSequences: number[];
  /** The fraction sent, from 0 to 1, of each photo in flight. */
  photoProgress: Record<string, number>;
  /** The photos sent since none was left to send. */
  sentPhotoCount: number;
  /** When each waiting upload is due, by `performance.now()`, which no change of the date moves. */
  retryDueAt: Record<string, number>;
  /** The user chose to send the waiting photos without Wi-Fi. */
  isPhotoHoldLifted: boolean;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    connectionType: 'none',
    serverStatus: 'unknown',
    isSyncing: false,
    lastSyncedAt: null,
    hasOlderMessages: false,
    isStorageFull: false,
    sendingSequences: [],
    photoProgress: {},
    sentPhotoCount: 0,
    retryDueAt: {},
    isPhotoHoldLifted: false,
  }));
}

export function arePhotosHeld(state: SyncState, holdsPhotosUntilWifi: boolean): boolean {
  return holdsPhotosUntilWifi && state.connectionType !== 'wifi' && !state.isPhotoHoldLifted;
}
