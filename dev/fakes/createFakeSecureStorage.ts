import type {SecureStorage} from '../../src/types/storage';
import {createFakeStorage, type StorageControls} from './createFakeStorage';

export type FakeSecureStorage = SecureStorage & StorageControls;

export function createFakeSecureStorage(
  initialEntries: Record<string, string> = {},
): FakeSecureStorage {
  const storage = createFakeStorage(initialEntries);

  return {
    ...storage,
    getItem: async key => (await storage.getMany([key]))[key],
    removeItem: key => storage.removeMany([key]),
  };
}
