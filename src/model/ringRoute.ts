import {
  getRing,
  getRingDoorways,
  roundTo,
  wrapValue,
  type Doorway,
} from '@gate-finder/common/gates';

/** Physical, as seen from above, whatever the text direction. */
export type RingDirection = 'clockwise' | 'counterclockwise';

export interface RingRoute {
  direction: RingDirection;
  distanceM: number;
  /** Doorways strictly between the two, plus one; 0 for the same doorway. */
  gateCount: number;
}

function measureClockwise(
  from: Doorway,
  to: Doorway,
): Omit<RingRoute, 'direction'> {
  const {perimeterM} = getRing(from.ringId);
  const doorwayCount = getRingDoorways(from.ringId).length;
  const distanceM = wrapValue(
    to.perimeterPosM - from.perimeterPosM,
    perimeterM,
  );
  return {
    // Rounded so that floating-point error cannot break a tie.
    distanceM: roundTo(distanceM, 6),
    gateCount: wrapValue(to.ringIndex - from.ringIndex, doorwayCount),
  };
}

/** The shorter way around the ring of both doorways. A tie goes clockwise. */
export function computeRingRoute(
  currentDoorway: Doorway,
  targetDoorway: Doorway,
): RingRoute {
  if (currentDoorway.ringId !== targetDoorway.ringId) {
    throw new Error(
      `ringId mismatch: current=${currentDoorway.ringId}, target=${targetDoorway.ringId}`,
    );
  }
  const clockwise = measureClockwise(currentDoorway, targetDoorway);
  const counterclockwise = measureClockwise(targetDoorway, currentDoorway);
  return clockwise.distanceM <= counterclockwise.distanceM
    ? {direction: 'clockwise', ...clockwise}
    : {direction: 'counterclockwise', ...counterclockwise};
}

/** Degrees clockwise from the top of the dial, in [0, 360). North is about up. */
export function getDialAngleDeg(doorway: Doorway): number {
  const {perimeterM, dialOffsetDeg} = getRing(doorway.ringId);
  return wrapValue(
    dialOffsetDeg + (360 * doorway.perimeterPosM) / perimeterM,
    360,
  );
}
