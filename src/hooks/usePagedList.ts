import {useEffect} from 'react';
import {useServices} from '../contexts/ServicesContext';
import type {
  ListStatus,
  PagedList,
  PagedListState,
} from '../services/feed/pagedList';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useObservable} from './useObservable';

const MAX_BROWSING_AGE_MS = 15 * 60_000;

export interface ListView<Item> {
  items: Item[];
  status: ListStatus;
  /** Null when nothing has been fetched or cached. */
  fetchedAt: string | null;
  hasNextPage: boolean;
  refreshList(): Promise<void>;
  loadNextPage(): Promise<void>;
}

/** A refresh would drop the later pages, and with them the scroll position. */
function isBeingBrowsed(
  {pages}: PagedListState<unknown>,
  nowMs: number,
): boolean {
  return (
    pages !== null &&
    pages.pageCount > 1 &&
    nowMs - Date.parse(pages.fetchedAt) < MAX_BROWSING_AGE_MS
  );
}

/**
 * Shows `cached` until `list` has loaded. Refreshes when the screen becomes
 * visible or `refreshKey` changes, and after a failure when the network returns.
 */
export function usePagedList<Item>(
  list: PagedList<Item>,
  cached: {items: Item[]; fetchedAt: string} | undefined,
  refreshKey?: number,
): ListView<Item> {
  const {clock, networkMonitor} = useServices();
  const isVisible = useIsScreenVisible();
  const {status, pages} = useObservable(list);

  useEffect(() => {
    if (isVisible && !isBeingBrowsed(list.getValue(), clock.getNowMs())) {
      list.refreshList();
    }
  }, [clock, isVisible, list, refreshKey]);

  useEffect(
    () =>
      networkMonitor.subscribe(isConnected => {
        if (
          isConnected &&
          isVisible &&
          list.getValue().status === 'refreshFailed'
        ) {
          list.refreshList();
        }
      }),
    [isVisible, list, networkMonitor],
  );

  const source = pages ?? cached;
  return {
    items: source?.items ?? [],
    status,
    fetchedAt: source?.fetchedAt ?? null,
    hasNextPage: Boolean(pages?.nextCursor),
    refreshList: list.refreshList,
    loadNextPage: list.loadNextPage,
  };
}
