import {getDoorway, type Doorway} from '@gate-finder/common/gates';
import {useLayoutEffect, useMemo, useRef} from 'react';
import {useStores} from '../contexts/StoresContext';
import {isGateMapped, type Gate} from '../model/gate';
import {
  computeGuidance,
  stabilisePosition,
  type Guidance,
  type StabiliserState,
} from '../model/guidance';
import type {Position} from '../model/position';
import {useObservable} from './useObservable';
import type {PositionState} from './usePosition';

/** Reduces each fix during render, so its guidance appears in the same commit. */
function useStabilisedFix(
  fix: Position | null,
  targetDoorway: Doorway,
): Position | null {
  const committedStabiliser = useRef<StabiliserState | null>(null);
  const stabiliser = useMemo(
    () =>
      fix && stabilisePosition(committedStabiliser.current, fix, targetDoorway),
    [fix, targetDoorway],
  );
  useLayoutEffect(() => {
    committedStabiliser.current = stabiliser;
  }, [stabiliser]);
  return stabiliser?.position ?? null;
}

export function useGuidance(
  gate: Gate,
  {position, nowMs}: PositionState,
): Guidance {
  const storedPosition = useObservable(useStores().manualPosition);
  const targetDoorway = getDoorway(gate.doorwayId);

  return computeGuidance({
    targetDoorway,
    position: useStabilisedFix(position, targetDoorway),
    nowMs,
    manualPosition: storedPosition && {
      doorway: getDoorway(storedPosition.doorwayId),
      timestampMs: storedPosition.timestampMs,
    },
    isTargetMapped: isGateMapped(gate),
  });
}
