import type {Page} from '@gate-finder/common/api';
import type {Clock} from '../../types/device';
import {createObservable, type Observable} from '../../utils/observable';
import {getTimestamp} from '../../utils/timestamp';

export interface FetchedPages<Item> extends Page<Item> {
  /** When the first page arrived. */
  fetchedAt: string;
  pageCount: number;
}

export type ListStatus =
  'refreshing' | 'refreshFailed' | 'loadingMore' | 'loadMoreFailed' | 'idle';

export interface PagedListState<Item> {
  status: ListStatus;
  /** Null until the first page has arrived. A failure keeps the previous pages. */
  pages: FetchedPages<Item> | null;
}

/** Neither method rejects: a failure becomes the list's status. */
export interface PagedList<Item> extends Observable<PagedListState<Item>> {
  /** Replaces every page with a new first page. */
  refreshList(): Promise<void>;
  loadNextPage(): Promise<void>;
}

interface PagedListOptions<Item> {
  clock: Clock;
  fetchPage(cursor?: string): Promise<Page<Item>>;
  /** Called after each page. Its failure does not affect the list. */
  onLoad(pages: FetchedPages<Item>): Promise<void>;
}

export function createPagedList<Item extends {id: string}>({
  clock,
  fetchPage,
  onLoad,
}: PagedListOptions<Item>): PagedList<Item> {
  const state = createObservable<PagedListState<Item>>({
    status: 'refreshing',
    pages: null,
  });
  let latestRequestId = 0;

  function appendPage(
    previous: FetchedPages<Item> | null,
    {items, nextCursor}: Page<Item>,
  ): FetchedPages<Item> {
    if (!previous) {
      return {items, nextCursor, fetchedAt: getTimestamp(clock), pageCount: 1};
    }
    // An item that was rescored between two requests can be on both pages.
    const newItems = items.filter(
      item => !previous.items.some(({id}) => id === item.id),
    );
    return {
      items: [...previous.items, ...newItems],
      nextCursor,
      fetchedAt: previous.fetchedAt,
      pageCount: previous.pageCount + 1,
    };
  }

  async function loadPage(previous: FetchedPages<Item> | null): Promise<void> {
    latestRequestId += 1;
    const requestId = latestRequestId;
    state.setValue({
      ...state.getValue(),
      status: previous ? 'loadingMore' : 'refreshing',
    });

    const page = await fetchPage(previous?.nextCursor ?? undefined).catch(
      () => null,
    );
    if (requestId !== latestRequestId) {
      return;
    }
    if (page === null) {
      state.setValue({
        ...state.getValue(),
        status: previous ? 'loadMoreFailed' : 'refreshFailed',
      });
      return;
    }
    const pages = appendPage(previous, page);
    state.setValue({status: 'idle', pages});
    onLoad(pages).catch(() => undefined);
  }

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    refreshList: () => loadPage(null),
    async loadNextPage() {
      const {status, pages} = state.getValue();
      if (
        pages?.nextCursor &&
        status !== 'refreshing' &&
        status !== 'loadingMore'
      ) {
        await loadPage(pages);
      }
    },
  };
}
