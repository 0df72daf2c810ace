import {buffer} from '@turf/buffer';
import type {Mosque} from '../../common/gates/types';
import type {OsmWay, OverpassExport} from './inputs';
import {toCoordinates, toPoint} from '../../common/gates/plane';
import {
  createPolygon,
  getVertices,
  type Polygon,
} from '../../common/gates/polygon';

const CLOSING_RADIUS_M = 100;

type OsmVertex = OsmWay['geometry'][number];

function isSameVertex(a?: OsmVertex, b?: OsmVertex): boolean {
  return a?.lat === b?.lat && a?.lon === b?.lon;
}

/** Joins ways end to end, from `outlineWayId` until the chain closes. */
export function readOutline(
  mosque: Mosque,
  overpassExport: OverpassExport,
  outlineWayId: number,
): Polygon {
  const ways = overpassExport.elements.filter(
    element => element.type === 'way',
  );
  const firstWay = ways.find(way => way.id === outlineWayId);
  if (!firstWay) {
    throw new Error(`outline way not in the export: wayId=${outlineWayId}`);
  }

  const vertices = [...firstWay.geometry];
  let unusedWays = ways.filter(way => way !== firstWay);
  while (!isSameVertex(vertices[0], vertices.at(-1))) {
    const end = vertices[vertices.length - 1];
    const [nextWay, otherWay] = unusedWays.filter(
      ({geometry}) =>
        isSameVertex(geometry[0], end) || isSameVertex(geometry.at(-1), end),
    );
    if (!nextWay) {
      throw new Error(
        `outline is not closed: wayId=${outlineWayId}, end=${end.lat},${end.lon}`,
      );
    }
    if (otherWay) {
      throw new Error(`outline branches: wayIds=${nextWay.id},${otherWay.id}`);
    }
    const {geometry} = nextWay;
    const isForward = isSameVertex(geometry[0], end);
    vertices.push(...(isForward ? geometry : geometry.toReversed()));
    unusedWays = unusedWays.filter(way => way !== nextWay);
  }
  return createPolygon(
    vertices.map(({lat, lon}) => toPoint(mosque, {lat, lng: lon})),
  );
}

/** Moves `outline` outward by `radiusM`, or inward if it is negative. */
export function bufferOutline(
  mosque: Mosque,
  outline: Polygon,
  radiusM: number,
): Polygon {
  const positions = getVertices(outline)
    .map(vertex => toCoordinates(mosque, vertex))
    .map(({lat, lng}) => [lng, lat]);
  const geometry = buffer(
    {type: 'Polygon', coordinates: [positions]},
    radiusM,
    {units: 'meters', steps: 32},
  )?.geometry;
  if (geometry?.type !== 'Polygon') {
    throw new Error(
      `buffered outline is not a Polygon: mosqueId=${mosque.id}, radiusM=${radiusM}, type=${geometry?.type}`,
    );
  }
  return createPolygon(
    geometry.coordinates[0].map(([lng, lat]) => toPoint(mosque, {lat, lng})),
  );
}

/** Morphological closing: fills the recesses that a pedestrian walks past. */
export function closeOutline(mosque: Mosque, outline: Polygon): Polygon {
  const dilated = bufferOutline(mosque, outline, CLOSING_RADIUS_M);
  return bufferOutline(mosque, dilated, -CLOSING_RADIUS_M);
}
