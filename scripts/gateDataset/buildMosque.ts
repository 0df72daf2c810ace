import {projectOntoPolygon, type Polygon} from '../../common/gates/polygon';
import type {Mosque} from '../../common/gates/types';
import {buildRing, type BuiltRing} from './buildRing';
import {readGateNodes, type GateNode} from './gateNodes';
import type {Correction, OverpassExport} from './inputs';
import type {MosqueDefinition, RingDefinition} from './mosqueDefinitions';
import {readOutline} from './outline';

/** Mosque gates lie up to 11 m off their outline, hotel doors over 100 m. */
const MAX_OUTLINE_OFFSET_M = 25;

export interface MosqueSource {
  definition: MosqueDefinition;
  overpassExport: OverpassExport;
}

export interface BuiltMosque {
  mosque: Mosque;
  builtRings: BuiltRing[];
}

interface MappedRing extends RingDefinition {
  outline: Polygon;
}

/** Undefined for a door that is not the mosque's. */
function findRingOf(
  {osmNodeId, gateNumbers, point}: GateNode,
  rings: MappedRing[],
): MappedRing | undefined {
  const nearbyRings = rings.filter(
    ({outline}) =>
      projectOntoPolygon(point, outline).offsetM <= MAX_OUTLINE_OFFSET_M,
  );
  const ring = nearbyRings.find(
    ({minGateNumber, maxGateNumber}) =>
      Math.min(...gateNumbers) >= minGateNumber &&
      Math.max(...gateNumbers) <= maxGateNumber,
  );
  if (!ring && nearbyRings.length > 0) {
    throw new Error(
      `gate numbers outside the ring's range: osmNodeId=${osmNodeId}, gateNumbers=${gateNumbers}, ringId=${nearbyRings[0].id}`,
    );
  }
  return ring;
}

export function buildMosque(
  {definition, overpassExport}: MosqueSource,
  corrections: Correction[],
): BuiltMosque {
  const {mosque} = definition;
  const nodes = readGateNodes(mosque, overpassExport, corrections);
  const rings = definition.rings.map(ring => ({
    ...ring,
    outline: readOutline(mosque, overpassExport, ring.outlineWayId),
  }));
  const builtRings = rings.map(ring => {
    const ringNodes = nodes.filter(node => findRingOf(node, rings) === ring);
    return buildRing(definition, ring, ring.outline, ringNodes);
  });
  return {mosque, builtRings};
}
