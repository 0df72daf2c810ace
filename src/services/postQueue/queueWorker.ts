import type {QueuedPost} from '../../model/items/queuedPost';
import type {Unsubscribe} from '../../types/device';
import type {AccountDependencies} from '../account/accountDependencies';
import {deleteUnusedPostPhotos} from './postPhotos';
import {sendNextStep} from './sendNextStep';

const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface QueueWorker {
  /** Sends the stored posts, and keeps sending until the result is called. */
  startWorker(): Unsubscribe;
  /** Sends now, without waiting for the backoff delay. */
  flushPostQueue(): void;
}

/** Doubles with each failure. The jitter takes up to half of it away. */
function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
  );
  return delayMs * (1 - Math.random() / 2);
}

/** Sends one request at a time. */
export function createQueueWorker(
  dependencies: AccountDependencies,
): QueueWorker {
  const {appLifecycle, networkMonitor, photoFiles} = dependencies.services;
  const failureCountByPostId = new Map<string, number>();
  let consecutiveFailureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;
  let isSending = false;
  let isFlushRequested = false;

  function getFailureCount({item}: QueuedPost): number {
    return failureCountByPostId.get(item.id) ?? 0;
  }

  /** The fewest failures first, so that one failing post cannot block the others. */
  function findNextPost(): QueuedPost | undefined {
    return dependencies.stores.postQueue
      .getValue()
      .filter(({refusalCode}) => refusalCode === null)
      .sort(
        (first, second) => getFailureCount(first) - getFailureCount(second),
      )[0];
  }

  async function sendUntilFailure(): Promise<void> {
    isSending = true;
    for (let post = findNextPost(); post && isStarted; post = findNextPost()) {
      isFlushRequested = false;
      try {
        await sendNextStep(dependencies, post);
        consecutiveFailureCount = 0;
      } catch {
        consecutiveFailureCount += 1;
        failureCountByPostId.set(post.item.id, getFailureCount(post) + 1);
        if (isStarted && !isFlushRequested) {
          retryTimer = setTimeout(
            flushPostQueue,
            computeRetryDelayMs(
              Math.max(consecutiveFailureCount, getFailureCount(post)),
            ),
          );
          break;
        }
      }
    }
    isSending = false;
  }

  function flushPostQueue(): void {
    clearTimeout(retryTimer);
    isFlushRequested = true;
    if (!isSending) {
      sendUntilFailure();
    }
  }

  /** Called when the network or the foreground returns or is lost. */
  function handleAvailability(isAvailable: boolean): void {
    if (isAvailable) {
      consecutiveFailureCount = 0;
      failureCountByPostId.clear();
      flushPostQueue();
    }
  }

  return {
    flushPostQueue,
    startWorker() {
      isStarted = true;
      const subscriptions = [
        networkMonitor.subscribe(handleAvailability),
        appLifecycle.subscribe(handleAvailability),
      ];
      // A form that was open when the app was killed leaves its photo behind.
      photoFiles
        .listPhotos()
        .then(fileNames => deleteUnusedPostPhotos(dependencies, fileNames))
        .catch(() => undefined);
      flushPostQueue();

      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
  };
}
