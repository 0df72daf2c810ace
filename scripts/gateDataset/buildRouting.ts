import simplify from 'simplify-js';
import {roundTo} from '../../common/gates/coordinates';
import type {Point} from '../../common/gates/plane';
import {getVertices, type Polygon} from '../../common/gates/polygon';
import type {
  Doorway,
  Link,
  Mosque,
  RingId,
  RoutingData,
} from '../../common/gates/types';
import type {BuiltRing} from './buildRing';
import {computeRoutesTo, createRouteGraph} from './routeGraph';

const OUTLINE_TOLERANCE_M = 3;

export interface BuiltMosque {
  mosque: Mosque;
  builtRings: BuiltRing[];
}

interface RoutingRow {
  target: Doorway;
  startRingId: RingId;
  /** By the start's `ringIndex`. */
  firstLinks: (Link | undefined)[];
}

function simplifyOutline(outline: Polygon): Point[] {
  return simplify(getVertices(outline), OUTLINE_TOLERANCE_M, true).map(
    ({x, y}) => ({x: roundTo(x, 1), y: roundTo(y, 1)}),
  );
}

function computeRoutingRows({mosque, builtRings}: BuiltMosque): RoutingRow[] {
  const graph = createRouteGraph(mosque, builtRings);
  return builtRings.flatMap(({ring: targetRing, doorways: targets}) =>
    targets.flatMap(target => {
      const routes = computeRoutesTo(target, targetRing, graph);
      const findFirstLink = (start: Doorway): Link | undefined => {
        const route = routes.get(start);
        if (!route) {
          throw new Error(`no route: start=${start.id}, target=${target.id}`);
        }
        return route.edges.find(edge => edge.isLink);
      };
      return builtRings.map(({ring, doorways}) => ({
        target,
        startRingId: ring.id,
        firstLinks: doorways.map(findFirstLink),
      }));
    }),
  );
}

/** Solves every route in advance, so that the phone only reads a table. */
export function buildRouting(
  builtMosques: BuiltMosque[],
): Omit<RoutingData, 'datasetVersion'> {
  const builtRings = builtMosques.flatMap(built => built.builtRings);
  const doorways = builtRings.flatMap(builtRing => builtRing.doorways);
  const rows = builtMosques
    .flatMap(computeRoutingRows)
    .filter(row => row.firstLinks.some(link => link !== undefined));
  const usedLinks = [...new Set(rows.flatMap(row => row.firstLinks))].filter(
    link => link !== undefined,
  );

  const firstLinkIndexes: RoutingData['firstLinkIndexes'] = Object.fromEntries(
    doorways.map(({id}) => [id, {}]),
  );
  for (const {target, startRingId, firstLinks} of rows) {
    firstLinkIndexes[target.id][startRingId] = firstLinks.map(link =>
      link ? usedLinks.indexOf(link) : null,
    );
  }
  return {
    outlines: Object.fromEntries(
      builtRings.map(({ring, outline}) => [ring.id, simplifyOutline(outline)]),
    ),
    links: usedLinks.map(({from, to}) => [
      doorways.indexOf(from),
      doorways.indexOf(to),
    ]),
    firstLinkIndexes,
  };
}
