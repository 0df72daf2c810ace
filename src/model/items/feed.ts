import {
  FOUND_ITEM_LIFETIME_DAYS,
  type Category,
  type FoundItem,
} from '@gate-finder/common/api';
import type {MosqueId} from '@gate-finder/common/gates';
import {millisecondsInDay} from 'date-fns/constants';
import {
  compareNewestFirst,
  createFoundPost,
  type FoundPost,
  type Post,
} from './posts';
import type {LocalFoundItem} from './queuedPost';

export const MAX_CACHED_FEED_ITEMS = 100;

export interface FeedFilter {
  mosqueId: MosqueId;
  doorwayId?: string;
  category?: Category;
}

/** The stored items of one mosque. */
export interface CachedFeed {
  fetchedAt: string;
  items: FoundItem[];
}

function isInFilter(
  item: LocalFoundItem,
  {mosqueId, doorwayId, category}: FeedFilter,
): boolean {
  return (
    item.mosqueId === mosqueId &&
    (!doorwayId || item.doorwayId === doorwayId) &&
    (!category || item.category === category)
  );
}

export function isExpired(item: LocalFoundItem, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(item.createdAt);
  return ageMs >= FOUND_ITEM_LIFETIME_DAYS * millisecondsInDay;
}

/**
 * Replaces the cached items within `filter` by the fetched ones. A narrower
 * filter than the whole mosque keeps the cache's earlier `fetchedAt`.
 */
export function updateCachedFeed(
  cached: CachedFeed | undefined,
  filter: FeedFilter,
  fetched: CachedFeed,
): CachedFeed {
  const otherItems =
    cached?.items.filter(item => !isInFilter(item, filter)) ?? [];
  const isNarrowed = Boolean(filter.doorwayId || filter.category);
  return {
    fetchedAt: cached && isNarrowed ? cached.fetchedAt : fetched.fetchedAt,
    items: [...fetched.items, ...otherItems]
      .filter(
        (item, index, items) =>
          index === items.findIndex(({id}) => id === item.id),
      )
      .sort(compareNewestFirst)
      .slice(0, MAX_CACHED_FEED_ITEMS),
  };
}

export function filterCachedFeed(
  cached: CachedFeed,
  filter: FeedFilter,
  nowMs: number,
): CachedFeed {
  return {
    ...cached,
    items: cached.items.filter(
      item => isInFilter(item, filter) && !isExpired(item, nowMs),
    ),
  };
}

interface FeedInput {
  /** Fetched or cached, newest first. */
  items: FoundItem[];
  hasNextPage: boolean;
  ownPosts: Post[];
  hiddenItemIds: string[];
  filter: FeedFilter;
  nowMs: number;
}

/**
 * The feed's rows. The user's own come from `ownPosts` and never from `items`,
 * so that an edit or a deletion shows at once and a stale page cannot undo it.
 */
export function listFeedPosts({
  items,
  hasNextPage,
  ownPosts,
  hiddenItemIds,
  filter,
  nowMs,
}: FeedInput): FoundPost[] {
  const isOnLaterPage = (item: LocalFoundItem): boolean =>
    hasNextPage && compareNewestFirst(item, items[items.length - 1]) > 0;

  const ownFeedPosts = ownPosts
    .filter(post => post.kind === 'found')
    .filter(({item}) => item.status === 'waiting' && isInFilter(item, filter));
  const publishedPosts = [
    ...ownFeedPosts.filter(
      ({item, isPublished}) =>
        isPublished && !isExpired(item, nowMs) && !isOnLaterPage(item),
    ),
    ...items
      .filter(({id, isOwn}) => !isOwn && !hiddenItemIds.includes(id))
      .map(createFoundPost),
  ].sort((first, second) => compareNewestFirst(first.item, second.item));

  return [
    ...ownFeedPosts.filter(({isPublished}) => !isPublished),
    ...publishedPosts,
  ];
}
