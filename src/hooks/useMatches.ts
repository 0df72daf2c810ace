import type {MatchAlert} from '@gate-finder/common/api';
import {useEffect, useMemo} from 'react';
import {useLostAndFound} from '../contexts/LostAndFoundProvider';
import {useStores} from '../contexts/StoresContext';
import {isExpired} from '../model/items/feed';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useObservable} from './useObservable';
import {usePagedList, type ListView} from './usePagedList';

/** A lost item's matches, best first. Showing them marks them as seen. */
export function useMatches(
  lostItemId: string,
  matchCount: number,
  nowMs: number,
): ListView<MatchAlert> {
  const {alertService} = useLostAndFound();
  const stores = useStores();
  const {ids: hiddenItemIds} = useObservable(stores.hiddenItems);
  const cached = useObservable(stores.matchCache).find(
    entry => entry.lostItemId === lostItemId,
  );

  const list = useMemo(
    () => alertService.createMatchList(lostItemId),
    [alertService, lostItemId],
  );
  const view = usePagedList(list, cached, matchCount);

  const isShowingCache =
    useIsScreenVisible() &&
    view.status === 'refreshFailed' &&
    view.items === cached?.items;
  useEffect(() => {
    if (isShowingCache) {
      alertService.markAlertsSeen(cached.items);
    }
  }, [alertService, cached, isShowingCache]);

  return {
    ...view,
    items: view.items.filter(
      ({foundItem}) =>
        !hiddenItemIds.includes(foundItem.id) && !isExpired(foundItem, nowMs),
    ),
  };
}
