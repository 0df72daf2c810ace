import type {MatchAlert} from '@gate-finder/common/api';
import type {Unsubscribe} from '../../types/device';
import type {AccountDependencies} from '../account/accountDependencies';
import {refreshOwnLostItems} from '../account/ownItems';
import {unhideListedItems} from '../feed/hiddenItems';
import {createPagedList, type PagedList} from '../feed/pagedList';
import {pollAlerts} from './pollAlerts';
import {startPollSchedule} from './pollSchedule';

/** No promise rejects: the next poll repeats what failed. */
export interface AlertService {
  startPolling(): Unsubscribe;
  /** Loading the list marks every match of the lost item as seen. */
  createMatchList(lostItemId: string): PagedList<MatchAlert>;
  /** Takes effect on the phone at once, offline too. */
  markAlertsSeen(alerts: MatchAlert[]): Promise<void>;
}

export function createAlertService(
  dependencies: AccountDependencies,
): AlertService {
  const {apiClient, services, stores} = dependencies;
  let activePoll: Promise<void> | null = null;

  /** Joins the poll in flight, if there is one. */
  function runPoll(): Promise<void> {
    activePoll ??= pollAlerts(dependencies)
      .catch(() => undefined)
      .finally(() => {
        activePoll = null;
      });
    return activePoll;
  }

  function hasUnseenMatches(lostItemId: string): boolean {
    return stores.ownLostItems
      .getValue()
      .some(item => item.id === lostItemId && item.unseenMatchCount > 0);
  }

  return {
    startPolling: () => startPollSchedule(dependencies, runPoll),

    createMatchList: lostItemId =>
      createPagedList({
        clock: services.clock,
        fetchPage: cursor =>
          unhideListedItems(
            stores,
            apiClient.listAlerts({lostItemId, cursor}),
            alert => alert.foundItemId,
          ),
        async onLoad({items, pageCount}) {
          if (
            pageCount === 1 &&
            (hasUnseenMatches(lostItemId) || items.some(({seen}) => !seen))
          ) {
            await apiClient.markLostItemAlertsSeen(lostItemId);
            await refreshOwnLostItems(dependencies);
          }
        },
      }),

    async markAlertsSeen(alerts) {
      const seenAlerts = alerts
        .filter(({seen}) => !seen)
        .map(({id, lostItemId}) => ({id, lostItemId}));
      if (seenAlerts.length === 0) {
        return;
      }
      await stores.alertPoll
        .updateValue(state => ({
          ...state,
          unsentSeenAlerts: [
            ...state.unsentSeenAlerts.filter(
              stored => !seenAlerts.some(({id}) => id === stored.id),
            ),
            ...seenAlerts,
          ],
        }))
        .then(runPoll, () => undefined);
    },
  };
}
