import type {
  KeyValueStorage,
  SecureStorage,
} from '../../../../src/types/storage';
import {APP_DATA_PREFIX} from '../installation';
import {getPhoneKey, listStoredNames} from '../phoneStorage';

export function createPreviewStorage(): KeyValueStorage {
  const prefix = `${APP_DATA_PREFIX}storage/`;
  const keyPrefix = getPhoneKey(prefix);

  return {
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, localStorage.getItem(keyPrefix + key)]),
      ),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeMany: async keys =>
      keys.forEach(key => localStorage.removeItem(keyPrefix + key)),
    getAllKeys: async () => listStoredNames(prefix),
  };
}

/** Outlives a reinstall, as the iOS keychain does. */
export function createPreviewSecureStorage(): SecureStorage {
  const keyPrefix = getPhoneKey('keychain/');

  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}
