import {
  pageQuerySchema,
  type FoundItem,
  type MatchAlert,
  type Page,
} from '@gate-finder/common/api';
import {RouteError, type ItemRow, type RouteRequest} from './serverState';

export function listOwnRows<Item>(
  rows: ItemRow<Item>[],
  userId: string,
): ItemRow<Item>[] {
  return rows.filter(row => row.ownerId === userId && !row.isDeleted);
}

export function getRow<Item extends {id: string}>(
  rows: ItemRow<Item>[],
  id: string,
): ItemRow<Item> {
  const row = rows.find(({item}) => item.id === id);
  if (!row) {
    throw new RouteError('notFound');
  }
  return row;
}

/** The cursor is an offset. */
export function createPage<Item>(items: Item[], query: unknown): Page<Item> {
  const {cursor = '0', limit} = pageQuerySchema.parse(query);
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

/** Leaves out items that are deleted, removed, reported or by a blocked poster. */
export function listVisibleItems({state, userId}: RouteRequest): FoundItem[] {
  const reports = state.reports.filter(report => report.userId === userId);
  const blocks = state.blocks.filter(block => block.userId === userId);
  return state.foundRows
    .filter(
      ({ownerId, isDeleted, item}) =>
        !isDeleted &&
        item.status !== 'removed' &&
        !reports.some(({foundItemId}) => foundItemId === item.id) &&
        !blocks.some(({posterId}) => posterId === ownerId),
    )
    .map(({ownerId, item}) => ({...item, isOwn: ownerId === userId}));
}

export function listVisibleAlerts(request: RouteRequest): MatchAlert[] {
  const {state, userId} = request;
  const lostRows = listOwnRows(state.lostRows, userId);
  const foundItems = listVisibleItems(request);
  return state.alerts.flatMap(alert => {
    const foundItem = foundItems.find(({id}) => id === alert.foundItemId);
    const isOwn = lostRows.some(({item}) => item.id === alert.lostItemId);
    return foundItem && isOwn ? {...alert, foundItem} : [];
  });
}
