import type {Unsubscribe} from '../../types/device';
import type {AccountDependencies} from '../account/accountDependencies';
import {getWatchedItems} from './pollAlerts';

export const POLL_INTERVAL_MS = 15_000;

/**
 * While a lost item is open, calls `runPoll` at once, on a foreground timer, when
 * the foreground or the network returns, and from the platform's background fetch.
 */
export function startPollSchedule(
  {services, stores}: AccountDependencies,
  runPoll: () => Promise<void>,
): Unsubscribe {
  const {appLifecycle, backgroundFetch, networkMonitor} = services;
  let timer: ReturnType<typeof setInterval> | undefined;
  /** Null at launch, when an earlier launch's background schedule may exist. */
  let isScheduled: boolean | null = null;

  function pollInForeground(): void {
    if (appLifecycle.isForeground()) {
      runPoll();
    }
  }

  // Polling in the foreground continues when the platform refuses a schedule.
  function updateSchedule(): void {
    const hasWatchedItems = getWatchedItems(stores).length > 0;
    if (hasWatchedItems === isScheduled) {
      return;
    }
    isScheduled = hasWatchedItems;
    if (hasWatchedItems) {
      timer = setInterval(pollInForeground, POLL_INTERVAL_MS);
      backgroundFetch.startSchedule(runPoll).catch(() => undefined);
      runPoll();
    } else {
      clearInterval(timer);
      backgroundFetch.stopSchedule().catch(() => undefined);
    }
  }

  const subscriptions = [
    stores.ownLostItems.subscribe(updateSchedule),
    stores.postQueue.subscribe(updateSchedule),
    appLifecycle.subscribe(pollInForeground),
    networkMonitor.subscribe(isConnected => isConnected && pollInForeground()),
  ];
  updateSchedule();

  // The background schedule stays, since it must outlive the mounted app.
  return () => {
    clearInterval(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
