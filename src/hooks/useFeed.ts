import {useMemo} from 'react';
import {useLostAndFound} from '../contexts/LostAndFoundProvider';
import {useStores} from '../contexts/StoresContext';
import {
  filterCachedFeed,
  listFeedPosts,
  type FeedFilter,
} from '../model/items/feed';
import type {FoundPost} from '../model/items/posts';
import {useObservable} from './useObservable';
import {useOwnPosts} from './useOwnPosts';
import {usePagedList, type ListView} from './usePagedList';

/** A new `filter` object starts a new list. */
export function useFeed(
  filter: FeedFilter,
  nowMs: number,
): ListView<FoundPost> {
  const {feedService} = useLostAndFound();
  const stores = useStores();
  const {ids: hiddenItemIds, blockCount} = useObservable(stores.hiddenItems);
  const cached = useObservable(stores.feedCache)[filter.mosqueId];
  const ownPosts = useOwnPosts();

  const list = useMemo(
    () => feedService.createFeedList(filter, blockCount),
    [blockCount, feedService, filter],
  );
  const view = usePagedList(
    list,
    cached && filterCachedFeed(cached, filter, nowMs),
  );

  return {
    ...view,
    items: listFeedPosts({...view, ownPosts, hiddenItemIds, filter, nowMs}),
  };
}
