import type {LostItem, MatchAlert} from '@gate-finder/common/api';
import {getTimestamp} from '../../utils/timestamp';
import type {AccountDependencies} from '../account/accountDependencies';
import type {CachedMatches} from '../storage/accountStores';

async function fetchMatches(
  {apiClient, services}: AccountDependencies,
  {id, matchCount, unseenMatchCount}: LostItem,
): Promise<CachedMatches> {
  const {items} = await apiClient.listAlerts({lostItemId: id});
  return {
    lostItemId: id,
    matchCount,
    unseenMatchCount,
    fetchedAt: getTimestamp(services.clock),
    items,
  };
}

/** Stores the first page of matches for each open lost item whose matches changed. */
export async function refreshMatchCache(
  dependencies: AccountDependencies,
  newAlerts: MatchAlert[],
): Promise<void> {
  const {hiddenItems, matchCache, ownLostItems} = dependencies.stores;
  const {blockCount} = hiddenItems.getValue();
  const previousEntries = matchCache.getValue();

  function findCurrentEntry(item: LostItem): CachedMatches | undefined {
    return previousEntries.find(
      entry =>
        entry.lostItemId === item.id &&
        entry.matchCount === item.matchCount &&
        entry.unseenMatchCount === item.unseenMatchCount &&
        !newAlerts.some(({lostItemId}) => lostItemId === item.id),
    );
  }

  const entries = await Promise.all(
    ownLostItems
      .getValue()
      .filter(({status}) => status === 'open')
      .map(item => findCurrentEntry(item) ?? fetchMatches(dependencies, item)),
  );
  const hasChanged = entries.some(entry => !previousEntries.includes(entry));
  if (hasChanged && blockCount === hiddenItems.getValue().blockCount) {
    await matchCache.updateValue(() => entries);
  }
}
