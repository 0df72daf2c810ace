import {METRES_PER_DEGREE, toRadians} from './coordinates';
import type {Coordinates, Mosque, Point} from './types';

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
