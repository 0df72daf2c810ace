import {
  computeLengthM,
  interpolatePoint,
  projectOntoSegment,
  type Point,
} from './plane';

export interface Edge {
  start: Point;
  end: Point;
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
  const edges = vertices
    .slice(1)
    .map((end, index) => ({start: vertices[index], end}))
    .filter(({start, end}) => computeLengthM(start, end) > 0);
  return computeSignedArea(edges) > 0
    ? createPolygon([...vertices].reverse())
    : edges;
}

/** The last vertex repeats the first. */
export function getVertices(polygon: Polygon): Point[] {
  return [polygon[0].start, ...polygon.map(edge => edge.end)];
}

export function computePerimeterM(polygon: Polygon): number {
  return polygon.reduce(
    (sum, {start, end}) => sum + computeLengthM(start, end),
    0,
  );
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

export function projectOntoPolygon(
  point: Point,
  polygon: Polygon,
): PolygonProjection {
  let nearest = {point, offsetM: Infinity, perimeterPosM: 0};
  let edgeStartPosM = 0;
  for (const {start, end} of polygon) {
    const projected = projectOntoSegment(point, start, end);
    const offsetM = computeLengthM(point, projected);
    if (offsetM < nearest.offsetM) {
      const perimeterPosM = edgeStartPosM + computeLengthM(start, projected);
      nearest = {point: projected, offsetM, perimeterPosM};
    }
    edgeStartPosM += computeLengthM(start, end);
  }
  return nearest;
}

/** Even-odd rule, with a ray cast east from `point`. */
export function isInsidePolygon({x, y}: Point, polygon: Polygon): boolean {
  const crossedEdges = polygon.filter(
    ({start, end}) =>
      start.y > y !== end.y > y &&
      x < interpolatePoint(start, end, (y - start.y) / (end.y - start.y)).x,
  );
  return crossedEdges.length % 2 === 1;
}

function isLeftOfEdge({x, y}: Point, {start, end}: Edge): boolean {
  return (end.x - start.x) * (y - start.y) > (end.y - start.y) * (x - start.x);
}

export function isCrossingPolygon(segment: Edge, polygon: Polygon): boolean {
  return polygon.some(
    edge =>
      isLeftOfEdge(edge.start, segment) !== isLeftOfEdge(edge.end, segment) &&
      isLeftOfEdge(segment.start, edge) !== isLeftOfEdge(segment.end, edge),
  );
}
