import type {FoundItem} from '@gate-finder/common/api';
import {hasRows, queryIds, queryRows, type Queryable} from '../database/query';

function getEditableValues(item: FoundItem): unknown[] {
  return [
    item.id,
    item.mosqueId,
    item.doorwayId,
    item.category,
    item.colour,
    item.note,
    item.photoId,
    item.status,
  ];
}

/** Returns false when an item with this id exists. */
export function insertFoundItem(
  database: Queryable,
  ownerId: string,
  item: FoundItem,
): Promise<boolean> {
  return hasRows(
    database,
    `INSERT INTO found_items (id, mosque_id, doorway_id, category, colour, note,
       photo_id, status, owner_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [...getEditableValues(item), ownerId, item.createdAt],
  );
}

export async function updateFoundItemRow(
  database: Queryable,
  item: FoundItem,
): Promise<void> {
  await queryRows(
    database,
    `UPDATE found_items SET mosque_id = $2, doorway_id = $3, category = $4,
       colour = $5, note = $6, photo_id = $7, status = $8
     WHERE id = $1`,
    getEditableValues(item),
  );
}

/**
 * Gives the items a final status, deletes their alerts and expires their
 * photos. Returns the photo ids, for `deletePhotos` after the commit.
 */
export function unpublishFoundItems(
  database: Queryable,
  ids: string[],
  status: 'removed' | 'deleted',
): Promise<string[]> {
  return queryIds(
    database,
    `WITH items AS (
       UPDATE found_items
       SET status = $2, note = CASE WHEN $2 = 'deleted' THEN '' ELSE note END
       WHERE id = ANY($1) AND status <> 'deleted' RETURNING photo_id
     ), withdrawn AS (
       DELETE FROM alerts WHERE found_item_id = ANY($1)
     )
     UPDATE photos SET expires_at = '-infinity'
     WHERE id IN (SELECT photo_id FROM items) RETURNING id`,
    [ids, status],
  );
}
