import simplify from 'simplify-js';
import {roundTo} from '../../common/gates/coordinates';
import {getVertices, type Polygon} from '../../common/gates/polygon';
import type {Mosque, Point, Ring, RingShape} from '../../common/gates/types';
import type {BuiltRing} from './buildRing';
import {computeWalkableBoundary} from './links';
import {closeOutline} from './outline';

const SIMPLIFICATION_TOLERANCE_M = 4;

export function roundPoint({x, y}: Point): Point {
  return {x: roundTo(x, 2), y: roundTo(y, 2)};
}

function simplifyOutline(outline: Polygon): Point[] {
  const vertices = getVertices(outline);
  return simplify(vertices, SIMPLIFICATION_TOLERANCE_M, true).map(roundPoint);
}

/** People pass the recesses of a building, and follow the inside of a fence. */
export function computeWalkingPath(
  mosque: Mosque,
  ring: Ring,
  outline: Polygon,
): Polygon {
  return ring.kind === 'fence' ? outline : closeOutline(mosque, outline);
}

/** The coarse outlines against which the phone tests each position fix. */
export function buildRingShape(
  mosque: Mosque,
  {ring, outline}: BuiltRing,
): RingShape<Point[]> {
  return {
    path: simplifyOutline(computeWalkingPath(mosque, ring, outline)),
    obstacle: simplifyOutline(
      computeWalkableBoundary(
        mosque,
        ring,
        outline,
        -SIMPLIFICATION_TOLERANCE_M,
      ),
    ),
  };
}
