import {LOST_ITEM_LIFETIME_DAYS, type LostItem} from '@gate-finder/common/api';
import {hasRows, queryRows, type Queryable} from '../database/query';
import {addDays} from '../time';

export type LostItemFields = Omit<
  LostItem,
  'createdAt' | 'matchCount' | 'unseenMatchCount'
>;

function getEditableValues(item: LostItemFields): unknown[] {
  return [
    item.id,
    item.mosqueId,
    item.doorwayId,
    item.category,
    item.colour,
    item.description,
    item.lostAt,
    item.status,
  ];
}

/** Returns false when an item with this id exists. */
export function insertLostItem(
  database: Queryable,
  ownerId: string,
  item: LostItemFields,
  now: Date,
): Promise<boolean> {
  return hasRows(
    database,
    `INSERT INTO lost_items (id, mosque_id, doorway_id, category, colour,
       description, lost_at, status, owner_id, created_at, closes_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [
      ...getEditableValues(item),
      ownerId,
      now,
      addDays(now, LOST_ITEM_LIFETIME_DAYS),
    ],
  );
}

export async function updateLostItemRow(
  database: Queryable,
  item: LostItemFields,
): Promise<void> {
  await queryRows(
    database,
    `UPDATE lost_items SET mosque_id = $2, doorway_id = $3, category = $4,
       colour = $5, description = $6, lost_at = $7, status = $8
     WHERE id = $1`,
    getEditableValues(item),
  );
}

export async function resetClosingTime(
  database: Queryable,
  id: string,
  now: Date,
): Promise<void> {
  await queryRows(
    database,
    'UPDATE lost_items SET closes_at = $2 WHERE id = $1',
    [id, addDays(now, LOST_ITEM_LIFETIME_DAYS)],
  );
}

/** Also deletes the item's alerts. Returns false when the owner has no such item. */
export function markLostItemDeleted(
  database: Queryable,
  ownerId: string,
  id: string,
): Promise<boolean> {
  return hasRows(
    database,
    `WITH item AS (
       UPDATE lost_items SET status = 'deleted', description = ''
       WHERE id = $1 AND owner_id = $2 AND status <> 'deleted' RETURNING id
     ), withdrawn AS (
       DELETE FROM alerts WHERE lost_item_id = (SELECT id FROM item)
     )
     SELECT id FROM item`,
    [id, ownerId],
  );
}
