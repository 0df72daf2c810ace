import type {
  alertsQuerySchema,
  MatchAlert,
  Page,
} from '@gate-finder/common/api';
import type {z} from 'zod';
import {addParameter, queryRows, type Queryable} from '../database/query';
import {FOUND_ITEM_COLUMNS, IS_VISIBLE_TO_CALLER} from '../found/readQueries';
import {createPage, decodeCursor} from '../http/pagination';
import {getExpiryCutoff} from '../time';

/** $1 is the caller's id, $2 the expiry cutoff and $3 the current time. */
const SELECT_CALLER_ALERTS = `
  SELECT alert.id, alert.lost_item_id AS "lostItemId",
    alert.found_item_id AS "foundItemId", alert.points / 100::float8 AS score,
    alert.seen, to_iso_string(alert.created_at) AS "createdAt",
    (SELECT to_json(item) FROM (SELECT ${FOUND_ITEM_COLUMNS}) item) AS "foundItem"
  FROM lost_items lost
  JOIN alerts alert ON alert.lost_item_id = lost.id
  JOIN found_items found ON found.id = alert.found_item_id
  WHERE lost.owner_id = $1 AND lost.closes_at > $3 AND ${IS_VISIBLE_TO_CALLER}`;

export async function listAlerts(
  database: Queryable,
  userId: string,
  query: z.output<typeof alertsQuerySchema>,
  now: Date,
): Promise<Page<MatchAlert>> {
  const {lostItemId, since, limit} = query;
  const values = [userId, getExpiryCutoff(now), now, limit + 1];
  const sortColumns = lostItemId
    ? ['alert.points', 'found.created_at', 'found.id']
    : ['alert.created_at', 'alert.id'];

  let text = SELECT_CALLER_ALERTS;
  if (lostItemId) {
    text += ` AND lost.id = ${addParameter(values, lostItemId)}`;
  }
  if (since) {
    text += ` AND alert.created_at >= ${addParameter(values, new Date(since))}`;
  }
  if (query.cursor) {
    const {score, createdAt, id} = decodeCursor(query.cursor);
    const sortValues = lostItemId
      ? [Math.round(score * 100), createdAt, id]
      : [createdAt, id];
    const placeholders = sortValues.map(value => addParameter(values, value));
    text += ` AND (${sortColumns.join()}) < (${placeholders.join()})`;
  }
  text += ` ORDER BY ${sortColumns.map(column => `${column} DESC`).join()} LIMIT $4`;

  const rows = await queryRows<MatchAlert>(database, text, values);
  return createPage(rows, limit, alert =>
    lostItemId ? {...alert.foundItem, score: alert.score} : alert,
  );
}

export async function findAlert(
  database: Queryable,
  userId: string,
  id: string,
  now: Date,
): Promise<MatchAlert | undefined> {
  const [alert] = await queryRows<MatchAlert>(
    database,
    `${SELECT_CALLER_ALERTS} AND alert.id = $4`,
    [userId, getExpiryCutoff(now), now, id],
  );
  return alert;
}

export async function setAlertSeen(
  database: Queryable,
  id: string,
  seen: boolean,
): Promise<void> {
  await queryRows(database, 'UPDATE alerts SET seen = $2 WHERE id = $1', [
    id,
    seen,
  ]);
}

export async function setLostItemAlertsSeen(
  database: Queryable,
  lostItemId: string,
  seen: boolean,
): Promise<void> {
  await queryRows(
    database,
    'UPDATE alerts SET seen = $2 WHERE lost_item_id = $1 AND seen <> $2',
    [lostItemId, seen],
  );
}
