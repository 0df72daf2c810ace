import type {Coordinates} from '@gate-finder/common/gates';

const MAX_FIX_AGE_MS = 2 * 60 * 1000;
const MAX_USABLE_ACCURACY_M = 150;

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
    // The age is negative after the clock has been set back.
    Math.abs(nowMs - position.timestampMs) <= MAX_FIX_AGE_MS
  );
}
