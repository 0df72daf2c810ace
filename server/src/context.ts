import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {checkVariable, type Config} from './config';
import {createPool} from './database/pool';
import type {ReceiptVerifiers} from './entitlements/receiptVerifier';
import {createRateLimiters, type RateLimiters} from './http/rateLimits';
import {createLogger} from './logger';
import {createPhotoStore, type PhotoStore} from './photos/photoStore';
import {systemClock, type Clock} from './time';

const MATCHING_POOL_SIZE = 4;

/** The dependencies of routes, the expiry job and the operator's command. */
export interface AppContext {
  config: Config;
  logger: Logger;
  clock: Clock;
  pool: Pool;
  /** Separate, so that writes waiting for the matching lock cannot starve reads. */
  matchingPool: Pool;
  photoStore: PhotoStore;
  rateLimiters: RateLimiters;
  receiptVerifiers: ReceiptVerifiers;
}

export async function createContext(
  config: Config,
  receiptVerifiers: ReceiptVerifiers,
): Promise<AppContext> {
  const logger = createLogger(config.LOG_LEVEL);
  const photoStore = await checkVariable('PHOTO_DIRECTORY', () =>
    createPhotoStore(config.PHOTO_DIRECTORY),
  );
  const pool = createPool(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    logger,
  );
  await checkVariable('DATABASE_URL', () => pool.query('SELECT 1'));
  return {
    config,
    logger,
    clock: systemClock,
    pool,
    matchingPool: createPool(config.DATABASE_URL, MATCHING_POOL_SIZE, logger),
    photoStore,
    rateLimiters: createRateLimiters(pool, config),
    receiptVerifiers,
  };
}

export async function closeContext(context: AppContext): Promise<void> {
  await Promise.all([context.pool.end(), context.matchingPool.end()]);
}
