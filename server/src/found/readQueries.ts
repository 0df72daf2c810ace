import type {FoundItem, foundItemsQuerySchema} from '@gate-finder/common/api';
import type {z} from 'zod';
import {addParameter, queryRows, type Queryable} from '../database/query';
import {createPage, decodeCursor, type JsonPage} from '../http/pagination';
import {getExpiryCutoff} from '../time';
import {queryJsonAsCaller} from '../users/authentication';
import {FOUND_ITEM_COLUMNS, IS_FOUND_ITEM_VISIBLE} from './sqlFragments';

export async function listFoundItems(
  database: Queryable,
  tokenHash: Buffer,
  query: z.output<typeof foundItemsQuerySchema>,
  now: Date,
): Promise<JsonPage> {
  const values = [tokenHash, getExpiryCutoff(now), query.limit + 1];
  const conditions =
    query.owner === 'me'
      ? ['found.owner_id = caller.id', "found.status <> 'deleted'"]
      : ["found.status = 'waiting'", IS_FOUND_ITEM_VISIBLE];
  if (query.mosqueId) {
    conditions.push(`mosque_id = ${addParameter(values, query.mosqueId)}`);
  }
  if (query.doorwayId) {
    conditions.push(`doorway_id = ${addParameter(values, query.doorwayId)}`);
  }
  if (query.category) {
    conditions.push(`category = ${addParameter(values, query.category)}`);
  }
  if (query.cursor) {
    const cursor = decodeCursor(query.cursor);
    const createdAt = addParameter(values, cursor.createdAt);
    const id = addParameter(values, cursor.id);
    conditions.push(`(created_at, id) < (${createdAt}, ${id})`);
  }

  const jsonRows = await queryJsonAsCaller(
    database,
    `SELECT ${FOUND_ITEM_COLUMNS} FROM found_items found
     WHERE ${conditions.join(' AND ')}
     ORDER BY created_at DESC, id DESC LIMIT $3`,
    values,
  );
  return createPage(jsonRows, query.limit);
}

/** Finds one of the caller's items, or another user's that the caller may see. */
export async function findVisibleFoundItemJson(
  database: Queryable,
  tokenHash: Buffer,
  id: string,
  now: Date,
): Promise<string | undefined> {
  const [itemJson] = await queryJsonAsCaller(
    database,
    `SELECT ${FOUND_ITEM_COLUMNS} FROM found_items found
     WHERE found.id = $3 AND status <> 'deleted' AND (owner_id = caller.id
       OR (status <> 'removed' AND ${IS_FOUND_ITEM_VISIBLE}))`,
    [tokenHash, getExpiryCutoff(now), id],
  );
  return itemJson;
}

/** Finds one of the caller's items, even a deleted one, and locks its row. */
export async function lockOwnFoundItem(
  database: Queryable,
  userId: string,
  id: string,
  now: Date,
): Promise<{item: FoundItem; isDeleted: boolean} | undefined> {
  const [row] = await queryRows<FoundItem & {isDeleted: boolean}>(
    database,
    `SELECT ${FOUND_ITEM_COLUMNS}, status = 'deleted' AS "isDeleted"
     FROM found_items found JOIN users caller ON caller.id = found.owner_id
     WHERE caller.id = $1 AND found.id = $3 FOR NO KEY UPDATE OF found`,
    [userId, getExpiryCutoff(now), id],
  );
  if (!row) {
    return undefined;
  }
  const {isDeleted, ...item} = row;
  return {item, isDeleted};
}
