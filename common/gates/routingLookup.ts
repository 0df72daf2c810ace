import {DOORWAYS, RINGS} from './lookup';
import {createPolygon, type Polygon} from './polygon';
import routingJson from './routing.json';
import type {Doorway, Link, RingId, RoutingData} from './types';

const {outlines, links, firstLinkIndexes}: RoutingData = routingJson;

const outlinesByRingId = Object.fromEntries(
  RINGS.map(({id}) => [id, createPolygon(outlines[id])]),
);

/** The ring's wall or fence, in the plane of `toPoint`. */
export function getRingOutline(ringId: RingId): Polygon {
  return outlinesByRingId[ringId];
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
