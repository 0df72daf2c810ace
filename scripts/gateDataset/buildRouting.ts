import type {
  Doorway,
  Link,
  RingId,
  RoutingData,
} from '../../common/gates/types';
import type {BuiltMosque} from './buildMosque';
import {buildRingShape} from './ringShape';
import {computeRoutesTo, createRouteGraph} from './routeGraph';

interface RoutingRow {
  target: Doorway;
  startRingId: RingId;
  /** By the start's `ringIndex`. */
  firstLinks: (Link | undefined)[];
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
): Omit<RoutingData, 'datasetVersion' | 'license'> {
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
  const shapeEntries = builtMosques.flatMap(built =>
    built.builtRings.map(builtRing => [
      builtRing.ring.id,
      buildRingShape(built.mosque, builtRing),
    ]),
  );
  return {
    shapes: Object.fromEntries(shapeEntries),
    links: usedLinks.map(({from, to}) => [
      doorways.indexOf(from),
      doorways.indexOf(to),
    ]),
    firstLinkIndexes,
  };
}
