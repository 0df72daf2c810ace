import type {ReportReason} from '@gate-finder/common/api';
import {queryIds, queryRows, type Queryable} from '../database/query';
import {createNotFoundError} from '../http/ApiError';
import {getExpiryCutoff} from '../time';

export interface ReportedItem {
  id: string;
  reportCount: number;
  reasons: ReportReason[];
  firstReportedAt: string;
  doorwayId: string;
  note: string;
  photoPath: string;
}

/** Also finds a deleted item's poster, so that deleting evades no block or ban. */
export async function getPosterId(
  database: Queryable,
  foundItemId: string,
): Promise<string> {
  const [row] = await queryRows<{id: string}>(
    database,
    'SELECT owner_id AS id FROM found_items WHERE id = $1',
    [foundItemId],
  );
  if (!row) {
    throw createNotFoundError('Found item', foundItemId);
  }
  return row.id;
}

export function listPosterItemIds(
  database: Queryable,
  posterId: string,
): Promise<string[]> {
  return queryIds(database, 'SELECT id FROM found_items WHERE owner_id = $1', [
    posterId,
  ]);
}

export async function insertReport(
  database: Queryable,
  report: {reporterId: string; foundItemId: string; reason: ReportReason},
  now: Date,
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO reports (reporter_id, found_item_id, reason, created_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    [report.reporterId, report.foundItemId, report.reason, now],
  );
}

export async function dismissReports(
  database: Queryable,
  foundItemId: string,
): Promise<number> {
  const rows = await queryRows(
    database,
    `UPDATE reports SET is_dismissed = true
     WHERE found_item_id = $1 AND NOT is_dismissed RETURNING 1`,
    [foundItemId],
  );
  return rows.length;
}

/** Lists the published items that have open reports, most reported first. */
export function listReportedItems(
  database: Queryable,
  now: Date,
): Promise<ReportedItem[]> {
  return queryRows<ReportedItem>(
    database,
    `SELECT found.id, count(*)::int AS "reportCount",
       array_agg(DISTINCT report.reason) AS reasons,
       to_iso_string(min(report.created_at)) AS "firstReportedAt",
       found.doorway_id AS "doorwayId",
       '/photos/' || found.photo_id AS "photoPath", found.note
     FROM reports report
     JOIN found_items found ON found.id = report.found_item_id
     WHERE NOT report.is_dismissed
       AND found.status IN ('waiting', 'returned') AND found.created_at > $1
     GROUP BY found.id ORDER BY "reportCount" DESC, "firstReportedAt"`,
    [getExpiryCutoff(now)],
  );
}

export async function insertBlock(
  database: Queryable,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId],
  );
}

export async function insertBan(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  await queryRows(
    database,
    `INSERT INTO bans (secret_hash, created_at)
     SELECT secret_hash, $2 FROM users WHERE id = $1 ON CONFLICT DO NOTHING`,
    [userId, now],
  );
}
