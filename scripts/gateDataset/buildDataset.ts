import {createHash} from 'node:crypto';
import {getVertices} from '../../common/gates/polygon';
import type {GateDataset, Point, RoutingData} from '../../common/gates/types';
import {buildMosque, type MosqueSource} from './buildMosque';
import {buildRouting} from './buildRouting';
import {buildDoorwayAliases, type ShippedIds} from './doorwayAliases';
import type {Correction} from './inputs';
import {roundPoint} from './ringShape';

const LICENSE = '© OpenStreetMap contributors, ODbL 1.0';

export interface BuildOutput {
  dataset: GateDataset;
  routing: RoutingData;
  /** Not simplified. The walk benchmark measures guidance against them. */
  mappedOutlines: Record<string, Point[]>;
}

/** A mapper who redraws a corrected node would otherwise undo its correction. */
function assertCorrectionsApply(
  sources: MosqueSource[],
  corrections: Correction[],
): void {
  const elements = sources.flatMap(source => source.overpassExport.elements);
  for (const {osmNodeId} of corrections) {
    if (!elements.some(({type, id}) => type === 'node' && id === osmNodeId)) {
      throw new Error(
        `corrected node not in any export: osmNodeId=${osmNodeId}`,
      );
    }
  }
}

/** The newest export's date, then a hash that changes with `content`. */
function computeVersion(sources: MosqueSource[], content: object): string {
  const mapDate = sources
    .map(source => source.overpassExport.osm3s.timestamp_osm_base.slice(0, 10))
    .sort()
    .at(-1);
  const hash = createHash('sha256').update(JSON.stringify(content));
  return `${mapDate}.${hash.digest('hex').slice(0, 6)}`;
}

export function buildDataset(
  sources: MosqueSource[],
  corrections: Correction[],
  shipped: ShippedIds,
): BuildOutput {
  assertCorrectionsApply(sources, corrections);
  const builtMosques = sources.map(source => buildMosque(source, corrections));
  const builtRings = builtMosques.flatMap(built => built.builtRings);
  const doorways = builtRings.flatMap(builtRing => builtRing.doorways);
  const content = {
    mosques: builtMosques.map(built => built.mosque),
    rings: builtRings.map(builtRing => builtRing.ring),
    doorways,
    doorwayAliases: buildDoorwayAliases(shipped, doorways),
  };
  const routing = buildRouting(builtMosques);
  const version = computeVersion(sources, [content, routing]);
  return {
    dataset: {version, license: LICENSE, ...content},
    routing: {datasetVersion: version, license: LICENSE, ...routing},
    mappedOutlines: Object.fromEntries(
      builtRings.map(({ring, outline}) => [
        ring.id,
        getVertices(outline).map(roundPoint),
      ]),
    ),
  };
}
