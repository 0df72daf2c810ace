import {useEffect, useState} from 'react';
import {useLostAndFound} from '../contexts/LostAndFoundProvider';
import type {FeedFilter} from '../model/items/feed';
import {useDefaultMosqueId} from './useDefaultMosqueId';
import {useObservable} from './useObservable';

/** A new found post resets the filter to its mosque, so that its author sees it. */
export function useFeedFilter(): [FeedFilter, (filter: FeedFilter) => void] {
  const [filter, setFilter] = useState<FeedFilter>({
    mosqueId: useDefaultMosqueId(),
  });
  const newItem = useObservable(useLostAndFound().postQueue.latestFoundItem);

  useEffect(() => {
    if (newItem) {
      setFilter({mosqueId: newItem.mosqueId});
    }
  }, [newItem]);

  return [filter, setFilter];
}
