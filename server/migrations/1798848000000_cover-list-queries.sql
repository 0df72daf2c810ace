-- Up Migration

-- Copies of the found item's owner_id and created_at, which never change. They
-- let a query filter, sort and count alerts without reading found_items.
ALTER TABLE alerts ADD finder_id uuid, ADD found_at timestamptz(3);
UPDATE alerts SET finder_id = found.owner_id, found_at = found.created_at
  FROM found_items found WHERE found.id = alerts.found_item_id;
ALTER TABLE alerts ALTER finder_id SET NOT NULL, ALTER found_at SET NOT NULL;

DROP INDEX alerts_by_lost_item;
CREATE INDEX alerts_by_lost_item ON alerts (lost_item_id, created_at, id)
  INCLUDE (found_item_id, finder_id, found_at, points, seen);

CREATE INDEX found_items_by_doorway_and_category
  ON found_items (doorway_id, category, created_at, id) WHERE status = 'waiting';
