import type {
  FoundItem,
  FoundItemPage,
  foundItemsQuerySchema,
} from '@gate-finder/common/api';
import type {z} from 'zod';
import {addParameter, queryRows, type Queryable} from '../database/query';
import {createPage, decodeCursor} from '../http/pagination';
import {getExpiryCutoff} from '../time';

// In these fragments `found` is the found_items row, $1 is the caller's id and
// $2 is the expiry cutoff.
export const FOUND_ITEM_COLUMNS = `
  found.id, found.mosque_id AS "mosqueId", found.doorway_id AS "doorwayId",
  found.category, found.colour, found.note, found.photo_id AS "photoId",
  CASE WHEN found.status = 'deleted' OR found.created_at <= $2
    THEN 'removed' ELSE found.status END AS status,
  to_iso_string(found.created_at) AS "createdAt",
  found.owner_id = $1 AS "isOwn"`;

/** Unexpired, not reported by the caller, and not by a poster they blocked. */
export const IS_VISIBLE_TO_CALLER = `
  found.created_at > $2
  AND found.id NOT IN (SELECT found_item_id FROM reports WHERE reporter_id = $1)
  AND found.owner_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $1)`;

export async function listFoundItems(
  database: Queryable,
  userId: string,
  query: z.output<typeof foundItemsQuerySchema>,
  now: Date,
): Promise<FoundItemPage> {
  const values = [userId, getExpiryCutoff(now), query.limit + 1];
  const conditions =
    query.owner === 'me'
      ? ['found.owner_id = $1', "found.status <> 'deleted'"]
      : ["found.status = 'waiting'", IS_VISIBLE_TO_CALLER];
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

  const rows = await queryRows<FoundItem>(
    database,
    `SELECT ${FOUND_ITEM_COLUMNS} FROM found_items found
     WHERE ${conditions.join(' AND ')}
     ORDER BY created_at DESC, id DESC LIMIT $3`,
    values,
  );
  return createPage(rows, query.limit, item => item);
}

/** Finds one of the caller's items, or another user's that the caller may see. */
export async function findVisibleFoundItem(
  database: Queryable,
  userId: string,
  id: string,
  now: Date,
): Promise<FoundItem | undefined> {
  const [item] = await queryRows<FoundItem>(
    database,
    `SELECT ${FOUND_ITEM_COLUMNS} FROM found_items found
     WHERE id = $3 AND status <> 'deleted'
       AND (owner_id = $1 OR (status <> 'removed' AND ${IS_VISIBLE_TO_CALLER}))`,
    [userId, getExpiryCutoff(now), id],
  );
  return item;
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
     FROM found_items found WHERE id = $3 AND owner_id = $1 FOR NO KEY UPDATE`,
    [userId, getExpiryCutoff(now), id],
  );
  if (!row) {
    return undefined;
  }
  const {isDeleted, ...item} = row;
  return {item, isDeleted};
}
