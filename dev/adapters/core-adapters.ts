import type { Database } from 'sql.js';

import type { CoreAdapters } from '@/adapters/app-adapters';
import type { ConnectivityAdapter } from '@/adapters/connectivity';
import type { SecureStorageAdapter } from '@/adapters/secure-storage';

import type { DeviceState } from '../device-state';
import { createFakeDatabaseAdapter } from './database';
import type { DeviceStore } from './device-store';
import { createFakeFilesAdapter, type FileContents } from './files';
import { createFakeLifecycleAdapter } from './lifecycle';
import { createFakeNetworkAdapter, type FetchHandler } from './network';

/** What a phone keeps when its app is restarted. */
export interface FakeStorage {
  database: Database;
  files: FileContents;
  secrets: Map<string, string>;
  onDatabaseWrite?: () => void;
}

interface FakeCoreOptions {
  device: DeviceStore;
  storage: FakeStorage;
  serverUrl: string;
  fetch: FetchHandler;
}

function createFakeConnectivityAdapter(device: DeviceStore): ConnectivityAdapter {
  const getConnectionType = (state: DeviceState) =>
    state.isAirplaneMode ? 'none' : state.networkType;
  return {
    subscribe(listener) {
      listener(getConnectionType(device.getState()));
      return device.subscribe((state) => listener(getConnectionType(state)));
    },
  };
}

function createFakeSecureStorageAdapter(secrets: Map<string, string>): SecureStorageAdapter {
  return {
    getItem: async (key) => secrets.get(key) ?? null,
    setItem: async (key, value) => void secrets.set(key, value),
    deleteItem: async (key) => void secrets.delete(key),
  };
}

/** Runs in a browser and in Node. */
export function createFakeCoreAdapters(options: FakeCoreOptions): CoreAdapters {
  const { device, storage, serverUrl, fetch } = options;
  const files = createFakeFilesAdapter(storage.files, device);
  return {
    // No OS is there to run the task.
    backgroundTask: { registerTask: async () => undefined },
    connectivity: createFakeConnectivityAdapter(device),
    database: createFakeDatabaseAdapter(storage.database, device, storage.onDatabaseWrite),
    files,
    ids: { createId: () => crypto.randomUUID() },
    lifecycle: createFakeLifecycleAdapter(),
    log: { writeLine: (line) => console.info(line) },
    network: createFakeNetworkAdapter({ serverUrl, fetch, files, device }),
    secureStorage: createFakeSecureStorageAdapter(storage.secrets),
  };
}
