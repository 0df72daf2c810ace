import {
  getAdjacentDoorways,
  getRingDoorways,
  type Coordinates,
  type Doorway,
} from '@gate-finder/common/gates';
import {computeDistanceM, findNearestDoorway} from '../geometry';
import {computeLegs, sumDistanceM} from './legs';
import {getMosqueRings, hasLineOfSight} from './outlines';

/** The doorways worth aiming at for someone near the route from `start`. */
function listWaypoints(start: Doorway, target: Doorway): Doorway[] {
  const legs = computeLegs(start, target);
  if (legs.length === 0) {
    return [target];
  }
  const [firstLeg] = legs;
  const alternatives =
    firstLeg.kind === 'ring'
      ? firstLeg.nextDoorways
      : getAdjacentDoorways(firstLeg.to);
  return [start, ...alternatives, ...legs.map(leg => leg.to)];
}

/**
 * The doorway in sight that starts the shortest walk to `target`. Undefined if
 * none is better than going to `currentDoorway` first.
 */
export function findWaypointInSight(
  coordinates: Coordinates,
  currentDoorway: Doorway,
  target: Doorway,
): Doorway | undefined {
  const computeWalkM = (doorway: Doorway): number =>
    computeDistanceM(coordinates, doorway) +
    sumDistanceM(computeLegs(doorway, target));
  const currentWalkM = computeWalkM(currentDoorway);
  const waypoints = getMosqueRings(target.mosqueId)
    .map(ring => findNearestDoorway(getRingDoorways(ring.id), coordinates))
    .flatMap(nearest => listWaypoints(nearest, target));
  return [...new Set(waypoints)]
    .map(doorway => ({doorway, walkM: computeWalkM(doorway)}))
    .filter(({walkM}) => walkM < currentWalkM)
    .sort((a, b) => a.walkM - b.walkM)
    .find(({doorway}) => hasLineOfSight(coordinates, doorway))?.doorway;
}
