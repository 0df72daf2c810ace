import {
  getRingDoorways,
  wrapValue,
  type Doorway,
  type RingId,
} from '@gate-finder/common/gates';
import type {Guidance, Leg} from './guidance';
import {getDialAngleDeg} from './ringRoute';

/** A shorter arrow would not show its direction. */
const MIN_ARROW_SWEEP_DEG = 26;
/** Two markers this far apart just touch. */
const MARKER_WIDTH_DEG = 17;
const QUADRANT_DEG = 90;

/** Angles are in degrees, clockwise from the top of the dial. */
export interface DialLayout {
  /** The end of the current leg, or the target. The dial shows its ring. */
  destination: Doorway;
  /** Null when the user is not on that ring. */
  userAngleDeg: number | null;
  /** From the user to `destination`, positive clockwise. Null for no arrow. */
  arrowSweepDeg: number | null;
}

function computeLegLayout(leg: Leg): DialLayout {
  const fromAngleDeg = getDialAngleDeg(leg.from);
  const toAngleDeg = getDialAngleDeg(leg.to);

  if (leg.kind === 'openGround') {
    const isSameRing = leg.from.ringId === leg.to.ringId;
    return {
      destination: leg.to,
      userAngleDeg: isSameRing ? fromAngleDeg : null,
      arrowSweepDeg: null,
    };
  }
  const sign = leg.direction === 'clockwise' ? 1 : -1;
  const spanDeg = wrapValue(sign * (toAngleDeg - fromAngleDeg), 360);
  const arrowSweepDeg = sign * Math.max(spanDeg, MIN_ARROW_SWEEP_DEG);
  return {
    destination: leg.to,
    userAngleDeg: toAngleDeg - arrowSweepDeg,
    arrowSweepDeg,
  };
}

export function computeDialLayout(
  guidance: Guidance,
  targetDoorway: Doorway,
): DialLayout {
  if (guidance.state === 'enRoute') {
    return computeLegLayout(guidance.leg);
  }
  const isUserAtTarget = 'currentDoorway' in guidance;
  return {
    destination: targetDoorway,
    userAngleDeg: isUserAtTarget
      ? getDialAngleDeg(targetDoorway) - MARKER_WIDTH_DEG
      : null,
    arrowSweepDeg: null,
  };
}

/** Returns a ring's main gates or, where it has under two, one doorway a quadrant. */
export function listLandmarkDoorways(ringId: RingId): Doorway[] {
  const doorways = getRingDoorways(ringId);
  const mainGates = doorways.filter(doorway => doorway.isMainGate);
  if (mainGates.length > 1) {
    return mainGates;
  }
  return [0, 1, 2, 3].flatMap(quadrantIndex => {
    const quadrantDoorways = doorways.filter(
      doorway =>
        Math.floor(getDialAngleDeg(doorway) / QUADRANT_DEG) === quadrantIndex,
    );
    return quadrantDoorways[Math.floor(quadrantDoorways.length / 2)] ?? [];
  });
}

/** True when `doorway` is on the dial's ring, clear of the user and the destination. */
export function hasRoomOnDial(layout: DialLayout, doorway: Doorway): boolean {
  const markerAnglesDeg = [
    getDialAngleDeg(layout.destination),
    layout.userAngleDeg,
  ];
  return (
    doorway.ringId === layout.destination.ringId &&
    markerAnglesDeg.every(
      angleDeg =>
        angleDeg === null ||
        Math.abs(
          wrapValue(getDialAngleDeg(doorway) - angleDeg + 180, 360) - 180,
        ) > MARKER_WIDTH_DEG,
    )
  );
}
