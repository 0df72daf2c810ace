import {
  getDoorway,
  getRingDoorways,
  wrapValue,
  type Doorway,
} from '@gate-finder/common/gates';
import type {Leg, RingLeg} from './legs';

/**
 * As mapped, the courtyard fence passes 1 m from the building between doors 35
 * and 37. On each ring, that point lies just clockwise of these doorways.
 */
const DOORWAYS_BEFORE_GAP = ['md-33', 'md-357'].map(getDoorway);

function hasSegmentAfter(leg: RingLeg, doorway: Doorway): boolean {
  const clockwiseStart = leg.direction === 'clockwise' ? leg.from : leg.to;
  const indexOffset = wrapValue(
    doorway.ringIndex - clockwiseStart.ringIndex,
    getRingDoorways(leg.ringId).length,
  );
  return leg.ringId === doorway.ringId && indexOffset < leg.gateCount;
}

export function isThroughMadinahGap(leg: Leg): boolean {
  return (
    leg.kind === 'ring' &&
    DOORWAYS_BEFORE_GAP.some(doorway => hasSegmentAfter(leg, doorway))
  );
}
