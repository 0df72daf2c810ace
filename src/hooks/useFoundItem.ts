import type {FoundItem} from '@gate-finder/common/api';
import {useCallback, useEffect, useState} from 'react';
import {useLostAndFound} from '../contexts/LostAndFoundProvider';
import {useStores} from '../contexts/StoresContext';
import type {LocalFoundItem} from '../model/items/queuedPost';

interface FoundItemState {
  /** Null when the item is gone, and undefined while nothing is known of it. */
  item: LocalFoundItem | null | undefined;
  hasFailed: boolean;
  fetchItem(): void;
}

/**
 * Another user's item: `listedItem` or a stored match until the server answers.
 * Marks the item's alerts as seen.
 */
export function useFoundItem(
  id: string,
  listedItem?: LocalFoundItem,
): FoundItemState {
  const {alertService, feedService} = useLostAndFound();
  const {matchCache} = useStores();
  const [alerts] = useState(() =>
    matchCache
      .getValue()
      .flatMap(({items}) => items)
      .filter(({foundItemId}) => foundItemId === id),
  );
  const [fetchedItem, setFetchedItem] = useState<FoundItem | null>();
  const [hasFailed, setHasFailed] = useState(false);

  const fetchItem = useCallback(() => {
    setHasFailed(false);
    feedService.fetchItem(id).then(setFetchedItem, () => setHasFailed(true));
  }, [feedService, id]);

  useEffect(fetchItem, [fetchItem]);
  useEffect(() => {
    alertService.markAlertsSeen(alerts);
  }, [alertService, alerts]);

  const knownItem = listedItem ?? alerts[0]?.foundItem;
  return {
    item: fetchedItem === undefined ? knownItem : fetchedItem,
    hasFailed,
    fetchItem,
  };
}
