import type {Language} from '@gate-finder/common/api';
import {hasRows, queryRows, type Queryable} from '../database/query';

interface NewUser {
  id: string;
  secretHash: Buffer;
  tokenHash: Buffer;
  language: Language;
}

/** Returns `user.id`, or the id of the user that already has this secret. */
export async function upsertUser(
  database: Queryable,
  user: NewUser,
  now: Date,
): Promise<string> {
  const [row] = await queryRows<{id: string}>(
    database,
    `INSERT INTO users (id, secret_hash, token_hash, language, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (secret_hash) DO UPDATE SET language = excluded.language
     RETURNING id`,
    [user.id, user.secretHash, user.tokenHash, user.language, now],
  );
  return row.id;
}

export async function findUserId(
  database: Queryable,
  tokenHash: Buffer,
): Promise<string | undefined> {
  const [row] = await queryRows<{id: string}>(
    database,
    'SELECT id FROM users WHERE token_hash = $1',
    [tokenHash],
  );
  return row?.id;
}

export function isUserBanned(
  database: Queryable,
  userId: string,
): Promise<boolean> {
  return hasRows(
    database,
    'SELECT 1 FROM users JOIN bans USING (secret_hash) WHERE users.id = $1',
    [userId],
  );
}

/** Waits for the inserts that reference the user, and blocks later ones. */
export async function lockUser(
  database: Queryable,
  userId: string,
): Promise<void> {
  await queryRows(database, 'SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [
    userId,
  ]);
}

/** Cascades to the user's items, alerts, reports, blocks and entitlements. */
export async function deleteUser(
  database: Queryable,
  userId: string,
): Promise<void> {
  await queryRows(database, 'DELETE FROM users WHERE id = $1', [userId]);
}
