import type {SecureStorage} from '../../types/storage';

// The install secret can always obtain a new token, so no function here rejects.
const TOKEN_KEY = 'apiToken';

/** Resolves to null for another installation's token, which iOS keeps after an uninstall. */
export async function readToken(
  secureStorage: SecureStorage,
  installId: string,
): Promise<string | null> {
  const prefix = `${installId}:`;
  const storedText = await secureStorage.getItem(TOKEN_KEY).catch(() => null);
  return storedText?.startsWith(prefix)
    ? storedText.slice(prefix.length)
    : null;
}

export function writeToken(
  secureStorage: SecureStorage,
  installId: string,
  token: string,
): Promise<void> {
  return secureStorage
    .setItem(TOKEN_KEY, `${installId}:${token}`)
    .catch(() => undefined);
}

export function deleteToken(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(TOKEN_KEY).catch(() => undefined);
}
