import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';
import type {SecureStorage} from '../../types/storage';

// The library's default `accessControl` shows a biometric prompt on each call.
const OPTIONS = {
  service: 'com.pilgrimgatefinder',
  accessControl: 'none',
} as const;

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await getItem(key, OPTIONS);
    return item?.value ?? null;
  },
  async setItem(key, value) {
    await setItem(key, value, OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, OPTIONS);
  },
};
