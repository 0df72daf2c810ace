import type {alertsQuerySchema, MatchAlert} from '@gate-finder/common/api';
import type {z} from 'zod';
import {addParameter, queryRows, type Queryable} from '../database/query';
import {FOUND_ITEM_COLUMNS, IS_ALERT_VISIBLE} from '../found/sqlFragments';
import {createPage, decodeCursor, type JsonPage} from '../http/pagination';
import {getExpiryCutoff} from '../time';
import {queryJsonAsCaller} from '../users/authentication';

const ALERT_COLUMNS = `
  alert.id, alert.lost_item_id AS "lostItemId",
  alert.found_item_id AS "foundItemId", alert.points / 100::float8 AS score,
  alert.seen, to_iso_string(alert.created_at) AS "createdAt",
  (SELECT to_json(item) FROM (
    SELECT ${FOUND_ITEM_COLUMNS} FROM found_items found
    WHERE found.id = alert.found_item_id
  ) item) AS "foundItem"`;

const NEWEST_FIRST = ['alert.created_at', 'alert.id'];
const BEST_FIRST = ['alert.points', 'alert.found_at', 'alert.found_item_id'];

export async function listAlerts(
  database: Queryable,
  tokenHash: Buffer,
  {lostItemId, since, cursor, limit}: z.output<typeof alertsQuerySchema>,
  now: Date,
): Promise<JsonPage> {
  const values = [tokenHash, getExpiryCutoff(now), now, limit + 1];
  const sortColumns = lostItemId ? BEST_FIRST : NEWEST_FIRST;
  const conditions = ['alert.lost_item_id = lost.id', IS_ALERT_VISIBLE];
  if (lostItemId) {
    conditions.push(`lost.id = ${addParameter(values, lostItemId)}`);
  }
  if (since) {
    conditions.push(
      `alert.created_at >= ${addParameter(values, new Date(since))}`,
    );
  }
  if (cursor) {
    const {score, createdAt, id} = decodeCursor(cursor);
    const sortValues = lostItemId
      ? [Math.round(score * 100), createdAt, id]
      : [createdAt, id];
    const placeholders = sortValues.map(value => addParameter(values, value));
    conditions.push(`(${sortColumns.join()}) < (${placeholders.join()})`);
  }

  // Takes one page from each open lost item, and then merges those pages.
  const sortOrder = sortColumns.map(column => `${column} DESC`).join();
  const jsonRows = await queryJsonAsCaller(
    database,
    `SELECT ${ALERT_COLUMNS} FROM lost_items lost
     CROSS JOIN LATERAL (
       SELECT * FROM alerts alert WHERE ${conditions.join(' AND ')}
       ORDER BY ${sortOrder} LIMIT $4
     ) alert
     WHERE lost.owner_id = caller.id AND lost.closes_at > $3
     ORDER BY ${sortOrder} LIMIT $4`,
    values,
  );
  return createPage<MatchAlert>(jsonRows, limit, alert =>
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
    `SELECT ${ALERT_COLUMNS} FROM alerts alert
     JOIN lost_items lost ON lost.id = alert.lost_item_id
     JOIN users caller ON caller.id = lost.owner_id
     WHERE caller.id = $1 AND lost.closes_at > $3 AND alert.id = $4
       AND ${IS_ALERT_VISIBLE}`,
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
