import type {KeyValueStorage} from '../../src/types/storage';

export interface StorageControls {
  setReadFailing(isFailing: boolean): void;
  /** Applies to removals too. */
  setWriteFailing(isFailing: boolean): void;
  /** Counts calls, not keys. */
  getReadCount(): number;
  /** Returns the stored values without counting as a read. */
  getEntries(): Record<string, string>;
}

export type FakeStorage = KeyValueStorage & StorageControls;

export function createFakeStorage(
  initialEntries: Record<string, string> = {},
): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));
  let isReadFailing = false;
  let isWriteFailing = false;
  let readCount = 0;

  function beginRead(): void {
    readCount += 1;
    if (isReadFailing) {
      throw new Error('Storage read failed: isReadFailing=true');
    }
  }

  function beginWrite(): void {
    if (isWriteFailing) {
      throw new Error('Storage write failed: isWriteFailing=true');
    }
  }

  return {
    async getMany(keys) {
      beginRead();
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },
    async getAllKeys() {
      beginRead();
      return [...entries.keys()];
    },
    async setItem(key, value) {
      beginWrite();
      entries.set(key, value);
    },
    async removeMany(keys) {
      beginWrite();
      keys.forEach(key => entries.delete(key));
    },
    setReadFailing(isFailing) {
      isReadFailing = isFailing;
    },
    setWriteFailing(isFailing) {
      isWriteFailing = isFailing;
    },
    getReadCount: () => readCount,
    getEntries: () => Object.fromEntries(entries),
  };
}
