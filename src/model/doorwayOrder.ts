import {
  getMosqueDoorways,
  type Coordinates,
  type Doorway,
  type MosqueId,
} from '@gate-finder/common/gates';
import {computeDistanceM} from './geometry';

function sortDoorways(
  mosqueId: MosqueId,
  getSortKey: (doorway: Doorway) => number,
): Doorway[] {
  return getMosqueDoorways(mosqueId)
    .map(doorway => ({doorway, sortKey: getSortKey(doorway)}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({doorway}) => doorway);
}

/** Nearest first, or by gate number when `position` is null. */
export function listDoorwaysByDistance(
  mosqueId: MosqueId,
  position: Coordinates | null,
): Doorway[] {
  return sortDoorways(mosqueId, doorway =>
    position ? computeDistanceM(position, doorway) : doorway.gateNumbers[0],
  );
}

/** The doorway whose number is closest to `gateNumber` comes first. */
export function listDoorwaysByNumberGap(
  mosqueId: MosqueId,
  gateNumber: number,
): Doorway[] {
  return sortDoorways(mosqueId, ({gateNumbers}) =>
    Math.min(
      ...gateNumbers.map(mappedNumber => Math.abs(mappedNumber - gateNumber)),
    ),
  );
}
