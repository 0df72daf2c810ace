import {computeStraightLine, findMosqueAt} from '../geometry';
import {isNearKaaba} from '../routing/kaaba';
import {sumDistanceM} from '../routing/legs';
import {isThroughMadinahGap} from '../routing/madinahGap';
import {selectInstruction} from './instruction';
import {computeRoute, resolveLocation} from './location';
import type {Guidance, GuidanceInput, PositionSource} from './types';

const ARRIVAL_DISTANCE_M = 20;
const MAX_ARRIVAL_ACCURACY_M = 25;
const CLOSE_DISTANCE_M = 40;

function isArrivalCertain(source: PositionSource, distanceM: number): boolean {
  return (
    source.kind === 'manual' ||
    (distanceM <= ARRIVAL_DISTANCE_M &&
      source.accuracyM <= MAX_ARRIVAL_ACCURACY_M)
  );
}

/** Returns the first state that applies; docs/guidance.md lists them. */
export function computeGuidance(input: GuidanceInput): Guidance {
  const {targetDoorway, isTargetMapped = true} = input;
  const location = resolveLocation(input);
  if (!location) {
    return {state: 'positionUnknown', isNearKaaba: false};
  }

  const {coordinates, source} = location;
  const targetLine = computeStraightLine(coordinates, targetDoorway);
  const located = {source, targetLine, isNearKaaba: false};
  const currentMosqueId = findMosqueAt(coordinates);
  if (!currentMosqueId) {
    return {state: 'outsideMosque', ...located};
  }
  if (currentMosqueId !== targetDoorway.mosqueId) {
    return {state: 'otherMosque', ...located, currentMosqueId};
  }

  const route = computeRoute(location, targetDoorway);
  const {currentDoorway, legs} = route;
  const atMosque = {
    ...located,
    currentDoorway,
    isNearKaaba: isNearKaaba(coordinates),
  };
  const isTargetCurrent = currentDoorway.id === targetDoorway.id;
  const isClose = targetLine.distanceM <= CLOSE_DISTANCE_M;
  if (isTargetCurrent && !isTargetMapped && isClose) {
    return {state: 'followSigns', ...atMosque};
  }
  if (isTargetCurrent && isArrivalCertain(source, targetLine.distanceM)) {
    return {state: 'arrived', ...atMosque};
  }

  const instruction = selectInstruction({
    coordinates,
    route,
    isNearKaaba: atMosque.isNearKaaba,
    isSavedGateClose: isTargetMapped && isClose,
  });
  if (isTargetCurrent) {
    return {state: 'approaching', ...atMosque, instruction};
  }
  return {
    state: 'enRoute',
    ...atMosque,
    instruction,
    leg: legs[0],
    laterLegs: legs.slice(1),
    totalDistanceM: sumDistanceM(legs),
    isThroughMadinahGap: legs.some(isThroughMadinahGap),
  };
}
