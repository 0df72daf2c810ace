import {useState} from 'react';
import {computeDistanceM} from '../model/geometry';
import type {Position} from '../model/position';
import {usePosition, type PositionState} from './usePosition';

const MIN_DISPLACEMENT_M = 20;

function hasMoved(
  previous: Position | null,
  current: Position | null,
): boolean {
  if (previous === null || current === null) {
    return previous !== current;
  }
  return (
    computeDistanceM(previous, current) >
    Math.max(MIN_DISPLACEMENT_M, current.accuracyM)
  );
}

/** Ignores GPS noise, so that a list sorted by distance does not reorder under a finger. */
export function useStablePosition(): PositionState {
  const positionState = usePosition();
  const [stablePosition, setStablePosition] = useState(positionState.position);
  if (hasMoved(stablePosition, positionState.position)) {
    setStablePosition(positionState.position);
  }
  return {...positionState, position: stablePosition};
}
