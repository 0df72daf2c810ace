import type {Page} from '@gate-finder/common/api';
import type {Stores} from '../storage/loadStores';

const MAX_HIDDEN_ITEM_IDS = 500;

export async function setItemHidden(
  {hiddenItems}: Stores,
  id: string,
  isHidden: boolean,
): Promise<void> {
  if (hiddenItems.getValue().ids.includes(id) === isHidden) {
    return;
  }
  await hiddenItems.updateValue(hidden => ({
    ...hidden,
    ids: isHidden
      ? [id, ...hidden.ids].slice(0, MAX_HIDDEN_ITEM_IDS)
      : hidden.ids.filter(hiddenId => hiddenId !== id),
  }));
}

/**
 * Awaits a request that has just started, and unhides the items that it lists: a
 * finder can undo "returned". An item hidden during the request stays hidden.
 */
export async function unhideListedItems<Item>(
  stores: Stores,
  pendingPage: Promise<Page<Item>>,
  getFoundItemId: (item: Item) => string,
): Promise<Page<Item>> {
  const hiddenIds = stores.hiddenItems.getValue().ids;
  const page = await pendingPage;
  await Promise.allSettled(
    page.items
      .map(getFoundItemId)
      .filter(id => hiddenIds.includes(id))
      .map(id => setItemHidden(stores, id, false)),
  );
  return page;
}
