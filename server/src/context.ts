import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Config} from './config';
import {createPool} from './database/pool';
import type {ReceiptVerifiers} from './entitlements/receiptVerifier';
import {createRateLimiters, type RateLimiters} from './http/rateLimits';
import {createLogger} from './logger';
import {createPhotoStore, type PhotoStore} from './photos/photoStore';
import {systemClock, type Clock} from './time';

/** The dependencies of routes, the expiry job and the operator's command. */
export interface AppContext {
  config: Config;
  logger: Logger;
  clock: Clock;
  pool: Pool;
  photoStore: PhotoStore;
  rateLimiters: RateLimiters;
  receiptVerifiers: ReceiptVerifiers;
}

/** The caller ends `pool` when it is done with the context. */
export async function createContext(
  config: Config,
  receiptVerifiers: ReceiptVerifiers,
): Promise<AppContext> {
  const logger = createLogger(config.LOG_LEVEL);
  const photoStore = await createPhotoStore(config.PHOTO_DIRECTORY);
  const pool = createPool(config, logger);
  return {
    config,
    logger,
    clock: systemClock,
    pool,
    photoStore,
    rateLimiters: createRateLimiters(pool, config),
    receiptVerifiers,
  };
}
