import {
  computeBearingDeg,
  wrapValue,
  type Doorway,
} from '@gate-finder/common/gates';
import {
  isKaabaExitRequired,
  KAABA_COORDINATES,
  selectKaabaExit,
} from '../routing/kaaba';

/** In the order of tawaf, which runs counter-clockwise. */
export const KAABA_CORNERS = [
  'blackStone',
  'iraqi',
  'levantine',
  'yemeni',
] as const;

export type KaabaCorner = (typeof KAABA_CORNERS)[number];

/** From the Kaaba's centre, clockwise from north. */
export const KAABA_CORNER_BEARINGS_DEG: Record<KaabaCorner, number> = {
  blackStone: 105,
  iraqi: 8,
  levantine: 287,
  yemeni: 187,
};

const CORNER_TOLERANCE_DEG = 15;

export type KaabaSide =
  | {kind: 'atCorner'; corner: KaabaCorner}
  /** `corners` is in the order of tawaf. */
  | {kind: 'betweenCorners'; corners: [KaabaCorner, KaabaCorner]};

export interface KaabaCompass {
  /** Gate 45 or 62 if the user must leave by it first; the other fields then describe it. */
  exitDoorway: Doorway | null;
  bearingDeg: number;
  side: KaabaSide;
}

function findSide(bearingDeg: number): KaabaSide {
  const computeTawafAngleDeg = (corner: KaabaCorner): number =>
    wrapValue(bearingDeg - KAABA_CORNER_BEARINGS_DEG[corner], 360);
  const cornersAhead = [...KAABA_CORNERS].sort(
    (a, b) => computeTawafAngleDeg(a) - computeTawafAngleDeg(b),
  );
  const next = cornersAhead[0];
  const previous = cornersAhead[cornersAhead.length - 1];

  if (computeTawafAngleDeg(next) <= CORNER_TOLERANCE_DEG) {
    return {kind: 'atCorner', corner: next};
  }
  if (computeTawafAngleDeg(previous) >= 360 - CORNER_TOLERANCE_DEG) {
    return {kind: 'atCorner', corner: previous};
  }
  return {kind: 'betweenCorners', corners: [previous, next]};
}

/** Where `doorway` lies as seen from the Kaaba. Null outside Makkah. */
export function computeKaabaCompass(doorway: Doorway): KaabaCompass | null {
  if (doorway.mosqueId !== 'makkah') {
    return null;
  }
  const exitDoorway = isKaabaExitRequired(doorway)
    ? selectKaabaExit(doorway)
    : null;
  const bearingDeg = computeBearingDeg(
    KAABA_COORDINATES,
    exitDoorway ?? doorway,
  );
  return {exitDoorway, bearingDeg, side: findSide(bearingDeg)};
}
