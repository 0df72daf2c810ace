import {toPoint} from '../../common/gates/plane';
import {
  isCrossingPolygon,
  isOnWalkableSide,
  projectOntoPolygon,
  type Polygon,
} from '../../common/gates/polygon';
import type {
  Doorway,
  Link,
  Mosque,
  Point,
  Ring,
} from '../../common/gates/types';
import type {BuiltRing} from './buildRing';
import {bufferOutline} from './outline';

const WALL_CLEARANCE_M = 0.1;

interface LinkEndpoint {
  doorway: Doorway;
  ring: Ring;
  point: Point;
}

/** The outline, moved by `clearanceM` to the side on which people walk. */
export function computeWalkableBoundary(
  mosque: Mosque,
  ring: Ring,
  outline: Polygon,
  clearanceM: number = WALL_CLEARANCE_M,
): Polygon {
  const radiusM = ring.kind === 'fence' ? -clearanceM : clearanceM;
  return bufferOutline(mosque, outline, radiusM);
}

/** Returns `point`, or its projection if it is behind `boundary`. */
export function moveToWalkableSide(
  point: Point,
  ring: Ring,
  boundary: Polygon,
): Point {
  return isOnWalkableSide(point, ring, boundary)
    ? point
    : projectOntoPolygon(point, boundary).point;
}

function createEndpoints(
  mosque: Mosque,
  {ring, doorways, outline}: BuiltRing,
): LinkEndpoint[] {
  const boundary = computeWalkableBoundary(mosque, ring, outline);
  return doorways.map(doorway => ({
    doorway,
    ring,
    point: moveToWalkableSide(toPoint(mosque, doorway), ring, boundary),
  }));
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
