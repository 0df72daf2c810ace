import type {Direction, LayoutDirection} from '../../src/types/device';

export interface FakeLayoutDirection extends LayoutDirection {
  /** Returns the direction that the next launch would have. */
  getNextDirection(): Direction;
  /** Makes the next direction current, as a restart does. */
  applyNextDirection(): void;
}

export function createFakeLayoutDirection(
  initialDirection: Direction = 'ltr',
): FakeLayoutDirection {
  let currentDirection = initialDirection;
  let nextDirection = initialDirection;

  return {
    getDirection: () => currentDirection,
    setDirection(direction) {
      nextDirection = direction;
    },
    getNextDirection: () => nextDirection,
    applyNextDirection() {
      currentDirection = nextDirection;
    },
  };
}
