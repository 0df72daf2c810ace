import type {Page, PageQuery} from '@gate-finder/common/api';
import {fetchAllPages} from '../api/fetchAllPages';
import type {Store} from '../storage/store';
import type {AccountDependencies} from './accountDependencies';

/** Drops the response if the post queue wrote to `store` meanwhile, as it may be older. */
async function refreshStore<Item>(
  store: Store<Item[]>,
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
): Promise<void> {
  const previousItems = store.getValue();
  const {items} = await fetchAllPages(fetchPage);
  if (JSON.stringify(items) !== JSON.stringify(previousItems)) {
    await store.updateValue(currentItems =>
      currentItems === previousItems ? items : currentItems,
    );
  }
}

export function refreshOwnFoundItems({
  apiClient,
  stores,
}: AccountDependencies): Promise<void> {
  return refreshStore(stores.ownFoundItems, query =>
    apiClient.listFoundItems({...query, owner: 'me'}),
  );
}

export function refreshOwnLostItems({
  apiClient,
  stores,
}: AccountDependencies): Promise<void> {
  return refreshStore(stores.ownLostItems, apiClient.listLostItems);
}

/** Never rejects: after a failure, the stored items stay in use. */
export async function refreshOwnItems(
  dependencies: AccountDependencies,
): Promise<void> {
  await Promise.allSettled([
    refreshOwnFoundItems(dependencies),
    refreshOwnLostItems(dependencies),
  ]);
}
