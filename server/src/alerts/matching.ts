import type {PoolClient} from 'pg';
import type {AppContext} from '../context';
import {runTransaction} from '../database/pool';
import {queryRows} from '../database/query';
import {getNearbyDoorwayIds} from '../doorways';
import {getExpiryCutoff, type Clock} from '../time';

const CATEGORY_POINTS = 50;
const COLOUR_POINTS = 30;
const NEARBY_DOORWAY_POINTS = 20;
const MIN_ALERT_POINTS = 80;

const MATCHING_LOCK_ID = 1;
const LOCK_STATEMENTS = {
  shared: `SELECT pg_advisory_xact_lock_shared(${MATCHING_LOCK_ID})`,
  exclusive: `SELECT pg_advisory_xact_lock(${MATCHING_LOCK_ID})`,
};

/**
 * Runs a transaction that changes items. One that changes only found items
 * takes the lock in shared mode, and one that changes lost items in exclusive
 * mode. A lost and a found item are therefore never written concurrently: the
 * later transaction sees the earlier one's row, so no match is missed.
 */
export function runMatchingTransaction<Result>(
  context: AppContext,
  lockMode: keyof typeof LOCK_STATEMENTS,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.matchingPool, async client => {
    await client.query(LOCK_STATEMENTS[lockMode]);
    return callback(client);
  });
}

/** The scoring: a FROM clause of each matching `found` and `lost`, with `points`. */
export function getMatchesSql(isNearbySql: string): string {
  return `found_items found
    JOIN lost_items lost USING (mosque_id, category)
    JOIN LATERAL (
      SELECT ${CATEGORY_POINTS}
        + CASE WHEN found.colour = lost.colour THEN ${COLOUR_POINTS} ELSE 0 END
        + CASE WHEN ${isNearbySql} THEN ${NEARBY_DOORWAY_POINTS} ELSE 0 END AS points
    ) score ON points >= ${MIN_ALERT_POINTS}
      AND found.status = 'waiting' AND lost.status = 'open'
      AND found.created_at > lost.lost_at
      AND found.owner_id <> lost.owner_id`;
}

/**
 * Makes the alerts of one item equal to its current matches: inserts new ones,
 * rescores changed ones and deletes those that ended. `client` comes from
 * `runMatchingTransaction`, and the item's row is already written.
 */
export async function syncAlerts(
  client: PoolClient,
  itemType: 'found' | 'lost',
  item: {id: string; doorwayId: string | null},
  clock: Clock,
): Promise<void> {
  const now = clock.now();
  // $2 always holds the item's own doorway, so the test of both doorways
  // against it serves either item type.
  const isNearbySql =
    'found.doorway_id = ANY($2) AND lost.doorway_id = ANY($2)';
  await queryRows(
    client,
    `WITH matches AS (
       SELECT found.id AS found_item_id, lost.id AS lost_item_id, points,
         found.owner_id AS finder_id, found.created_at AS found_at
       FROM ${getMatchesSql(isNearbySql)}
       WHERE ${itemType}.id = $1 AND lost.closes_at > $3 AND found.created_at > $4
     ), stored AS (
       SELECT id, found_item_id, lost_item_id, points FROM alerts
       WHERE ${itemType}_item_id = $1
     ), withdrawn AS (
       DELETE FROM alerts WHERE id IN (
         SELECT id FROM stored WHERE (found_item_id, lost_item_id)
           NOT IN (SELECT found_item_id, lost_item_id FROM matches)
       )
     )
     INSERT INTO alerts
       (found_item_id, lost_item_id, points, finder_id, found_at, created_at)
     SELECT matches.*, $3 FROM matches WHERE (found_item_id, lost_item_id, points)
       NOT IN (SELECT found_item_id, lost_item_id, points FROM stored)
     ON CONFLICT (found_item_id, lost_item_id)
       DO UPDATE SET points = excluded.points`,
    [item.id, getNearbyDoorwayIds(item.doorwayId), now, getExpiryCutoff(now)],
  );
}
