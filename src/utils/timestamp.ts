import type {Clock} from '../types/device';

/** Returns the current time in ISO 8601. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getNowMs()).toISOString();
}
