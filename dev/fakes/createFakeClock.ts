import type {Clock} from '../../src/types/device';

/** Noon in Makkah, 24 days before Ramadan 1448. */
const DEFAULT_NOW_MS = Date.parse('2027-01-15T09:00:00Z');

export interface FakeClock extends Clock {
  setNowMs(nowMs: number): void;
  advanceTime(durationMs: number): void;
}

/** The time changes only through the controls. */
export function createFakeClock(initialNowMs = DEFAULT_NOW_MS): FakeClock {
  let nowMs = initialNowMs;

  return {
    getNowMs: () => nowMs,
    setNowMs(value) {
      nowMs = value;
    },
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
