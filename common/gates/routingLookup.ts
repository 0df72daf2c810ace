import {DOORWAYS, RINGS} from './lookup';
import {createPolygon, type Polygon} from './polygon';
import routingJson from './routing.json';
import type {Doorway, Link, RingId, RingShape, RoutingData} from './types';

const {shapes, links, firstLinkIndexes}: RoutingData = routingJson;

const shapesByRingId = Object.fromEntries(
  RINGS.map(({id}) => [
    id,
    {
      path: createPolygon(shapes[id].path),
      obstacle: createPolygon(shapes[id].obstacle),
    },
  ]),
);

export function getRingShape(ringId: RingId): RingShape<Polygon> {
  return shapesByRingId[ringId];
}

/** The first link of the shortest route; undefined if it stays on one ring. */
export function findFirstLink(
  start: Doorway,
  target: Doorway,
): Link | undefined {
  const linkIndex =
    firstLinkIndexes[target.id][start.ringId]?.[start.ringIndex];
  if (typeof linkIndex !== 'number') {
    return undefined;
  }
  const [fromIndex, toIndex] = links[linkIndex];
  return {from: DOORWAYS[fromIndex], to: DOORWAYS[toIndex]};
}
