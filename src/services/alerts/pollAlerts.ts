import type {LostItem, MatchAlert} from '@gate-finder/common/api';
import {listWatchedItems, type SeenAlert} from '../../model/items/alerts';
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

/** Returns the alerts that were sent. The others wait for the next poll. */
async function sendSeenAlerts({
  apiClient,
  stores,
}: AccountDependencies): Promise<SeenAlert[]> {
  const {unsentSeenAlerts} = stores.alertPoll.getValue();
  const results = await Promise.allSettled(
    unsentSeenAlerts.map(({id}) =>
      apiClient.markAlertSeen(id).catch(ignoreNotFound),
    ),
  );
  return unsentSeenAlerts.filter(
    (_alert, index) => results[index].status === 'fulfilled',
  );
}

async function notifyUnseenAlerts(
  {services, stores}: AccountDependencies,
  alerts: MatchAlert[],
): Promise<void> {
  const watchedIds = getWatchedItems(stores).map(({id}) => id);
  const unseenAlerts = alerts.filter(
    ({seen, lostItemId}) => !seen && watchedIds.includes(lostItemId),
  );
  if (unseenAlerts.length > 0) {
    const {language} = stores.settings.getValue();
    await services.notifications
      .displayNotification(createMatchNotification(unseenAlerts, language))
      // iOS may reject without the permission, and the poll must still advance.
      .catch(() => undefined);
  }
}

/**
 * Fetches new alerts and current match counts, and raises at most one
 * notification. After a rejection, the next poll fetches the same alerts again.
 */
export async function pollAlerts(
  dependencies: AccountDependencies,
): Promise<void> {
  const {apiClient, stores} = dependencies;
  if (getWatchedItems(stores).length === 0) {
    return;
  }
  const {since, knownAlertIds} = stores.alertPoll.getValue();

  const sentSeenAlerts = await sendSeenAlerts(dependencies);
  const {items: alerts, nextSince} = await fetchAllPages(query =>
    apiClient.listAlerts({...query, since: since ?? undefined}),
  );
  const newAlerts = alerts.filter(({id}) => !knownAlertIds.includes(id));
  // Only the counts reveal a withdrawn alert, or an item that has closed.
  await refreshOwnLostItems(dependencies);
  await refreshMatchCache(dependencies, newAlerts);

  // Precedes the write below, so that a kill between them cannot lose the
  // notification. The next poll then raises it again under the same id.
  await notifyUnseenAlerts(dependencies, newAlerts);
  await stores.alertPoll.updateValue(current => ({
    since: nextSince,
    knownAlertIds: alerts
      .filter(({createdAt}) => Date.parse(createdAt) >= Date.parse(nextSince))
      .map(({id}) => id),
    unsentSeenAlerts: current.unsentSeenAlerts.filter(
      alert => !sentSeenAlerts.includes(alert),
    ),
  }));
}
