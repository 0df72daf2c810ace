import type {Services} from '../../types/services';
import {createApiClient} from '../api/apiClient';
import {loadStores} from '../storage/loadStores';
import {getWatchedItems, pollAlerts} from './pollAlerts';

/** One poll for Android's headless task, which runs while the app is not mounted. */
export async function runBackgroundPoll(services: Services): Promise<void> {
  const stores = await loadStores(services);
  const apiClient = createApiClient(services, stores);
  // An app opened meanwhile loads its own stores and polls, so this poll must end.
  const unsubscribe = services.appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      apiClient.closeClient();
    }
  });

  try {
    await pollAlerts({apiClient, services, stores});
  } finally {
    unsubscribe();
  }
  if (getWatchedItems(stores).length === 0) {
    await services.backgroundFetch.stopSchedule();
  }
}
