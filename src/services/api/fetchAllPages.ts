import {
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@gate-finder/common/api';

/** Returns the first page, with the items of every page. */
export async function fetchAllPages<FetchedPage extends Page<unknown>>(
  fetchPage: (query: PageQuery) => Promise<FetchedPage>,
): Promise<FetchedPage> {
  const firstPage = await fetchPage({limit: MAX_PAGE_SIZE});
  const items = [...firstPage.items];
  let cursor = firstPage.nextCursor;
  while (cursor !== null) {
    const page = await fetchPage({limit: MAX_PAGE_SIZE, cursor});
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return {...firstPage, items, nextCursor: null};
}
