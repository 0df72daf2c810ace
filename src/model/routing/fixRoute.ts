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
import {isKaabaExitRequired, isNearKaaba, selectKaabaExit} from './kaaba';
import {computeLegs, createOpenGroundLeg, type Leg, type RingLeg} from './legs';
import {findWaypointInSight} from './openGround';
import {computeRingDistanceM, getMosqueRings, hasLineOfSight} from './outlines';

/** The width of the passage between Makkah's two buildings. */
const NEAR_RING_DISTANCE_M = 30;
const NEAR_DOORWAY_DISTANCE_M = 50;
const AT_DOORWAY_DISTANCE_M = 15;

type Fix = Omit<Position, 'timestampMs'>;

export interface Route {
  currentDoorway: Doorway;
  /** Empty when `currentDoorway` is the target. */
  legs: Leg[];
  /** False when the user must first walk to `currentDoorway`. */
  isOnFirstLeg: boolean;
}

/** The target's building if the fix may be near it, else the nearest ring. */
function selectRing(fix: Fix, target: Doorway): Ring {
  const targetRing = getRing(target.ringId);
  const rings = getMosqueRings(target.mosqueId);
  const distancesM = rings.map(ring => computeRingDistanceM(fix, ring));
  const isNearTargetBuilding =
    targetRing.kind === 'building' &&
    distancesM[rings.indexOf(targetRing)] <=
      NEAR_RING_DISTANCE_M + fix.accuracyM;
  return isNearTargetBuilding
    ? targetRing
    : rings[distancesM.indexOf(Math.min(...distancesM))];
}

function findCurrentDoorway(fix: Fix, target: Doorway): Doorway {
  if (isNearKaaba(fix) && isKaabaExitRequired(target)) {
    return selectKaabaExit(target);
  }
  const ring = selectRing(fix, target);
  const nearestOnTargetRing = findNearestDoorway(
    getRingDoorways(target.ringId),
    fix,
  );
  if (ring.id === target.ringId) {
    return nearestOnTargetRing;
  }
  const isFacingTarget =
    nearestOnTargetRing.id === target.id && hasLineOfSight(fix, target);
  return isFacingTarget
    ? target
    : findNearestDoorway(getRingDoorways(ring.id), fix);
}

/** On the target's building the ring formula decides, however far off the fix is. */
function isCrossingOpenGround(fix: Fix, leg: Leg, target: Doorway): boolean {
  if (leg.kind === 'openGround') {
    return computeDistanceM(fix, leg.from) > AT_DOORWAY_DISTANCE_M;
  }
  const ring = getRing(leg.ringId);
  const isTargetBuilding =
    ring.kind === 'building' && ring.id === target.ringId;
  return (
    !isTargetBuilding && computeRingDistanceM(fix, ring) > NEAR_RING_DISTANCE_M
  );
}

/** Doorways are up to 260 m apart, so the nearest may be far behind the user. */
function isPastStart(fix: Fix, leg: RingLeg): boolean {
  const [next] = leg.nextDoorways;
  return (
    computeDistanceM(fix, next) < computeDistanceM(leg.from, next) &&
    computeRingDistanceM(fix, getRing(leg.ringId)) <= NEAR_DOORWAY_DISTANCE_M
  );
}

function isOnLeg(fix: Fix, leg: Leg): boolean {
  const startDistanceM = computeDistanceM(fix, leg.from);
  return leg.kind === 'openGround'
    ? startDistanceM <= AT_DOORWAY_DISTANCE_M
    : startDistanceM <= NEAR_DOORWAY_DISTANCE_M || isPastStart(fix, leg);
}

/** `fix` must be at the mosque of `target`. */
export function computeFixRoute(fix: Fix, target: Doorway): Route {
  const currentDoorway = findCurrentDoorway(fix, target);
  const legs = computeLegs(currentDoorway, target);
  if (legs.length === 0) {
    return {currentDoorway, legs, isOnFirstLeg: false};
  }
  const waypoint =
    isCrossingOpenGround(fix, legs[0], target) &&
    findWaypointInSight(fix, currentDoorway, target);
  if (!waypoint) {
    return {currentDoorway, legs, isOnFirstLeg: isOnLeg(fix, legs[0])};
  }
  const legFromFix = createOpenGroundLeg(
    currentDoorway,
    waypoint,
    computeStraightLine(fix, waypoint),
  );
  return {
    currentDoorway,
    legs: [legFromFix, ...computeLegs(waypoint, target)],
    isOnFirstLeg: true,
  };
}
