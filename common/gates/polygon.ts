import {computeLengthM, interpolatePoint} from './plane';
import type {Point, Ring} from './types';

export interface Segment {
  start: Point;
  end: Point;
}

export interface Edge extends Segment {
  lengthM: number;
  /** Clockwise distance from the polygon's first vertex to `start`. */
  startPosM: number;
}

/** Edges in clockwise order. */
export type Polygon = Edge[];

export interface PolygonProjection {
  point: Point;
  /** Distance from the projected point to the input point. */
  offsetM: number;
  /** Clockwise distance from the polygon's first vertex. */
  perimeterPosM: number;
}

/** Shoelace formula; positive for counter-clockwise edges. */
function computeSignedArea(edges: Edge[]): number {
  return edges.reduce(
    (sum, {start, end}) => sum + (start.x * end.y - end.x * start.y) / 2,
    0,
  );
}

/** `vertices` may wind either way, and its last item repeats its first. */
export function createPolygon(vertices: Point[]): Polygon {
  const edges: Edge[] = [];
  vertices.slice(1).forEach((end, index) => {
    const start = vertices[index];
    const lengthM = computeLengthM(start, end);
    if (lengthM > 0) {
      edges.push({start, end, lengthM, startPosM: computePerimeterM(edges)});
    }
  });
  return computeSignedArea(edges) > 0
    ? createPolygon([...vertices].reverse())
    : edges;
}

/** The last vertex repeats the first. */
export function getVertices(polygon: Polygon): Point[] {
  return [polygon[0].start, ...polygon.map(edge => edge.end)];
}

export function computePerimeterM(polygon: Polygon): number {
  const lastEdge = polygon[polygon.length - 1];
  return lastEdge ? lastEdge.startPosM + lastEdge.lengthM : 0;
}

export function computeCentroid(polygon: Polygon): Point {
  const area = computeSignedArea(polygon);
  const centroid = {x: 0, y: 0};
  for (const edge of polygon) {
    const weight = computeSignedArea([edge]) / area / 3;
    centroid.x += (edge.start.x + edge.end.x) * weight;
    centroid.y += (edge.start.y + edge.end.y) * weight;
  }
  return centroid;
}

function clampFraction(value: number): number {
  if (value < 0) {
    return 0;
  }
  return value > 1 ? 1 : value;
}

/** The nearest point of `polygon`. Runs for every position fix. */
export function projectOntoPolygon(
  {x, y}: Point,
  polygon: Polygon,
): PolygonProjection {
  let nearest = {edge: polygon[0], fraction: 0, squaredOffset: Infinity};
  for (const edge of polygon) {
    const {start, end} = edge;
    const dx = end.x - start.x;
    const dy = end.y - start.y;
    const lineFraction =
      ((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy);
    const fraction = clampFraction(lineFraction);
    const offsetX = start.x + fraction * dx - x;
    const offsetY = start.y + fraction * dy - y;
    const squaredOffset = offsetX * offsetX + offsetY * offsetY;
    if (squaredOffset < nearest.squaredOffset) {
      nearest = {edge, fraction, squaredOffset};
    }
  }
  const {edge, fraction, squaredOffset} = nearest;
  return {
    point: interpolatePoint(edge.start, edge.end, fraction),
    offsetM: Math.sqrt(squaredOffset),
    perimeterPosM: edge.startPosM + fraction * edge.lengthM,
  };
}

/** Even-odd rule, with a ray cast east from the point. */
export function isInsidePolygon({x, y}: Point, polygon: Polygon): boolean {
  const crossedEdges = polygon.filter(
    ({start, end}) =>
      start.y > y !== end.y > y &&
      x < interpolatePoint(start, end, (y - start.y) / (end.y - start.y)).x,
  );
  return crossedEdges.length % 2 === 1;
}

/** Outside a building, or inside a fence. */
export function isOnWalkableSide(
  point: Point,
  ring: Ring,
  outline: Polygon,
): boolean {
  return isInsidePolygon(point, outline) === (ring.kind === 'fence');
}

function isLeftOf({x, y}: Point, {start, end}: Segment): boolean {
  return (end.x - start.x) * (y - start.y) > (end.y - start.y) * (x - start.x);
}

export function isCrossingPolygon(segment: Segment, polygon: Polygon): boolean {
  return polygon.some(
    edge =>
      isLeftOf(edge.start, segment) !== isLeftOf(edge.end, segment) &&
      isLeftOf(segment.start, edge) !== isLeftOf(segment.end, edge),
  );
}
