import {
  computeDistanceM,
  type Coordinates,
  DOORWAYS,
  getDoorwayAtOffset,
} from '@gate-finder/common/gates';

/** About four times walking pace, at one step a second. */
const STEP_LENGTH_M = 5;

/** Returns a function that takes one step along the ring nearest to `start`. */
export function createRingWalk(
  start: Coordinates,
  direction: 'clockwise' | 'counterclockwise',
): () => Coordinates {
  let current = start;
  let target = DOORWAYS.reduce((nearest, doorway) =>
    computeDistanceM(start, doorway) < computeDistanceM(start, nearest)
      ? doorway
      : nearest,
  );

  return () => {
    while (computeDistanceM(current, target) < STEP_LENGTH_M) {
      target = getDoorwayAtOffset(target, direction === 'clockwise' ? 1 : -1);
    }
    const fraction = STEP_LENGTH_M / computeDistanceM(current, target);
    current = {
      lat: current.lat + (target.lat - current.lat) * fraction,
      lng: current.lng + (target.lng - current.lng) * fraction,
    };
    return current;
  };
}
