import type {LostItem} from '@gate-finder/common/api';
import type {QueuedPost} from './queuedPost';

/** An alert that the user has seen, which the server does not know yet. */
export interface SeenAlert {
  id: string;
  lostItemId: string;
}

/** The items that are open on the server, unless a queued change ends them. */
export function listWatchedItems(
  lostItems: LostItem[],
  queuedPosts: QueuedPost[],
): LostItem[] {
  const endedIds = queuedPosts
    .filter(({refusalCode}) => refusalCode === null)
    .filter(({isDeleted, changes}) => isDeleted || changes.status === 'found')
    .map(({item}) => item.id);
  return lostItems.filter(
    ({id, status}) => status === 'open' && !endedIds.includes(id),
  );
}

export function countUnseenMatches(
  item: LostItem,
  unsentSeenAlerts: SeenAlert[],
): number {
  const seenCount = unsentSeenAlerts.filter(
    ({lostItemId}) => lostItemId === item.id,
  ).length;
  return Math.max(0, item.unseenMatchCount - seenCount);
}
