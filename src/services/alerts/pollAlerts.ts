import type {LostItem} from '@gate-finder/common/api';
import {listWatchedItems} from '../../model/items/alerts';
import type {AccountDependencies} from '../account/accountDependencies';
import {refreshOwnLostItems} from '../account/ownItems';
import {ignoreNotFound} from '../api/ApiError';
import {fetchAllPages} from '../api/fetchAllPages';
import type {Stores} from '../storage/loadStores';
import {refreshMatchCache} from './matchCache';
import {createMatchNotification} from './matchNotification';

export function getWatchedItems({ownLostItems, postQueue}: Stores): LostItem[] {
  return listWatchedItems(ownLostItems.getValue(), postQueue.getValue());
}

/**
 * Fetches new alerts and current match counts, and raises at most one
 * notification. After a rejection, the next poll fetches the same alerts again.
 */
export async function pollAlerts(
  dependencies: AccountDependencies,
): Promise<void> {
  const {apiClient, services, stores} = dependencies;
  if (getWatchedItems(stores).length === 0) {
    return;
  }
  const {since, knownAlertIds, unsentSeenAlerts} = stores.alertPoll.getValue();

  for (const {id} of unsentSeenAlerts) {
    await apiClient.markAlertSeen(id).catch(ignoreNotFound);
  }
  const {items: alerts, nextSince} = await fetchAllPages(query =>
    apiClient.listAlerts({...query, since: since ?? undefined}),
  );
  const newAlerts = alerts.filter(({id}) => !knownAlertIds.includes(id));
  // Only the counts reveal a withdrawn alert, or an item that has closed.
  await refreshOwnLostItems(dependencies);
  await refreshMatchCache(dependencies, newAlerts);

  // Stored before the notification is raised, so that a restart cannot repeat it.
  await stores.alertPoll.updateValue(current => ({
    since: nextSince,
    knownAlertIds: alerts
      .filter(({createdAt}) => Date.parse(createdAt) >= Date.parse(nextSince))
      .map(({id}) => id),
    unsentSeenAlerts: current.unsentSeenAlerts.filter(
      alert => !unsentSeenAlerts.includes(alert),
    ),
  }));

  const watchedIds = getWatchedItems(stores).map(({id}) => id);
  const unseenAlerts = newAlerts.filter(
    ({seen, lostItemId}) => !seen && watchedIds.includes(lostItemId),
  );
  if (unseenAlerts.length > 0) {
    await services.notifications.displayNotification(
      createMatchNotification(
        unseenAlerts,
        stores.settings.getValue().language,
      ),
    );
  }
}
