import {
  getDoorway,
  getMosque,
  type Coordinates,
  type Doorway,
} from '@gate-finder/common/gates';
import {computeDistanceM, getMosqueCentre} from '../geometry';
import {computeLegs, sumDistanceM} from './legs';

export const KAABA_COORDINATES = getMosqueCentre(getMosque('makkah'));

const NEAR_KAABA_DISTANCE_M = 100;
const FATH_DOORWAY = getDoorway('mk-45');
const UMRAH_DOORWAY = getDoorway('mk-62');
const MARWAH_WING_GATE_NUMBERS = {min: 22, max: 41};

export function isNearKaaba(coordinates: Coordinates): boolean {
  return (
    computeDistanceM(coordinates, KAABA_COORDINATES) <= NEAR_KAABA_DISTANCE_M
  );
}

/** True for a Makkah doorway that no straight line from the Kaaba reaches. */
export function isKaabaExitRequired({
  ringId,
  gateNumbers: [gateNumber],
}: Doorway): boolean {
  const {min, max} = MARWAH_WING_GATE_NUMBERS;
  return (
    ringId === 'makkah-expansion' || (gateNumber >= min && gateNumber <= max)
  );
}

/** Gate 45 or 62, whichever gives the shorter walk from the Kaaba to `target`. */
export function selectKaabaExit(target: Doorway): Doorway {
  const computeWalkM = (exit: Doorway): number =>
    computeDistanceM(KAABA_COORDINATES, exit) +
    sumDistanceM(computeLegs(exit, target));
  return computeWalkM(FATH_DOORWAY) <= computeWalkM(UMRAH_DOORWAY)
    ? FATH_DOORWAY
    : UMRAH_DOORWAY;
}
