import {runMatchingTransaction} from '../alerts/matching';
import type {AppContext} from '../context';
import {unpublishFoundItems} from '../found/writeQueries';
import {deletePhotos} from '../photos/service';
import {
  claimExpiredPhotos,
  closeExpiredLostItems,
  deleteExpiredRateLimits,
  lockExpiredFoundItems,
} from './queries';

const EXPIRY_INTERVAL_MS = 5 * 60_000;

/** Expires one batch of each kind of row. Returns how many rows it handled. */
async function expireBatch(context: AppContext): Promise<number> {
  const {pool} = context;
  const now = context.clock.now();
  const foundItemIds = await runMatchingTransaction(
    context,
    'shared',
    async client => {
      const ids = await lockExpiredFoundItems(client, now);
      await unpublishFoundItems(client, ids, 'removed');
      return ids;
    },
  );
  const lostItemIds = await runMatchingTransaction(
    context,
    'exclusive',
    client => closeExpiredLostItems(client, now),
  );
  const photoIds = await claimExpiredPhotos(pool, now);
  await deletePhotos(context, photoIds);
  return foundItemIds.length + lostItemIds.length + photoIds.length;
}

/**
 * Frees the storage of whatever has expired. Reads apply expiry themselves, so
 * a late run changes no response. Several processes may run it at once.
 */
export async function runExpiryJob(
  context: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  let rowCount;
  do {
    rowCount = await expireBatch(context);
  } while (rowCount > 0 && !signal?.aborted);
  await deleteExpiredRateLimits(context.pool);
}

/** Runs the job now and then periodically. Returns a function that stops it. */
export function startExpiryJob(context: AppContext): () => Promise<void> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runAndReschedule();

  async function runAndReschedule(): Promise<void> {
    try {
      await runExpiryJob(context, controller.signal);
    } catch (error) {
      context.logger.error({err: error}, 'Expiry job failed');
    }
    timer = setTimeout(() => {
      currentRun = runAndReschedule();
    }, EXPIRY_INTERVAL_MS);
  }

  return async () => {
    controller.abort();
    await currentRun;
    clearTimeout(timer);
  };
}
