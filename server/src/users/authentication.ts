import type {Request} from 'express';
import type {AppContext} from '../context';
import {queryRows, type Queryable} from '../database/query';
import {computeSha256} from '../hash';
import {ApiError} from '../http/ApiError';
import {enforceRateLimit} from '../http/rateLimits';
import {findUserId, isUserBanned} from './queries';

function createUnauthorizedError(): ApiError {
  return new ApiError(
    'unauthorized',
    'The bearer token is missing or unknown',
    {'WWW-Authenticate': 'Bearer'},
  );
}

export function getTokenHash(request: Request): Buffer {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw createUnauthorizedError();
  }
  return computeSha256(token);
}

/** Returns the id of the user whose bearer token the request carries. */
export async function authenticateUser(
  context: AppContext,
  request: Request,
): Promise<string> {
  const userId = await findUserId(context.pool, getTokenHash(request));
  if (!userId) {
    throw createUnauthorizedError();
  }
  return userId;
}

/**
 * Authenticates and runs a SELECT in one round trip. $1 is the token's hash,
 * and `text` refers to its user as `caller`. Returns each row as JSON text.
 */
export async function queryJsonAsCaller(
  database: Queryable,
  text: string,
  values: unknown[],
): Promise<string[]> {
  // JSON escapes line breaks in strings, so one can separate the rows.
  const [result] = await queryRows<{jsonLines: string | null}>(
    database,
    `SELECT (
       SELECT string_agg(to_json(result)::text, chr(10)) FROM (${text}) result
     ) AS "jsonLines"
     FROM users caller WHERE token_hash = $1`,
    values,
  );
  if (!result) {
    throw createUnauthorizedError();
  }
  return result.jsonLines?.split('\n') ?? [];
}

/** `authenticateUser`, and counts the request against the user's write limit. */
export async function authorizeWrite(
  context: AppContext,
  request: Request,
): Promise<string> {
  const userId = await authenticateUser(context, request);
  await enforceRateLimit(context.rateLimiters.writes, userId);
  return userId;
}

/** `authorizeWrite` for content that others see, which a ban forbids. */
export async function authorizePublicWrite(
  context: AppContext,
  request: Request,
): Promise<string> {
  const userId = await authorizeWrite(context, request);
  if (await isUserBanned(context.pool, userId)) {
    throw new ApiError('accountBanned', 'The account is banned from posting');
  }
  return userId;
}
