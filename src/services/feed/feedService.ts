import type {FoundItem, ReportReason} from '@gate-finder/common/api';
import {updateCachedFeed, type FeedFilter} from '../../model/items/feed';
import type {AccountDependencies} from '../account/accountDependencies';
import {refreshOwnFoundItems} from '../account/ownItems';
import {ignoreNotFound} from '../api/ApiError';
import {setItemHidden, unhideListedItems} from './hiddenItems';
import {createPagedList, type PagedList} from './pagedList';

export interface FeedService {
  /** The list updates the feed cache for as long as `blockCount` is current. */
  createFeedList(filter: FeedFilter, blockCount: number): PagedList<FoundItem>;
  /** Resolves to null for an item that is gone, and hides it from every list. */
  fetchItem(id: string): Promise<FoundItem | null>;
  reportItem(id: string, reason: ReportReason): Promise<void>;
  blockPoster(foundItemId: string): Promise<void>;
}

export function createFeedService(
  dependencies: AccountDependencies,
): FeedService {
  const {apiClient, services, stores} = dependencies;

  return {
    createFeedList(filter, blockCount) {
      return createPagedList({
        clock: services.clock,
        fetchPage: cursor =>
          unhideListedItems(
            stores,
            apiClient.listFoundItems({...filter, cursor}),
            item => item.id,
          ),
        async onLoad(pages) {
          if (blockCount !== stores.hiddenItems.getValue().blockCount) {
            return;
          }
          await stores.feedCache.updateValue(cache => ({
            ...cache,
            [filter.mosqueId]: updateCachedFeed(
              cache[filter.mosqueId],
              filter,
              pages,
            ),
          }));
          // The feed shows the stored own items, and an operator may have removed one.
          const ownItems = stores.ownFoundItems.getValue();
          if (
            pages.pageCount === 1 &&
            ownItems.some(({status}) => status === 'waiting')
          ) {
            await refreshOwnFoundItems(dependencies);
          }
        },
      });
    },

    async fetchItem(id) {
      const item = await apiClient.getFoundItem(id).catch(ignoreNotFound);
      setItemHidden(stores, id, item?.status !== 'waiting').catch(
        () => undefined,
      );
      return item;
    },

    async reportItem(id, reason) {
      await apiClient.reportFoundItem(id, reason).catch(ignoreNotFound);
      await setItemHidden(stores, id, true);
    },

    // Items do not name their poster, so a block invalidates every stored list.
    async blockPoster(foundItemId) {
      await apiClient.blockPoster(foundItemId).catch(ignoreNotFound);
      await stores.hiddenItems.updateValue(hidden => ({
        ...hidden,
        blockCount: hidden.blockCount + 1,
      }));
      await Promise.all([
        stores.feedCache.resetValue(),
        stores.matchCache.resetValue(),
      ]);
    },
  };
}
