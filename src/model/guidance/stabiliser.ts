import type {Doorway} from '@gate-finder/common/gates';
import type {Position} from '../position';
import type {RingDirection} from '../ringRoute';
import {computeGuidance} from './computeGuidance';
import type {Guidance} from './types';

const REVERSAL_FIX_COUNT = 5;
const TRUSTED_ACCURACY_M = 10;
const MAX_HOLD_MS = 30 * 1000;

export interface StabiliserState {
  /** The fix to pass to `computeGuidance`. */
  position: Position;
  targetDoorwayId: string;
  /** The last arrow shown, kept through states that have none. */
  direction: RingDirection | null;
  /** Consecutive fixes since `position` that would reverse the arrow. */
  opposingFixCount: number;
}

export function getArrowDirection(guidance: Guidance): RingDirection | null {
  return guidance.state === 'enRoute' && guidance.leg.kind === 'ring'
    ? guidance.leg.direction
    : null;
}

/**
 * Reducer over position fixes; call it once for each, starting from null. It
 * withholds a fix that would reverse the arrow until five in a row agree.
 */
export function stabilisePosition(
  previous: StabiliserState | null,
  position: Position,
  targetDoorway: Doorway,
): StabiliserState {
  const direction = getArrowDirection(
    computeGuidance({targetDoorway, position, nowMs: position.timestampMs}),
  );
  const accepted = {
    position,
    targetDoorwayId: targetDoorway.id,
    direction,
    opposingFixCount: 0,
  };
  if (
    !previous?.direction ||
    previous.targetDoorwayId !== targetDoorway.id ||
    Math.abs(position.timestampMs - previous.position.timestampMs) > MAX_HOLD_MS
  ) {
    return accepted;
  }
  if (direction === null || direction === previous.direction) {
    return {...accepted, direction: previous.direction};
  }
  const opposingFixCount = previous.opposingFixCount + 1;
  const isReversalConfirmed =
    position.accuracyM <= TRUSTED_ACCURACY_M ||
    opposingFixCount >= REVERSAL_FIX_COUNT;
  return isReversalConfirmed ? accepted : {...previous, opposingFixCount};
}
