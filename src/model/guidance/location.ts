import type {Coordinates, Doorway} from '@gate-finder/common/gates';
import {isPositionUsable} from '../position';
import {computeFixRoute, type Route} from '../routing/fixRoute';
import {computeLegs} from '../routing/legs';
import {isManualPositionActive} from './manualPosition';
import type {GuidanceInput, PositionSource} from './types';

const MAX_PRECISE_ACCURACY_M = 50;

export interface UserLocation {
  coordinates: Coordinates;
  source: PositionSource;
}

/** Indoor fixes are wrong whatever accuracy they report, so a manual position wins. */
export function resolveLocation({
  position,
  manualPosition,
  nowMs,
}: GuidanceInput): UserLocation | null {
  if (manualPosition && isManualPositionActive(manualPosition, nowMs)) {
    const {doorway, timestampMs} = manualPosition;
    const ageMs = Math.max(0, nowMs - timestampMs);
    return {coordinates: doorway, source: {kind: 'manual', doorway, ageMs}};
  }
  if (isPositionUsable(position, nowMs)) {
    const {accuracyM} = position;
    const isApproximate = accuracyM > MAX_PRECISE_ACCURACY_M;
    return {
      coordinates: position,
      source: {kind: 'gps', accuracyM, isApproximate},
    };
  }
  return null;
}

export function computeRoute(
  {coordinates, source}: UserLocation,
  target: Doorway,
): Route {
  if (source.kind === 'gps') {
    return computeFixRoute(
      {...coordinates, accuracyM: source.accuracyM},
      target,
    );
  }
  return {
    currentDoorway: source.doorway,
    legs: computeLegs(source.doorway, target),
    isOnFirstLeg: true,
  };
}
