import type {Pool} from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Config} from '../config';
import {ApiError} from './ApiError';

const WINDOW_SECONDS = 600;

export interface RateLimiters {
  /** Keyed by user id. */
  writes: RateLimiterPostgres;
  /** Keyed by client address, which a whole mobile carrier may share. */
  signIns: RateLimiterPostgres;
}

/** The counters are in PostgreSQL, so that every process shares them. */
export function createRateLimiters(pool: Pool, config: Config): RateLimiters {
  const options = {
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    // The expiry job deletes old counters.
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
  };
  return {
    writes: new RateLimiterPostgres({
      ...options,
      keyPrefix: 'write',
      points: config.WRITE_RATE_LIMIT,
    }),
    signIns: new RateLimiterPostgres({
      ...options,
      keyPrefix: 'signIn',
      points: config.SIGN_IN_RATE_LIMIT,
    }),
  };
}

export async function enforceRateLimit(
  limiter: RateLimiterPostgres,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError(
      'rateLimited',
      `More than ${limiter.points} requests in ${WINDOW_SECONDS} s`,
      {
        'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)),
      },
    );
  }
}
