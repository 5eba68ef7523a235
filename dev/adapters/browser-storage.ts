import { Asset } from 'expo-asset';
import { createStore, entries, type UseStore } from 'idb-keyval';
import initSqlJs from 'sql.js';

import type { FakeStorage } from './core-adapters';

const databaseKey = 'sqlite';

/** The explicit commit lets the write finish even if the page unloads straight after it. */
function writeEntry(store: UseStore, key: string, value: unknown) {
  void store('readwrite', (objectStore) => {
    if (value === undefined) objectStore.delete(key);
    else objectStore.put(value, key);
    objectStore.transaction.commit();
  });
}

/** Returns a map that starts with what IndexedDB holds and writes every change through to it. */
async function openPersistentMap<Value>(name: string): Promise<Map<string, Value>> {
  const store = createStore(`sectormark-${name}`, name);

  class PersistentMap extends Map<string, Value> {
    override set(key: string, value: Value) {
      if (isLoaded) writeEntry(store, key, value);
      return super.set(key, value);
    }

    override delete(key: string) {
      writeEntry(store, key, undefined);
      return super.delete(key);
    }
  }

  let isLoaded = false;
  const map = new PersistentMap(await entries<string, Value>(store));
  isLoaded = true;
  return map;
}

/** The preview's storage, in IndexedDB, so that reloading the page restarts the app. */
export async function openBrowserStorage(): Promise<FakeStorage> {
  const wasmUri = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri;
  const [sqlite, databaseFiles, files, secrets] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUri }),
    openPersistentMap<Uint8Array>('database'),
    openPersistentMap<Uint8Array<ArrayBuffer>>('files'),
    openPersistentMap<string>('secrets'),
  ]);
  const database = new sqlite.Database(databaseFiles.get(databaseKey));
  let isSaveScheduled = false;

  // Transactions are synchronous, so none is open when a microtask runs.
  function scheduleSave() {
    if (isSaveScheduled) return;
    isSaveScheduled = true;
    queueMicrotask(() => {
      isSaveScheduled = false;
      databaseFiles.set(databaseKey, database.export());
    });
  }

  return { database, files, secrets, onDatabaseWrite: scheduleSave };
}
