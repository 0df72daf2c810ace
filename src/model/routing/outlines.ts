import {
  computeLengthM,
  getMosque,
  getRingOutline,
  interpolatePoint,
  isCrossingPolygon,
  projectOntoPolygon,
  RINGS,
  toPoint,
  type Coordinates,
  type Doorway,
  type MosqueId,
  type Ring,
} from '@gate-finder/common/gates';

/** Doorways are mapped up to 11 m behind their wall, and a fix is no better. */
const LINE_END_TOLERANCE_M = 15;

export function getMosqueRings(mosqueId: MosqueId): Ring[] {
  return RINGS.filter(ring => ring.mosqueId === mosqueId);
}

/** Distance to the wall or fence of `ring`, from either side. */
export function computeOutlineDistanceM(
  coordinates: Coordinates,
  ring: Ring,
): number {
  const point = toPoint(getMosque(ring.mosqueId), coordinates);
  return projectOntoPolygon(point, getRingOutline(ring.id)).offsetM;
}

/** True if no wall or fence crosses the straight line, except at its very ends. */
export function hasLineOfSight(
  coordinates: Coordinates,
  doorway: Doorway,
): boolean {
  const mosque = getMosque(doorway.mosqueId);
  const from = toPoint(mosque, coordinates);
  const to = toPoint(mosque, doorway);
  const endFraction = Math.min(
    0.5,
    LINE_END_TOLERANCE_M / computeLengthM(from, to),
  );
  const segment = {
    start: interpolatePoint(from, to, endFraction),
    end: interpolatePoint(from, to, 1 - endFraction),
  };
  return !getMosqueRings(mosque.id).some(ring =>
    isCrossingPolygon(segment, getRingOutline(ring.id)),
  );
}
