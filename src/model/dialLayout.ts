import {
  getRingDoorways,
  wrapValue,
  type Doorway,
  type RingId,
} from '@gate-finder/common/gates';
import type {Guidance, Leg} from './guidance';
import {getDialAngleDeg} from './ringRoute';

/** Markers closer than this would overlap and leave no room for the arrow. */
const MIN_MARKER_SEPARATION_DEG = 24;
const MIN_LABEL_SEPARATION_DEG = 17;
const QUADRANT_DEG = 90;

/** Angles are in degrees, clockwise from the top of the dial. */
export interface DialLayout {
  /** The end of the current leg, or the target. The dial shows its ring. */
  destination: Doorway;
  /** Null when the user is not on that ring. */
  userAngleDeg: number | null;
  isUserAtDestination: boolean;
  /** From the user to `destination`, positive clockwise. Null for no arrow. */
  arrowSweepDeg: number | null;
}

function computeLegLayout(leg: Leg): DialLayout {
  const fromAngleDeg = getDialAngleDeg(leg.from);
  const toAngleDeg = getDialAngleDeg(leg.to);
  const layout = {destination: leg.to, isUserAtDestination: false};

  if (leg.kind === 'openGround') {
    const isSameRing = leg.from.ringId === leg.to.ringId;
    return {
      ...layout,
      userAngleDeg: isSameRing ? fromAngleDeg : null,
      arrowSweepDeg: null,
    };
  }
  const sign = leg.direction === 'clockwise' ? 1 : -1;
  const spanDeg = wrapValue(sign * (toAngleDeg - fromAngleDeg), 360);
  const arrowSweepDeg = sign * Math.max(spanDeg, MIN_MARKER_SEPARATION_DEG);
  return {...layout, userAngleDeg: toAngleDeg - arrowSweepDeg, arrowSweepDeg};
}

export function computeDialLayout(
  guidance: Guidance,
  targetDoorway: Doorway,
): DialLayout {
  if (guidance.state === 'enRoute') {
    return computeLegLayout(guidance.leg);
  }
  const isUserAtDestination = 'currentDoorway' in guidance;
  return {
    destination: targetDoorway,
    userAngleDeg: isUserAtDestination ? getDialAngleDeg(targetDoorway) : null,
    isUserAtDestination,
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

export function isNearMarker(layout: DialLayout, angleDeg: number): boolean {
  return [getDialAngleDeg(layout.destination), layout.userAngleDeg].some(
    markerAngleDeg =>
      markerAngleDeg !== null &&
      Math.abs(wrapValue(angleDeg - markerAngleDeg + 180, 360) - 180) <
        MIN_LABEL_SEPARATION_DEG,
  );
}
