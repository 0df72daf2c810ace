import type {LostItem} from '@gate-finder/common/api';
import {useStores} from '../contexts/StoresContext';
import {countUnseenMatches, listWatchedItems} from '../model/items/alerts';
import {useObservable} from './useObservable';

/** The open lost items. `unseenMatchCount` leaves out the matches seen offline. */
export function useWatchedItems(): LostItem[] {
  const {alertPoll, ownLostItems, postQueue} = useStores();
  const {unsentSeenAlerts} = useObservable(alertPoll);
  return listWatchedItems(
    useObservable(ownLostItems),
    useObservable(postQueue),
  ).map(item => ({
    ...item,
    unseenMatchCount: countUnseenMatches(item, unsentSeenAlerts),
  }));
}
