export interface KeyValueStorage {
  /** A key with no stored value maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/**
 * The keychain or keystore. Any call may reject, for example on a phone with no
 * screen lock, and on iOS a value outlives the installation that wrote it.
 */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
