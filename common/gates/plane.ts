import {METRES_PER_DEGREE, toRadians} from './coordinates';
import type {Coordinates, Mosque} from './types';

/** Metres east (`x`) and north (`y`) of a mosque's centre. */
export interface Point {
  x: number;
  y: number;
}

function getMetresPerDegreeLng(mosque: Mosque): number {
  return METRES_PER_DEGREE * Math.cos(toRadians(mosque.centreLat));
}

export function toPoint(mosque: Mosque, {lat, lng}: Coordinates): Point {
  return {
    x: (lng - mosque.centreLng) * getMetresPerDegreeLng(mosque),
    y: (lat - mosque.centreLat) * METRES_PER_DEGREE,
  };
}

export function toCoordinates(mosque: Mosque, {x, y}: Point): Coordinates {
  return {
    lat: mosque.centreLat + y / METRES_PER_DEGREE,
    lng: mosque.centreLng + x / getMetresPerDegreeLng(mosque),
  };
}

export function computeLengthM(start: Point, end: Point): number {
  return Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);
}

export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function projectOntoSegment(
  point: Point,
  start: Point,
  end: Point,
): Point {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const fraction =
    ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy);
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}
