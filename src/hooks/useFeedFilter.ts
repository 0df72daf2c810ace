import {useEffect, useState} from 'react';
import type {FeedFilter} from '../model/items/feed';
import {useDefaultMosqueId} from './useDefaultMosqueId';
import {useOwnPosts} from './useOwnPosts';

/** A new found post resets the filter to its mosque, so that its author sees it. */
export function useFeedFilter(): [FeedFilter, (filter: FeedFilter) => void] {
  const [filter, setFilter] = useState<FeedFilter>({
    mosqueId: useDefaultMosqueId(),
  });
  const newPost = useOwnPosts().find(
    ({kind, delivery, isPublished}) =>
      kind === 'found' && delivery === 'queued' && !isPublished,
  );
  const newPostId = newPost?.item.id;
  const newPostMosqueId = newPost?.item.mosqueId;

  useEffect(() => {
    if (newPostMosqueId) {
      setFilter({mosqueId: newPostMosqueId});
    }
  }, [newPostId, newPostMosqueId]);

  return [filter, setFilter];
}
