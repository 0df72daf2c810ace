import {
  findFirstLink,
  getDoorwayAtOffset,
  type Doorway,
  type RingId,
} from '@gate-finder/common/gates';
import {computeStraightLine, type StraightLine} from '../geometry';
import {computeRingRoute, type RingRoute} from '../ringRoute';

const NEXT_DOORWAY_COUNT = 3;

interface BaseLeg {
  from: Doorway;
  to: Doorway;
  /** One to three doorways in walking order, never beyond `to`. */
  nextDoorways: Doorway[];
}

export interface RingLeg extends BaseLeg, RingRoute {
  kind: 'ring';
  ringId: RingId;
}

export interface OpenGroundLeg extends BaseLeg, StraightLine {
  kind: 'openGround';
}

export type Leg = RingLeg | OpenGroundLeg;

function createRingLeg(from: Doorway, to: Doorway): RingLeg {
  const route = computeRingRoute(from, to);
  const indexStep = route.direction === 'clockwise' ? 1 : -1;
  const nextDoorways = Array.from(
    {length: Math.min(NEXT_DOORWAY_COUNT, route.gateCount)},
    (_, index) => getDoorwayAtOffset(from, (index + 1) * indexStep),
  );
  return {kind: 'ring', ringId: from.ringId, from, to, nextDoorways, ...route};
}

export function createOpenGroundLeg(
  from: Doorway,
  to: Doorway,
  line: StraightLine = computeStraightLine(from, to),
): OpenGroundLeg {
  return {kind: 'openGround', from, to, nextDoorways: [to], ...line};
}

/** The shortest chain of legs within one mosque; empty for the same doorway. */
export function computeLegs(start: Doorway, target: Doorway): Leg[] {
  if (start.id === target.id) {
    return [];
  }
  const link = findFirstLink(start, target);
  const leg =
    link?.from.id === start.id
      ? createOpenGroundLeg(start, link.to)
      : createRingLeg(start, link?.from ?? target);
  return [leg, ...computeLegs(leg.to, target)];
}

export function sumDistanceM(legs: Leg[]): number {
  return legs.reduce((sum, leg) => sum + leg.distanceM, 0);
}
