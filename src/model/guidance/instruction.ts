import type {Coordinates} from '@gate-finder/common/gates';
import {computeStraightLine} from '../geometry';
import type {Route} from '../routing/fixRoute';
import type {Instruction} from './types';

interface InstructionInput {
  coordinates: Coordinates;
  route: Route;
  isNearKaaba: boolean;
  isSavedGateClose: boolean;
}

/** Returns the first instruction that applies. */
export function selectInstruction({
  coordinates,
  route,
  isNearKaaba,
  isSavedGateClose,
}: InstructionInput): Instruction {
  if (isNearKaaba) {
    return {kind: 'leaveTawaf'};
  }
  if (isSavedGateClose) {
    return {kind: 'lookForSign'};
  }
  const {currentDoorway: doorway, legs, isOnFirstLeg} = route;
  if (legs.length === 0) {
    return {
      kind: 'walkStraight',
      doorway,
      ...computeStraightLine(coordinates, doorway),
    };
  }
  if (!isOnFirstLeg) {
    return {
      kind: 'goToStart',
      doorway,
      ...computeStraightLine(coordinates, doorway),
    };
  }
  const [leg] = legs;
  if (leg.kind === 'openGround') {
    const {to, distanceM, bearingDeg, compassDirection} = leg;
    return {
      kind: 'walkStraight',
      doorway: to,
      distanceM,
      bearingDeg,
      compassDirection,
    };
  }
  return {
    kind: 'followRing',
    mosqueSide: leg.direction === 'clockwise' ? 'right' : 'left',
  };
}
