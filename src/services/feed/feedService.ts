import type {FoundItem, ReportReason} from '@gate-finder/common/api';
import {updateCachedFeed, type FeedFilter} from '../../model/items/feed';
import type {AccountDependencies} from '../account/accountDependencies';
import {refreshOwnFoundItems} from '../account/ownItems';
import {ignoreNotFound} from '../api/ApiError';
import {createPagedList, type PagedList} from './pagedList';

const MAX_HIDDEN_ITEM_IDS = 500;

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

  async function setItemHidden(id: string, isHidden: boolean): Promise<void> {
    if (stores.hiddenItems.getValue().ids.includes(id) === isHidden) {
      return;
    }
    await stores.hiddenItems.updateValue(hidden => ({
      ...hidden,
      ids: isHidden
        ? [id, ...hidden.ids].slice(0, MAX_HIDDEN_ITEM_IDS)
        : hidden.ids.filter(hiddenId => hiddenId !== id),
    }));
  }

  return {
    createFeedList(filter, blockCount) {
      return createPagedList({
        clock: services.clock,
        fetchPage: cursor => apiClient.listFoundItems({...filter, cursor}),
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
      setItemHidden(id, item?.status !== 'waiting').catch(() => undefined);
      return item;
    },

    async reportItem(id, reason) {
      await apiClient.reportFoundItem(id, reason).catch(ignoreNotFound);
      await setItemHidden(id, true);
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
