import * as SecureStore from 'expo-secure-store';

import type { SecureStorageAdapter } from '@/adapters/secure-storage';

// The background task reads the tokens while the screen is locked. A backup must not carry them to
// another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeSecureStorageAdapter(): SecureStorageAdapter {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
