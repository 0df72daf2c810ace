import {
  computeBearingDeg,
  computeDistanceM,
  MOSQUES,
  toRadians,
  type Coordinates,
  type Doorway,
  type Mosque,
  type MosqueId,
} from '@gate-finder/common/gates';

export {computeDistanceM};

const MOSQUE_RADIUS_M = 600;
const CITY_RADIUS_M = 30_000;

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export interface StraightLine {
  distanceM: number;
  /** Clockwise from north. */
  bearingDeg: number;
  compassDirection: CompassDirection;
}

export function computeStraightLine(
  from: Coordinates,
  to: Coordinates,
): StraightLine {
  const bearingDeg = computeBearingDeg(from, to);
  const sectorIndex = Math.round(bearingDeg / 45) % COMPASS_DIRECTIONS.length;
  return {
    distanceM: computeDistanceM(from, to),
    bearingDeg,
    compassDirection: COMPASS_DIRECTIONS[sectorIndex],
  };
}

/** `doorways` must not be empty. */
export function findNearestDoorway(
  doorways: readonly Doorway[],
  coordinates: Coordinates,
): Doorway {
  // A flat approximation ranks nearby points correctly, with no trigonometry for each.
  const lngScale = Math.cos(toRadians(coordinates.lat));
  const squaredDistances = doorways.map(
    ({lat, lng}) =>
      (lat - coordinates.lat) ** 2 + ((lng - coordinates.lng) * lngScale) ** 2,
  );
  return doorways[squaredDistances.indexOf(Math.min(...squaredDistances))];
}

export function getMosqueCentre(mosque: Mosque): Coordinates {
  return {lat: mosque.centreLat, lng: mosque.centreLng};
}

function findMosqueWithin(
  coordinates: Coordinates,
  radiusM: number,
): MosqueId | null {
  const mosque = MOSQUES.find(
    candidate =>
      computeDistanceM(coordinates, getMosqueCentre(candidate)) <= radiusM,
  );
  return mosque?.id ?? null;
}

/** The mosque whose centre is within 600 m of `coordinates`, if any. */
export function findMosqueAt(coordinates: Coordinates): MosqueId | null {
  return findMosqueWithin(coordinates, MOSQUE_RADIUS_M);
}

/** The mosque of the city that `coordinates` are in, if any. */
export function findCityMosque(coordinates: Coordinates): MosqueId | null {
  return findMosqueWithin(coordinates, CITY_RADIUS_M);
}
