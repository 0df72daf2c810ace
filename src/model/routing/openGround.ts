import {
  getRingDoorways,
  type Coordinates,
  type Doorway,
} from '@gate-finder/common/gates';
import {computeDistanceM, findNearestDoorway} from '../geometry';
import {computeLegs, sumDistanceM} from './legs';
import {getMosqueRings, hasLineOfSight} from './outlines';

/** Each ring's nearest doorway, and those that its route to `target` names. */
function listWaypoints(coordinates: Coordinates, target: Doorway): Doorway[] {
  const waypoints = getMosqueRings(target.mosqueId).flatMap(ring => {
    const nearest = findNearestDoorway(getRingDoorways(ring.id), coordinates);
    const legs = computeLegs(nearest, target);
    return [
      nearest,
      ...(legs[0]?.nextDoorways ?? []),
      ...legs.map(leg => leg.to),
    ];
  });
  return [...new Set(waypoints)];
}

/** The doorway in sight that starts the shortest walk to `target`, if any. */
export function findWaypointInSight(
  coordinates: Coordinates,
  target: Doorway,
): Doorway | undefined {
  return listWaypoints(coordinates, target)
    .map(doorway => ({
      doorway,
      walkM:
        computeDistanceM(coordinates, doorway) +
        sumDistanceM(computeLegs(doorway, target)),
    }))
    .sort((a, b) => a.walkM - b.walkM)
    .find(({doorway}) => hasLineOfSight(coordinates, doorway))?.doorway;
}
