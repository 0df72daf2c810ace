import type {Doorway} from '@gate-finder/common/gates';

export const MAX_MANUAL_POSITION_AGE_MS = 30 * 60 * 1000;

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
  return nowMs - timestampMs < MAX_MANUAL_POSITION_AGE_MS;
}
