import {computeDistanceM, wrapValue} from '../../common/gates/coordinates';
import type {Doorway, Mosque, Ring} from '../../common/gates/types';
import type {BuiltRing} from './buildRing';
import {computeLinks} from './links';
import {computeShortestPaths, type GraphEdge, type Path} from './shortestPaths';

/** A link must save this much, so a walk along a straight fence stays on its ring. */
const LINK_PENALTY_M = 2;

export interface RouteEdge extends GraphEdge<Doorway> {
  isLink: boolean;
}

function createRingEdges({ring, doorways}: BuiltRing): RouteEdge[] {
  return doorways.flatMap((doorway, index) => {
    const next = doorways[(index + 1) % doorways.length];
    const costM = wrapValue(
      next.perimeterPosM - doorway.perimeterPosM,
      ring.perimeterM,
    );
    return [
      {from: doorway, to: next, costM, isLink: false},
      {from: next, to: doorway, costM, isLink: false},
    ];
  });
}

export function createRouteGraph(
  mosque: Mosque,
  builtRings: BuiltRing[],
): RouteEdge[] {
  const linkEdges = computeLinks(mosque, builtRings).map(({from, to}) => ({
    from,
    to,
    costM: computeDistanceM(from, to) + LINK_PENALTY_M,
    isLink: true,
  }));
  return [...builtRings.flatMap(createRingEdges), ...linkEdges];
}

/** A route that has reached the building of `target` never leaves it again. */
export function computeRoutesTo(
  target: Doorway,
  targetRing: Ring,
  graph: RouteEdge[],
): Map<Doorway, Path<RouteEdge>> {
  const isLeavingTargetBuilding = ({isLink, from}: RouteEdge): boolean =>
    isLink && targetRing.kind === 'building' && from.ringId === targetRing.id;
  return computeShortestPaths(
    graph.filter(edge => !isLeavingTargetBuilding(edge)),
    target,
  );
}
