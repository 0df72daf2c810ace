import {toCoordinates} from '@gate-finder/common/gates';
import {buildDataset} from '../../../scripts/gateDataset/buildDataset';
import type {ShippedIds} from '../../../scripts/gateDataset/doorwayAliases';
import {
  overpassExportSchema,
  type Correction,
} from '../../../scripts/gateDataset/inputs';
import {MOSQUE_DEFINITIONS} from '../../../scripts/gateDataset/mosqueDefinitions';

const definition = MOSQUE_DEFINITIONS.madinah;
export const [BUILDING_WAY_ID, FENCE_WAY_ID] = definition.rings.map(
  ring => ring.outlineWayId,
);

function toOsmCoordinates([x, y]: number[]) {
  const {lat, lng} = toCoordinates(definition.mosque, {x, y});
  return {lat, lon: lng};
}

export function createWay(id: number, points: number[][]) {
  return {type: 'way', id, geometry: points.map(toOsmCoordinates)};
}

export function createNode(id: number, point: number[], tags: object) {
  return {
    type: 'node',
    id,
    ...toOsmCoordinates(point),
    tags: {entrance: 'yes', ...tags},
  };
}

/** Counter-clockwise from the south-west corner. */
export function createSquare(halfSideM: number) {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [x * halfSideM, y * halfSideM]);
}

interface SiteOptions {
  buildingWays?: object[];
  corrections?: Correction[];
  shipped?: ShippedIds;
}

/**
 * Builds a 100 m square building inside a 400 m square fence. Gates 1 and 301
 * are in the middle of their south sides; `nodes` adds others.
 */
export function buildSite(
  nodes: object[],
  {
    buildingWays = [createWay(BUILDING_WAY_ID, createSquare(50))],
    corrections = [],
    shipped = {doorways: [], doorwayAliases: {}},
  }: SiteOptions = {},
) {
  const overpassExport = overpassExportSchema.parse({
    osm3s: {timestamp_osm_base: '2026-03-01T00:00:00Z'},
    elements: [
      ...buildingWays,
      createWay(FENCE_WAY_ID, createSquare(200)),
      createNode(1, [0, -50], {ref: '1'}),
      createNode(301, [0, -200], {ref: '301'}),
      ...nodes,
    ],
  });
  return buildDataset([{definition, overpassExport}], corrections, shipped);
}

/** The doorways that `nodes` adds to the site. */
export function buildAddedDoorways(nodes: object[], options?: SiteOptions) {
  return buildSite(nodes, options).dataset.doorways.filter(
    ({id}) => id !== 'md-1' && id !== 'md-301',
  );
}
