// In these fragments `caller` is the calling user's row, `found` a row of
// found_items, `alert` a row of alerts, and $2 the expiry cutoff.

export const FOUND_ITEM_COLUMNS = `
  found.id, found.mosque_id AS "mosqueId", found.doorway_id AS "doorwayId",
  found.category, found.colour, found.note, found.photo_id AS "photoId",
  CASE WHEN found.status = 'deleted' OR found.created_at <= $2
    THEN 'removed' ELSE found.status END AS status,
  to_iso_string(found.created_at) AS "createdAt",
  found.owner_id = caller.id AS "isOwn"`;

/**
 * Unexpired, not reported by the caller, and not by a poster they blocked.
 * PostgreSQL evaluates each ARRAY once, where NOT IN would run for each row.
 */
function getVisibilitySql(columns: {
  id: string;
  ownerId: string;
  createdAt: string;
}): string {
  return `${columns.createdAt} > $2
    AND ${columns.id} <> ALL(ARRAY(
      SELECT found_item_id FROM reports WHERE reporter_id = caller.id))
    AND ${columns.ownerId} <> ALL(ARRAY(
      SELECT blocked_id FROM blocks WHERE blocker_id = caller.id))`;
}

export const IS_FOUND_ITEM_VISIBLE = getVisibilitySql({
  id: 'found.id',
  ownerId: 'found.owner_id',
  createdAt: 'found.created_at',
});

export const IS_ALERT_VISIBLE = getVisibilitySql({
  id: 'alert.found_item_id',
  ownerId: 'alert.finder_id',
  createdAt: 'alert.found_at',
});
