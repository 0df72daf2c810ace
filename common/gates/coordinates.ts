import type {Coordinates} from './types';

const EARTH_RADIUS_M = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Length of one degree of latitude. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toRadians(degrees: number): number {
  return degrees * RADIANS_PER_DEGREE;
}

function toDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}

/** `value` modulo `period`, in [0, period) for a negative `value` too. */
export function wrapValue(value: number, period: number): number {
  return ((value % period) + period) % period;
}

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** Great-circle (haversine) distance. */
export function computeDistanceM(a: Coordinates, b: Coordinates): number {
  const sinLat = Math.sin(toRadians(b.lat - a.lat) / 2);
  const sinLng = Math.sin(toRadians(b.lng - a.lng) / 2);
  const cosProduct = Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat));
  const haversine = sinLat * sinLat + cosProduct * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Degrees clockwise from north, in [0, 360). Valid over a few kilometres. */
export function computeBearingDeg(from: Coordinates, to: Coordinates): number {
  const east = (to.lng - from.lng) * Math.cos(toRadians(from.lat));
  const north = to.lat - from.lat;
  return wrapValue(toDegrees(Math.atan2(east, north)), 360);
}
