import type {Doorway} from '@gate-finder/common/gates';

const MAX_AGE_MS = 30 * 60 * 1000;
/** A clock that was set back by more than this leaves the age unknown. */
const MAX_CLOCK_SKEW_MS = 60 * 1000;

/** Gate 25, where Umrah ends. */
export const MARWAH_DOORWAY_ID = 'mk-25';

/** The doorway that the user gave in "I am at…", and when. */
export interface ManualPosition {
  doorway: Doorway;
  timestampMs: number;
}

export function isManualPositionActive(
  {timestampMs}: ManualPosition,
  nowMs: number,
): boolean {
  const ageMs = nowMs - timestampMs;
  return ageMs >= -MAX_CLOCK_SKEW_MS && ageMs < MAX_AGE_MS;
}
