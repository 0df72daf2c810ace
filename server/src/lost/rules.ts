import {MAX_OPEN_LOST_ITEMS} from '@gate-finder/common/api';
import type {Queryable} from '../database/query';
import {hasEntitlement} from '../entitlements/queries';
import {ApiError} from '../http/ApiError';
import {countOpenLostItems} from './readQueries';

const MAX_CLOCK_SKEW_MS = 10 * 60_000;

/**
 * Returns `lostAt` in UTC. A time slightly ahead of `now` comes from a fast
 * phone clock and becomes `now`, so that an item found next still matches.
 */
export function normalizeLostAt(lostAt: string, now: Date): string {
  const lostAtMs = Date.parse(lostAt);
  if (lostAtMs > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new ApiError(
      'lostAtInFuture',
      `lostAt=${lostAt} is after the server time ${now.toISOString()}`,
    );
  }
  return new Date(Math.min(lostAtMs, now.getTime())).toISOString();
}

export async function assertEntitlement(
  database: Queryable,
  userId: string,
): Promise<void> {
  if (!(await hasEntitlement(database, userId))) {
    throw new ApiError(
      'entitlementRequired',
      'An open lost item requires a verified purchase',
    );
  }
}

/** Each open item can hold thousands of alerts, so their number is bounded. */
export async function assertBelowOpenItemLimit(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  const openItemCount = await countOpenLostItems(database, userId, now);
  if (openItemCount >= MAX_OPEN_LOST_ITEMS) {
    throw new ApiError(
      'tooManyLostItems',
      `The account has ${openItemCount} open lost items, which is the limit`,
    );
  }
}
