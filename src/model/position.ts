import type {Coordinates} from '@gate-finder/common/gates';

export const MAX_FIX_AGE_MS = 2 * 60 * 1000;
export const MAX_USABLE_ACCURACY_M = 150;

export interface Position extends Coordinates {
  accuracyM: number;
  timestampMs: number;
}

/** False for no fix, or one over 2 minutes old or worse than 150 m. */
export function isPositionUsable(
  position: Position | null,
  nowMs: number,
): position is Position {
  return (
    position !== null &&
    Number.isFinite(position.lat) &&
    Number.isFinite(position.lng) &&
    // iOS reports a negative accuracy for invalid coordinates.
    position.accuracyM >= 0 &&
    position.accuracyM <= MAX_USABLE_ACCURACY_M &&
    nowMs - position.timestampMs <= MAX_FIX_AGE_MS
  );
}
