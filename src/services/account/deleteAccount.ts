import {deleteToken} from '../api/tokenStorage';
import type {AccountDependencies} from './accountDependencies';

/** The language, and the purchase, which belongs to the store account. */
const RETAINED_STORE_NAMES = ['settings', 'entitlement'];

export type DeletionOutcome = 'deleted' | 'serverFailed' | 'phoneFailed';

async function clearPhone({
  services,
  stores,
}: AccountDependencies): Promise<void> {
  const {notifications, photoFiles, secureStorage, storage} = services;

  // First, so that a crash during the other writes cannot publish a post later.
  await stores.postQueue.resetValue();
  await Promise.all(
    Object.entries(stores)
      .filter(([name]) => !RETAINED_STORE_NAMES.includes(name))
      .map(([, store]) => store.resetValue()),
  );
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.includes('.backup.')));
  await deleteToken(secureStorage);
  const fileNames = await photoFiles.listPhotos();
  await Promise.all(
    fileNames.map(fileName => photoFiles.deletePhoto(fileName)),
  );
  await notifications.dismissAllNotifications();
}

/** Clears the server and then the phone. After `serverFailed`, the phone is unchanged. */
export async function deleteAccount(
  dependencies: AccountDependencies,
): Promise<DeletionOutcome> {
  try {
    await dependencies.apiClient.deleteAccount();
  } catch {
    return 'serverFailed';
  }
  try {
    await clearPhone(dependencies);
  } catch {
    return 'phoneFailed';
  }
  return 'deleted';
}
