import {
  getRing,
  getRingDoorways,
  type Doorway,
  type Ring,
} from '@gate-finder/common/gates';
import {
  computeDistanceM,
  computeStraightLine,
  findNearestDoorway,
} from '../geometry';
import type {Position} from '../position';
import {isNearKaaba, selectKaabaExit} from './kaaba';
import {computeLegs, createOpenGroundLeg, type Leg, type RingLeg} from './legs';
import {
  computeOutlineDistanceM,
  getMosqueRings,
  hasLineOfSight,
} from './outlines';

/** The width of the passage between Makkah's two buildings. */
const NEAR_RING_DISTANCE_M = 30;
const NEAR_DOORWAY_DISTANCE_M = 50;

type Fix = Omit<Position, 'timestampMs'>;

export interface Route {
  currentDoorway: Doorway;
  /** Empty when `currentDoorway` is the target. */
  legs: Leg[];
  /** False when the user must first walk to `currentDoorway`. */
  isOnFirstLeg: boolean;
}

/** The target's ring if the fix may be near it, else the nearest ring. */
function selectRing(fix: Fix, target: Doorway): Ring {
  const rings = getMosqueRings(target.mosqueId);
  const distancesM = rings.map(ring => computeOutlineDistanceM(fix, ring));
  const targetRing = getRing(target.ringId);
  const isNearTargetRing =
    distancesM[rings.indexOf(targetRing)] <=
    NEAR_RING_DISTANCE_M + fix.accuracyM;
  return isNearTargetRing
    ? targetRing
    : rings[distancesM.indexOf(Math.min(...distancesM))];
}

function findCurrentDoorway(fix: Fix, target: Doorway): Doorway {
  if (target.ringId === 'makkah-expansion' && isNearKaaba(fix)) {
    return selectKaabaExit(target);
  }
  const nearestOnTargetRing = findNearestDoorway(
    getRingDoorways(target.ringId),
    fix,
  );
  if (nearestOnTargetRing.id === target.id && hasLineOfSight(fix, target)) {
    return target;
  }
  const ring = selectRing(fix, target);
  return ring.id === target.ringId
    ? nearestOnTargetRing
    : findNearestDoorway(getRingDoorways(ring.id), fix);
}

/** Doorways are up to 260 m apart, and one already passed is no place to return to. */
function isPastStart(fix: Fix, leg: RingLeg): boolean {
  const [next] = leg.nextDoorways;
  return (
    computeDistanceM(fix, next) < computeDistanceM(leg.from, next) &&
    computeOutlineDistanceM(fix, getRing(leg.ringId)) <= NEAR_DOORWAY_DISTANCE_M
  );
}

function isOnOpenGround(fix: Fix, leg: Leg): boolean {
  if (leg.kind === 'openGround') {
    return true;
  }
  const ring = getRing(leg.ringId);
  return (
    ring.kind === 'fence' &&
    computeOutlineDistanceM(fix, ring) > NEAR_RING_DISTANCE_M
  );
}

/** Replaces the first legs with one from the fix to the last leg end in sight. */
function findShortcut(fix: Fix, legs: Leg[]): Leg[] | null {
  for (let index = legs.length - 1; index >= 0; index--) {
    const {to} = legs[index];
    if (hasLineOfSight(fix, to)) {
      const line = computeStraightLine(fix, to);
      return [
        createOpenGroundLeg(legs[0].from, to, line),
        ...legs.slice(index + 1),
      ];
    }
  }
  return null;
}

/** `fix` must be at the mosque of `target`. */
export function computeFixRoute(fix: Fix, target: Doorway): Route {
  const currentDoorway = findCurrentDoorway(fix, target);
  const legs = computeLegs(currentDoorway, target);
  if (legs.length === 0) {
    return {currentDoorway, legs, isOnFirstLeg: false};
  }
  const [firstLeg] = legs;
  const shortcut = isOnOpenGround(fix, firstLeg) && findShortcut(fix, legs);
  if (shortcut) {
    return {currentDoorway, legs: shortcut, isOnFirstLeg: true};
  }
  const isOnFirstLeg =
    computeDistanceM(fix, currentDoorway) <= NEAR_DOORWAY_DISTANCE_M ||
    (firstLeg.kind === 'ring' && isPastStart(fix, firstLeg));
  return {currentDoorway, legs, isOnFirstLeg};
}
