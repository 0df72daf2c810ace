import {queryIds, type Queryable} from '../database/query';
import {getExpiryCutoff} from '../time';

// An item can have thousands of alerts, and its batch holds the matching lock.
const FOUND_ITEM_BATCH_SIZE = 20;
const LOST_ITEM_BATCH_SIZE = 5;
const PHOTO_BATCH_SIZE = 100;

/** Returns the ids of one batch. Skips rows that another process is expiring. */
export function lockExpiredFoundItems(
  database: Queryable,
  now: Date,
): Promise<string[]> {
  return queryIds(
    database,
    `SELECT id FROM found_items
     WHERE status IN ('waiting', 'returned') AND created_at <= $1
     ORDER BY created_at LIMIT ${FOUND_ITEM_BATCH_SIZE}
     FOR NO KEY UPDATE SKIP LOCKED`,
    [getExpiryCutoff(now)],
  );
}

/** Closes one batch, deletes its alerts and returns its ids. */
export function closeExpiredLostItems(
  database: Queryable,
  now: Date,
): Promise<string[]> {
  return queryIds(
    database,
    `WITH batch AS (
       SELECT id FROM lost_items WHERE status = 'open' AND closes_at <= $1
       LIMIT ${LOST_ITEM_BATCH_SIZE}
     ), withdrawn AS (
       DELETE FROM alerts WHERE lost_item_id IN (SELECT id FROM batch)
     )
     UPDATE lost_items SET status = 'closed'
     WHERE id IN (SELECT id FROM batch) RETURNING id`,
    [now],
  );
}

/**
 * Returns the ids of one batch of expired photos. The update keeps a process
 * whose clock is behind from attaching a photo whose files are being deleted.
 */
export function claimExpiredPhotos(
  database: Queryable,
  now: Date,
): Promise<string[]> {
  return queryIds(
    database,
    `WITH batch AS (
       SELECT id FROM photos WHERE expires_at <= $1
       ORDER BY expires_at LIMIT ${PHOTO_BATCH_SIZE} FOR UPDATE SKIP LOCKED
     )
     UPDATE photos SET expires_at = '-infinity'
     WHERE id IN (SELECT id FROM batch) RETURNING id`,
    [now],
  );
}

/** rate-limiter-flexible reads the system time, not the injected clock. */
export async function deleteExpiredRateLimits(
  database: Queryable,
): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [
    Date.now(),
  ]);
}
