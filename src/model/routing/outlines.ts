import {
  computeLengthM,
  getMosque,
  getRingShape,
  interpolatePoint,
  isCrossingPolygon,
  isOnWalkableSide,
  projectOntoPolygon,
  RINGS,
  toPoint,
  type Coordinates,
  type Doorway,
  type MosqueId,
  type Ring,
} from '@gate-finder/common/gates';

/** A doorway or a fix may lie this far inside an obstacle. */
const LINE_END_TOLERANCE_M = 10;

export function getMosqueRings(mosqueId: MosqueId): Ring[] {
  return RINGS.filter(ring => ring.mosqueId === mosqueId);
}

/** Distance to the line that people walk along `ring`, from either side. */
export function computeRingDistanceM(
  coordinates: Coordinates,
  ring: Ring,
): number {
  const point = toPoint(getMosque(ring.mosqueId), coordinates);
  return projectOntoPolygon(point, getRingShape(ring.id).path).offsetM;
}

/** True if the straight line stays on open ground, except at its very ends. */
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
  const start = interpolatePoint(from, to, endFraction);
  const end = interpolatePoint(from, to, 1 - endFraction);
  return getMosqueRings(mosque.id).every(ring => {
    const {obstacle} = getRingShape(ring.id);
    return (
      !isCrossingPolygon({start, end}, obstacle) &&
      isOnWalkableSide(start, ring, obstacle)
    );
  });
}
