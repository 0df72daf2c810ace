import {setTimeout} from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(predicate) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms: ${predicate}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
