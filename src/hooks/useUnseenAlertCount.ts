import {useWatchedItems} from './useWatchedItems';

export function useUnseenAlertCount(): number {
  return useWatchedItems().reduce(
    (count, item) => count + item.unseenMatchCount,
    0,
  );
}
