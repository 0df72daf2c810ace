import type {LostItem, pageQuerySchema} from '@gate-finder/common/api';
import type {z} from 'zod';
import {queryRows, type Queryable} from '../database/query';
import {IS_ALERT_VISIBLE} from '../found/sqlFragments';
import {createPage, decodeCursor, type JsonPage} from '../http/pagination';
import {getExpiryCutoff} from '../time';
import {queryJsonAsCaller} from '../users/authentication';

/**
 * `caller` is the calling user's row, $2 the found items' expiry cutoff and $3
 * the current time.
 */
const SELECT_CALLER_LOST_ITEMS = `
  SELECT lost.id, mosque_id AS "mosqueId", doorway_id AS "doorwayId", category,
    colour, description, to_iso_string(lost_at) AS "lostAt",
    CASE WHEN status = 'deleted' OR (status = 'open' AND closes_at <= $3)
      THEN 'closed' ELSE status END AS status,
    to_iso_string(lost.created_at) AS "createdAt", counts.*
  FROM lost_items lost
  CROSS JOIN LATERAL (
    SELECT count(*)::int AS "matchCount",
      count(*) FILTER (WHERE NOT alert.seen)::int AS "unseenMatchCount"
    FROM alerts alert
    WHERE alert.lost_item_id = lost.id AND lost.closes_at > $3
      AND ${IS_ALERT_VISIBLE}
  ) counts
  WHERE lost.owner_id = caller.id`;

export async function listLostItems(
  database: Queryable,
  tokenHash: Buffer,
  query: z.output<typeof pageQuerySchema>,
  now: Date,
): Promise<JsonPage> {
  const cursor = query.cursor ? decodeCursor(query.cursor) : undefined;
  const jsonRows = await queryJsonAsCaller(
    database,
    `${SELECT_CALLER_LOST_ITEMS} AND status <> 'deleted'
       AND ($4::timestamptz IS NULL OR (lost.created_at, lost.id) < ($4, $5))
     ORDER BY lost.created_at DESC, lost.id DESC LIMIT $6`,
    [
      tokenHash,
      getExpiryCutoff(now),
      now,
      cursor?.createdAt,
      cursor?.id,
      query.limit + 1,
    ],
  );
  return createPage(jsonRows, query.limit);
}

export async function findLostItem(
  database: Queryable,
  userId: string,
  id: string,
  now: Date,
  {includeDeleted = false} = {},
): Promise<LostItem | undefined> {
  const [item] = await queryRows<LostItem>(
    database,
    `SELECT item.* FROM users caller CROSS JOIN LATERAL (
       ${SELECT_CALLER_LOST_ITEMS} AND lost.id = $4 AND ($5 OR status <> 'deleted')
     ) item
     WHERE caller.id = $1`,
    [userId, getExpiryCutoff(now), now, id, includeDeleted],
  );
  return item;
}

export async function countOpenLostItems(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<number> {
  const [{count}] = await queryRows<{count: number}>(
    database,
    `SELECT count(*)::int FROM lost_items
     WHERE owner_id = $1 AND status = 'open' AND closes_at > $2`,
    [userId, now],
  );
  return count;
}
