import {toPoint, type Point} from '../../common/gates/plane';
import {
  isCrossingPolygon,
  isInsidePolygon,
  projectOntoPolygon,
} from '../../common/gates/polygon';
import type {Doorway, Link, Mosque, Ring} from '../../common/gates/types';
import type {BuiltRing} from './buildRing';
import {bufferOutline} from './outline';

const WALL_CLEARANCE_M = 0.1;

interface LinkEndpoint {
  doorway: Doorway;
  ring: Ring;
  point: Point;
}

/** A doorway mapped on or behind its wall is moved just to the walkable side. */
function createEndpoints(
  mosque: Mosque,
  {ring, doorways, outline}: BuiltRing,
): LinkEndpoint[] {
  const isFence = ring.kind === 'fence';
  const boundary = bufferOutline(
    mosque,
    outline,
    isFence ? -WALL_CLEARANCE_M : WALL_CLEARANCE_M,
  );
  return doorways.map(doorway => {
    const mappedPoint = toPoint(mosque, doorway);
    const isWalkable = isInsidePolygon(mappedPoint, boundary) === isFence;
    const point = isWalkable
      ? mappedPoint
      : projectOntoPolygon(mappedPoint, boundary).point;
    return {doorway, ring, point};
  });
}

/**
 * Returns, in both directions, every straight walk between two rings or between
 * two gates of a fence that crosses no building and no fence.
 */
export function computeLinks(mosque: Mosque, builtRings: BuiltRing[]): Link[] {
  const endpoints = builtRings.flatMap(builtRing =>
    createEndpoints(mosque, builtRing),
  );
  return endpoints.flatMap(from =>
    endpoints
      .filter(to => to !== from)
      .filter(to => to.ring !== from.ring || to.ring.kind === 'fence')
      .filter(
        to =>
          !builtRings.some(({outline}) =>
            isCrossingPolygon({start: from.point, end: to.point}, outline),
          ),
      )
      .map(to => ({from: from.doorway, to: to.doorway})),
  );
}
